import {createClockStandIn} from '../../dev/standIns/clock';
import {createMemoryStorage, type MemoryStorage} from '../../dev/standIns/storage';
import {addCleanup} from '../../test/support/cleanup';
import {
  createDoneTask,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../test/support/records';
import {parseBackup} from '../domain/import/backup';
import {createSessionWorkoutId} from '../domain/sessionWorkoutIds';
import type {Enrollment} from '../models/enrollment';
import {createBackup, restoreBackup} from './importExport/transferRecords';
import {openLocalStore, type OpenedStore} from './openLocalStore';
import {getUserKey} from './storageKeys';
import {CorruptPartitionError} from './storeErrors';

const OLD_WEEK = '2025-05-05';
const TASKS_PARTITION_ID = 'workoutTasks/enrollment-first';
const workout = createWorkout({id: createSessionWorkoutId('first', 0), source: 'program'});
const workoutTask = createWorkoutTask({workoutId: workout.id});
const LOADED_SESSIONS = {workouts: [{id: workout.id}], workoutTasks: [{id: workoutTask.id}]};
const NO_SESSIONS = {workouts: [], workoutTasks: []};

let storage: MemoryStorage;
let store: OpenedStore;

async function openStore() {
  const openedStore = await openLocalStore({
    uid: 'user',
    storage,
    clock: createClockStandIn(TEST_DATE),
  });
  addCleanup(() => openedStore.close());
  return openedStore;
}

function createEnrollment(state: Enrollment['state']): Enrollment {
  return {
    id: 'first',
    updatedAt: 1,
    deleted: false,
    programId: 'program',
    title: 'Base',
    state,
    startDate: OLD_WEEK,
    trainingDays: [1],
    sessionsPerWeek: 1,
    workoutIndexes: [0, 0],
  };
}

/** Stores a program with one done task on `taskDate`, and restarts the store. */
async function storeProgram(state: Enrollment['state'], taskDate = OLD_WEEK) {
  await store.write(() => ({
    workouts: [workout],
    workoutTasks: [workoutTask],
    enrollments: [createEnrollment(state)],
    dailyTasks: [createDoneTask({date: taskDate, enrollmentId: 'first', sessionIndex: 0})],
  }));
  await store.close();
  store = await openStore();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  store = await openStore();
});

describe('launch', () => {
  test.each(['active', 'paused'] as const)('loads the sessions of state %s', async state => {
    await storeProgram(state);

    expect(store.getSnapshot()).toMatchObject(LOADED_SESSIONS);
  });

  test.each(['completed', 'abandoned'] as const)('omits the sessions of state %s', async state => {
    await storeProgram(state);

    expect(store.getSnapshot()).toMatchObject(NO_SESSIONS);
  });

  test('loads the sessions of a finished program that has a recent task', async () => {
    await storeProgram('completed', TEST_DATE);

    expect(store.getSnapshot()).toMatchObject(LOADED_SESSIONS);
  });
});

describe('a finished program', () => {
  beforeEach(() => storeProgram('completed'));

  test('is loaded with an old week that has one of its tasks', async () => {
    await store.loadWeeks([OLD_WEEK]);

    expect(store.getSnapshot()).toMatchObject(LOADED_SESSIONS);
  });

  test('is loaded when its enrollment reopens', async () => {
    await store.write(() => ({enrollments: [createEnrollment('active')]}));

    expect(store.getSnapshot()).toMatchObject(LOADED_SESSIONS);
  });

  test('keeps its sessions pending', async () => {
    const entries = await store.sync.readPending(100, ({collection}) => collection in NO_SESSIONS);

    expect(entries.map(({record}) => record.id)).toEqual([workout.id, workoutTask.id]);
  });

  test('is included in a backup', async () => {
    expect(parseBackup(await createBackup(store, 1)).records).toMatchObject(LOADED_SESSIONS);
  });

  test('is not overwritten by a restore', async () => {
    const {records} = parseBackup(await createBackup(store, 1));
    await storeProgram('completed');

    await restoreBackup(store, {...records, workouts: [{...workout, name: 'Older'}]}, () => {});

    expect(store.getSnapshot().workouts).toMatchObject([{name: workout.name}]);
  });

  test('fails a backup if its partition is corrupt', async () => {
    storage.entries.set(getUserKey('user', `records/${TASKS_PARTITION_ID}`), '{"fie');

    await expect(createBackup(store, 1)).rejects.toThrow(CorruptPartitionError);
  });

  test("has a corrupt partition restored from the server's records", async () => {
    storage.entries.set(getUserKey('user', `records/${TASKS_PARTITION_ID}`), '{"fie');
    await store.loadWeeks([OLD_WEEK]);

    await store.sync.restorePartition(TASKS_PARTITION_ID, [
      workoutTask,
      createWorkoutTask({id: 'other'}),
    ]);

    expect(store.getSnapshot()).toMatchObject({...LOADED_SESSIONS, corruptPartitionKeys: []});
  });
});

describe('a pull of an open program', () => {
  const enrollmentEntries = [{collection: 'enrollments', record: createEnrollment('active')}];
  const sessionEntries = [
    {collection: 'workouts', record: workout},
    {collection: 'workoutTasks', record: workoutTask},
  ];

  test.each([
    {order: 'before', pages: [sessionEntries, enrollmentEntries]},
    {order: 'after', pages: [enrollmentEntries, sessionEntries]},
  ])('loads the sessions that arrive $order the enrollment', async ({pages}) => {
    for (const entries of pages) {
      await store.sync.mergePulled(entries);
    }

    expect(store.getSnapshot()).toMatchObject(LOADED_SESSIONS);
  });
});
