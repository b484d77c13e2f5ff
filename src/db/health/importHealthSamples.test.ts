import {createHealthStoreStandIn} from '../../../dev/standIns/healthStore';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {MS_PER_DAY} from '../../domain/dates';
import {createHealthRepository} from './healthRepository';
import {importHealthSamples} from './importHealthSamples';
import {readConnectionState} from './readConnectionState';

const NOW = new Date(2027, 0, 7, 12).getTime();

async function createDependencies(permission = 'grant') {
  const storage = createMemoryStorage();
  const repository = createHealthRepository('user', storage);
  await repository.writeConnection({failedKinds: []});
  const clock = {getNow: () => NOW, getToday: () => '2027-01-07'};
  return {storage, repository, clock, healthStore: createHealthStoreStandIn(permission)};
}

const readValues = async ({repository}) => (await repository.readSamples()).map(({value}) => value);
const readStatus = async ({repository, healthStore}) =>
  (await readConnectionState(repository, healthStore)).status;

test('stores each reading once across repeated imports', async () => {
  const dependencies = await createDependencies();

  await importHealthSamples(dependencies);
  await importHealthSamples(dependencies);

  expect(await readValues(dependencies)).toEqual([80, 1.8]);
  expect(await readStatus(dependencies)).toBe('connected');
});

test('imports nothing for a user who has not connected, even if the phone grants access', async () => {
  const dependencies = await createDependencies();
  await dependencies.repository.writeConnection(null);

  await importHealthSamples(dependencies);

  expect(await readValues(dependencies)).toEqual([]);
  expect(await readStatus(dependencies)).toBe('notConnected');
});

test('imports the weight when only weight is granted', async () => {
  const dependencies = await createDependencies('partial');

  await importHealthSamples(dependencies);

  expect(await readValues(dependencies)).toEqual([80]);
});

test('keeps the stored samples and reports the failure when a read fails', async () => {
  const dependencies = await createDependencies();
  await importHealthSamples(dependencies);
  dependencies.healthStore.setReadsFailing(true);

  await importHealthSamples(dependencies);

  expect(await readValues(dependencies)).toEqual([80, 1.8]);
  expect(await readStatus(dependencies)).toBe('failed');
});

test('keeps the stored samples when access is revoked', async () => {
  const dependencies = await createDependencies();
  await importHealthSamples(dependencies);
  dependencies.healthStore.setPermission('deny');

  await importHealthSamples(dependencies);

  expect(await readValues(dependencies)).toEqual([80, 1.8]);
  expect(await readStatus(dependencies)).toBe('denied');
});

test('reports no data when every read is empty, as after a HealthKit refusal', async () => {
  const dependencies = await createDependencies();
  dependencies.healthStore.setReadings('weight', []);
  dependencies.healthStore.setReadings('height', []);

  await importHealthSamples(dependencies);

  expect(await readStatus(dependencies)).toBe('noData');
});

test('reads the whole history of a kind that is granted later on the same day', async () => {
  const dependencies = await createDependencies('partial');
  dependencies.healthStore.setReadings('height', [
    {value: 1.75, measuredAt: NOW - 900 * MS_PER_DAY},
  ]);
  await importHealthSamples(dependencies);
  dependencies.healthStore.setPermission('grant');

  await importHealthSamples(dependencies);

  expect(await readValues(dependencies)).toEqual([1.75, 80]);
});

test('reads only the last 30 days on the second import of a day', async () => {
  const dependencies = await createDependencies('partial');
  await importHealthSamples(dependencies);
  const readHistory = jest.spyOn(dependencies.healthStore, 'readHistory');

  await importHealthSamples(dependencies);

  expect(readHistory.mock.calls).toEqual([['weight', NOW - 30 * MS_PER_DAY, NOW]]);
});

test('stores nothing if sign-out wipes the storage during a read', async () => {
  const dependencies = await createDependencies();
  jest.spyOn(dependencies.healthStore, 'readHistory').mockImplementation(async () => {
    dependencies.storage.entries.clear();
    return [{value: 80, measuredAt: NOW}];
  });

  await importHealthSamples(dependencies);

  expect(dependencies.storage.entries.size).toBe(0);
});
