import {createClockStandIn, type ClockStandIn} from '../../dev/standIns/clock';
import {createMemoryStorage, type MemoryStorage} from '../../dev/standIns/storage';
import {addCleanup} from '../../test/support/cleanup';
import {
  createDoneTask,
  createProfile,
  createTask,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../test/support/records';
import {addDays, listDates} from '../domain/dates';
import {addTasksToSummary, createEmptySummary, packSummary} from '../domain/historySummary';
import type {RecordChanges} from '../models/collections';
import {openLocalStore, type OpenedStore} from './openLocalStore';
import {getUserKey} from './storageKeys';
import {CorruptPartitionError} from './storeErrors';

const CURRENT_WEEK = '2027-01-04';
const OLD_WEEK = '2025-05-05';

let storage: MemoryStorage;
let clock: ClockStandIn;
let store: OpenedStore;

async function openStore(uid = 'user') {
  const openedStore = await openLocalStore({uid, storage, clock});
  addCleanup(() => openedStore.close());
  return openedStore;
}

async function restartStore() {
  await store.close();
  store = await openStore();
}

function writeChanges(changes: RecordChanges) {
  return store.write(() => changes);
}

function createDailyHistory(startDate: string, endDate = TEST_DATE) {
  return listDates(startDate, endDate).map(date => createDoneTask({id: date, date}));
}

async function corruptWeek(weekStart: string) {
  storage.entries.set(getUserKey('user', `records/dailyTasks/${weekStart}`), '{"recor');
  await restartStore();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  clock = createClockStandIn(TEST_DATE);
  store = await openStore();
});
afterEach(() => jest.restoreAllMocks());

describe('write', () => {
  test('keeps records across a restart', async () => {
    await writeChanges({
      profiles: [createProfile()],
      workoutTasks: [createWorkoutTask()],
      dailyTasks: [createDoneTask()],
    });
    const {profile, workoutTasks, weeks} = store.getSnapshot();

    await restartStore();

    expect(weeks[CURRENT_WEEK]).toHaveLength(1);
    expect(store.getSnapshot()).toMatchObject({profile, workoutTasks, weeks});
  });

  test("shows another user none of the first one's records", async () => {
    await writeChanges({workouts: [createWorkout()], dailyTasks: [createTask()]});

    const otherStore = await openStore('user2');

    expect(otherStore.getSnapshot().workouts).toEqual([]);
    expect(await otherStore.readTasks()).toEqual([]);
  });

  test('lets each write see the previous one', async () => {
    await writeChanges({workouts: [createWorkout({name: 'A'})]});
    const appendLetter = () =>
      store.write(({workouts}) => ({workouts: [{...workouts[0], name: `${workouts[0].name}A`}]}));

    await Promise.all([appendLetter(), appendLetter()]);

    expect(store.getSnapshot().workouts[0].name).toBe('AAA');
  });

  test('raises updatedAt even if the clock moves back', async () => {
    jest.spyOn(clock, 'getNow').mockReturnValueOnce(5000).mockReturnValueOnce(1000);

    await writeChanges({workouts: [createWorkout()]});
    await writeChanges({workouts: [createWorkout()]});

    expect(store.getSnapshot().workouts[0].updatedAt).toBe(5001);
  });

  test('keeps the startedAt of a task', async () => {
    await writeChanges({dailyTasks: [createTask({id: 'a', startedAt: 7})]});

    await writeChanges({dailyTasks: [createTask({id: 'a'})]});

    expect(await store.readTasks()).toMatchObject([{startedAt: 7}]);
  });

  test('drops undefined and unknown fields', async () => {
    const profile = {...createProfile({displayName: undefined}), weightKg: 80};

    await writeChanges({profiles: [profile]});

    expect(store.getSnapshot().profile).not.toHaveProperty('displayName');
    expect(store.getSnapshot().profile).not.toHaveProperty('weightKg');
  });

  test.each([
    ['5,000 reps', {dailyTasks: [createTask({target: {sets: 1, reps: 5000}})]}],
    ['an infinite number', {dailyTasks: [createTask({actualSeconds: Infinity})]}],
    ['a slash in an id', {dailyTasks: [createTask({id: 'a/b'})]}],
    ["another user's profile", {profiles: [createProfile({id: 'other'})]}],
  ])('stores nothing of a write with %s', async (_, changes) => {
    await expect(writeChanges({workouts: [createWorkout()], ...changes})).rejects.toThrow(
      TypeError,
    );

    expect(await store.sync.countPending()).toBe(0);
  });

  test('refuses a week that Android could not read back', async () => {
    const dailyTasks = Array.from({length: 300}, () => createTask({note: 'x'.repeat(2000)}));

    await expect(writeChanges({dailyTasks})).rejects.toThrow(RangeError);
  });

  test('reports a full disk and overwrites nothing', async () => {
    await writeChanges({dailyTasks: [createTask({id: 'a'})]});
    const entries = new Map(storage.entries);
    const {weeks} = store.getSnapshot();
    storage.setWritesFailing(true);

    await expect(writeChanges({dailyTasks: [createDoneTask({id: 'a'})]})).rejects.toThrow(
      'disk is full',
    );

    expect(storage.entries).toEqual(entries);
    expect(store.getSnapshot().weeks).toBe(weeks);
  });

  test('keeps the identity of what it does not change', async () => {
    await writeChanges({
      workouts: [createWorkout()],
      dailyTasks: [createTask({id: 'a'}), createTask({id: 'b'})],
    });
    const before = store.getSnapshot();

    await writeChanges({dailyTasks: [createDoneTask({id: 'b'})]});

    const after = store.getSnapshot();
    expect(after.workouts).toBe(before.workouts);
    expect(after.summary).toBe(before.summary);
    expect(after.weeks[CURRENT_WEEK][0]).toBe(before.weeks[CURRENT_WEEK][0]);
  });

  test('writes one key for a further set', async () => {
    await writeChanges({dailyTasks: [createTask({id: 'a'})]});
    const setItem = jest.spyOn(storage, 'setItem');

    await writeChanges({dailyTasks: [createDoneTask({id: 'a'})]});

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('yields to the event loop during a bulk write', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await writeChanges({dailyTasks: createDailyHistory('2026-01-01')});

    expect(onTimer).toHaveBeenCalled();
  });

  test('stores an untouched task with updatedAt 0, and only if it has no record', async () => {
    await writeChanges({dailyTasks: [createDoneTask({id: 'a'})]});

    await store.writeUntouchedTasks([createTask({id: 'a'}), createTask({id: 'b', position: 1})]);

    expect(await store.readTasks()).toMatchObject([{status: 'done'}, {id: 'b', updatedAt: 0}]);
  });
});

describe('reading', () => {
  test('opens with the same keys for ten years of history as for none, and lists nothing', async () => {
    const multiGet = jest.spyOn(storage, 'multiGet');
    await restartStore();
    const initialKeys = multiGet.mock.calls.flat(2);
    await writeChanges({dailyTasks: createDailyHistory('2017-01-01')});
    await store.waitForSummary();
    multiGet.mockClear();
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');

    await restartStore();

    expect(multiGet.mock.calls.flat(2)).toEqual(initialKeys);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('fails to open if storage cannot be read', async () => {
    jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('I/O error'));

    await expect(openStore()).rejects.toThrow('I/O error');
  });

  test.each([
    ['short', '2025-05-06', '2025-05-13'],
    ['long', '2024-01-03', '2026-06-02'],
  ])('returns the live tasks of a %s range in date order', async (_, startDate, endDate) => {
    const dailyTasks = createDailyHistory('2023-12-01').reverse();
    await writeChanges({dailyTasks: [...dailyTasks, createTask({date: startDate, deleted: true})]});

    const tasks = await store.readTasks({startDate, endDate});

    expect(tasks.map(task => task.date)).toEqual(listDates(startDate, endDate));
  });

  test('adds an old week to the snapshot only on request', async () => {
    await writeChanges({dailyTasks: [createTask({date: OLD_WEEK})]});
    expect(store.getSnapshot().weeks[OLD_WEEK]).toBeUndefined();

    await store.loadWeeks([OLD_WEEK]);

    expect(store.getSnapshot().weeks[OLD_WEEK]).toHaveLength(1);
  });

  test('reports a corrupt week instead of returning it empty', async () => {
    await corruptWeek(OLD_WEEK);

    await expect(store.readTasks()).rejects.toThrow(CorruptPartitionError);
    await expect(store.loadWeeks([OLD_WEEK])).rejects.toThrow(CorruptPartitionError);
    expect(store.getSnapshot().corruptPartitionKeys).toEqual([`dailyTasks/${OLD_WEEK}`]);
  });

  test('refuses to write over a corrupt week', async () => {
    await corruptWeek(CURRENT_WEEK);

    await expect(writeChanges({dailyTasks: [createTask()]})).rejects.toThrow(CorruptPartitionError);
  });
});

describe('the summary', () => {
  const history = createDailyHistory('2026-09-01');

  async function expectSummaryOfOldTasks(expectedStartDate: string) {
    await store.waitForSummary();
    const {summary, recentStartDate, weeks} = store.getSnapshot();
    const oldTasks = await store.readTasks({
      startDate: '2000-01-01',
      endDate: addDays(expectedStartDate, -1),
    });
    expect(recentStartDate).toBe(expectedStartDate);
    expect(summary).toEqual(packSummary(addTasksToSummary(createEmptySummary(), oldTasks)));
    expect(weeks[recentStartDate]).toBeDefined();
  }

  beforeEach(async () => {
    await writeChanges({dailyTasks: history});
    await store.waitForSummary();
  });

  test('covers the weeks before the last four', async () => {
    await expectSummaryOfOldTasks('2026-12-07');
    expect(store.getSnapshot().summary.doneTaskCount).toBe(97);
  });

  test('takes in aged weeks without listing the storage', async () => {
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');

    clock.advanceDay(14);
    await store.waitForSummary();

    expect(getAllKeys).not.toHaveBeenCalled();
    await expectSummaryOfOldTasks('2026-12-21');
  });

  test('catches up after a long absence', async () => {
    await store.close();
    clock.advanceDay(140);

    await restartStore();

    await expectSummaryOfOldTasks('2027-04-26');
  });

  test('is rebuilt when the date is set back', async () => {
    await store.close();
    clock.advanceDay(-35);

    await restartStore();

    await expectSummaryOfOldTasks('2026-11-02');
  });

  test('is rebuilt after a restart that follows an edit of an old week', async () => {
    await writeChanges({dailyTasks: [{...history[0], deleted: true}]});

    await restartStore();

    await expectSummaryOfOldTasks('2026-12-07');
  });

  test('includes an edit that is made during its rebuild', async () => {
    await writeChanges({dailyTasks: [{...history[0], deleted: true}]});
    const rebuild = store.waitForSummary();
    await new Promise(resolve => setTimeout(resolve, 0));

    await writeChanges({dailyTasks: [{...history[1], deleted: true}]});
    await rebuild;

    expect(store.getSnapshot().summary.doneTaskCount).toBe(95);
  });

  test('is rebuilt at start-up if it is corrupt', async () => {
    storage.entries.set(getUserKey('user', 'summary'), '{');

    await restartStore();

    expect(store.getSnapshot().summary.doneTaskCount).toBe(97);
  });
});
