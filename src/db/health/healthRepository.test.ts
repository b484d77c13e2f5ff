import {createMemoryStorage} from '../../../dev/standIns/storage';
import {listDates} from '../../domain/dates';
import {getUserKeyPrefix} from '../storageKeys';
import {createHealthRepository} from './healthRepository';

const weightChange = {kind: 'weight', date: '2027-01-07', value: 80};

function createRepository() {
  const storage = createMemoryStorage();
  return {storage, repository: createHealthRepository('user', storage)};
}

test('replaces the manual sample of the same kind and date', async () => {
  const {repository} = createRepository();

  await repository.writeManualChanges([weightChange, {...weightChange, value: 79}]);

  expect(await repository.readSamples()).toEqual([{...weightChange, value: 79, source: 'manual'}]);
});

test('has no manual samples after the last one is deleted', async () => {
  const {repository} = createRepository();

  await repository.writeManualChanges([weightChange, {...weightChange, value: null}]);

  expect(await repository.hasSamples('manual')).toBe(false);
});

test('reads the newest sample of a kind however old it is, and no older year', async () => {
  const {repository} = createRepository();
  await repository.writeManualChanges([
    {kind: 'height', date: '2015-05-01', value: 1.7},
    {kind: 'height', date: '2019-05-01', value: 1.8},
    weightChange,
  ]);

  const samples = await repository.readSamples('2026-01-01');

  expect(samples.map(({value}) => value)).toEqual([1.8, 80]);
});

test('stores ten years of daily samples in values under 50 kB that sign-out removes', async () => {
  const {repository, storage} = createRepository();
  const samples = listDates('2017-01-01', '2026-12-31').map(date => ({
    source: 'healthStore',
    kind: 'weight',
    date,
    value: 80.123456789012345,
    measuredAt: Date.parse(date),
  }));

  await repository.replaceImportedSamples('weight', samples);

  expect(await repository.readSamples()).toEqual(samples);
  for (const [key, json] of storage.entries) {
    expect(key.startsWith(getUserKeyPrefix('user'))).toBe(true);
    expect(json.length).toBeLessThan(50_000);
  }
});

test("does not read another user's samples", async () => {
  const {repository, storage} = createRepository();
  await repository.writeManualChanges([weightChange]);

  expect(await createHealthRepository('other', storage).readSamples()).toEqual([]);
});

test('rejects reads and writes of a corrupt partition, and keeps its bytes', async () => {
  const {repository, storage} = createRepository();
  await repository.writeManualChanges([weightChange]);
  const [key] = storage.entries.keys();
  storage.entries.set(key, '[{"kind":');

  await expect(repository.readSamples()).rejects.toThrow();
  await expect(repository.writeManualChanges([weightChange])).rejects.toThrow();
  expect(storage.entries.get(key)).toBe('[{"kind":');
});
