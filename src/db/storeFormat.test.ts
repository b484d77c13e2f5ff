import {createClockStandIn} from '../../dev/standIns/clock';
import {createMemoryStorage} from '../../dev/standIns/storage';
import formatOneEntries from '../../test/fixtures/store/format-1.json';
import {addCleanup} from '../../test/support/cleanup';
import {TEST_DATE} from '../../test/support/records';
import {addTasksToSummary, createEmptySummary, packSummary} from '../domain/historySummary';
import {RESIDENT_COLLECTIONS} from './partitions';
import {readLastUser} from './lastUser';
import {openLocalStore} from './openLocalStore';

// The fixture is what a phone holds. A change that fails these tests needs a migration.

async function openFormatOneStore() {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(formatOneEntries)) {
    storage.entries.set(key, JSON.stringify(value));
  }
  const {uid} = (await readLastUser(storage))!;
  const store = await openLocalStore({uid, storage, clock: createClockStandIn(TEST_DATE)});
  addCleanup(() => store.close());
  return store;
}

test('finds the tasks of recent and old weeks', async () => {
  const store = await openFormatOneStore();

  expect(await store.readTasks()).toMatchObject([{id: 'old-task'}, {id: 'recent-task'}]);
});

test('finds the pending record', async () => {
  const store = await openFormatOneStore();

  expect(await store.sync.readPending(100, () => true)).toMatchObject([{record: {id: 'old-task'}}]);
});

test('holds the summary that the current code would compute', async () => {
  const store = await openFormatOneStore();
  const [oldTask] = await store.readTasks();

  expect(store.getSnapshot().summary).toEqual(
    packSummary(addTasksToSummary(createEmptySummary(), [oldTask])),
  );
});

test.each(RESIDENT_COLLECTIONS)(
  'validates and replaces the stored record of %s',
  async collection => {
    const store = await openFormatOneStore();
    const listRecords = () => {
      const snapshot = store.getSnapshot();
      return collection === 'profiles' ? [snapshot.profile] : snapshot[collection];
    };

    await store.write(() => ({[collection]: listRecords()}));

    expect(listRecords()).toHaveLength(1);
  },
);
