import {FakeSyncServer, type NetworkFault} from '../../test/fakes/fakeSyncServer';
import {addCleanup} from '../../test/support/cleanup';
import {
  createDoneTask,
  createProfile,
  createTask,
  createWorkout,
  createWorkoutTask,
} from '../../test/support/records';
import {SyncDevice} from '../../test/support/SyncDevice';
import {getUserKey} from '../db/storageKeys';
import {MS_PER_DAY} from '../domain/dates';
import {completeTaskAsPlanned, skipTask} from '../domain/taskUpdates';
import {getWorkoutDeletion} from '../domain/workoutRecords';
import {COMMIT_LAG_MS} from './pullChanges';
import type {RemoteStore} from './remoteStore';

const WEEK_MS = 7 * MS_PER_DAY;
const OLD_DATE = '2024-03-05';
const CURRENT_WEEK_KEY = getUserKey('user', 'records/dailyTasks/2027-01-04');

let server: FakeSyncServer;
let requests: string[];
let getFault: (method: keyof RemoteStore) => NetworkFault | undefined | Promise<undefined>;
let first: SyncDevice;
let second: SyncDevice;

async function openDevice() {
  const remote = server.connect(method => {
    requests.push(method);
    return getFault(method);
  });
  const device = await new SyncDevice({remote, getTrueTimeMs: () => server.nowMs}).restart();
  addCleanup(() => device.store.close());
  return device;
}

async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}

function listServerTaskIds() {
  return server
    .listRecords('dailyTasks')
    .map(task => task.id)
    .sort();
}

function failWrites(fault: NetworkFault | undefined) {
  getFault = method => (method === 'writeRecords' ? fault : undefined);
}

beforeEach(async () => {
  server = new FakeSyncServer();
  requests = [];
  getFault = () => undefined;
  first = await openDevice();
  second = await openDevice();
});

describe('merging', () => {
  test.each(['first', 'second'])(
    'keeps the tasks of both devices when the %s syncs first',
    async name => {
      const [early, late] = name === 'first' ? [first, second] : [second, first];
      await first.write({dailyTasks: [createTask({id: 'a'})]});
      await second.write({dailyTasks: [createTask({id: 'b'})]});

      await syncInOrder(early, late, early);

      expect(await first.listTaskIds()).toEqual(['a', 'b']);
      expect(await second.listTaskIds()).toEqual(['a', 'b']);
    },
  );

  test('keeps the later edit even if the earlier one is pushed last', async () => {
    await first.write({workouts: [createWorkout({name: 'Earlier'})]});
    server.nowMs += 1000;
    await second.write({workouts: [createWorkout({name: 'Later'})]});

    await syncInOrder(second, first);

    expect(first.store.getSnapshot().workouts).toMatchObject([{name: 'Later'}]);
    expect(first.status).toMatchObject({state: 'synced', pendingCount: 0});
  });

  test('removes a deleted record from the other device', async () => {
    await first.write({workouts: [createWorkout()]});
    await syncInOrder(first, second);

    await first.write({workouts: [createWorkout({deleted: true})]});
    await syncInOrder(first, second);

    expect(second.store.getSnapshot().workouts).toEqual([]);
  });

  test.each(['logging', 'stale'])(
    'keeps logged sets against a later skip when the %s device syncs first',
    async name => {
      const task = createTask();
      await first.write({dailyTasks: [completeTaskAsPlanned(task, server.nowMs)]});
      server.nowMs += 1000;
      await second.write({dailyTasks: [skipTask(task)]});

      await syncInOrder(...(name === 'logging' ? [first, second] : [second, first, second]));

      const [mergedTask] = await second.store.readTasks();
      expect(mergedTask.status).toBe('done');
      expect(mergedTask.setLogs).toHaveLength(3);
    },
  );

  test('keeps logged sets when a stale device deletes their workout', async () => {
    const workoutTask = createWorkoutTask();
    await first.write({workouts: [createWorkout()], workoutTasks: [workoutTask]});
    await syncInOrder(first, second);
    await first.write({
      dailyTasks: [createDoneTask({workoutId: 'workout', workoutTaskId: workoutTask.id})],
    });
    server.nowMs += 1000;
    await second.store.write(snapshot => getWorkoutDeletion(snapshot, 'workout'));

    await syncInOrder(second, first, second);

    expect(first.store.getSnapshot().workouts).toEqual([]);
    expect((await second.store.readTasks())[0].setLogs).toHaveLength(3);
  });

  test('lets any edit win against an untouched task', async () => {
    const task = createTask();
    await first.write({dailyTasks: [skipTask(task)]});
    server.nowMs += 1000;
    await second.store.writeUntouchedTasks([task]);

    await syncInOrder(second, first, second);

    expect(await second.store.readTasks()).toMatchObject([{status: 'skipped'}]);
  });

  test('leaves the snapshot unchanged when a pull returns its own push', async () => {
    await first.write({dailyTasks: [createDoneTask()], workouts: [createWorkout()]});
    const snapshot = first.store.getSnapshot();

    await first.sync();

    expect(first.store.getSnapshot()).toBe(snapshot);
  });
});

describe('pushing', () => {
  test('counts the waiting changes and makes no request while offline', async () => {
    first.connectivity.setOnline(false);
    await first.write({dailyTasks: [createTask(), createTask(), createTask({date: OLD_DATE})]});

    await first.sync();

    expect(first.status).toMatchObject({state: 'offline', pendingCount: 3});
    expect(requests).toEqual([]);
  });

  test('pushes a pending record of an old week after a restart', async () => {
    await first.write({dailyTasks: [createTask({id: 'old', date: OLD_DATE})]});

    await first.restart();
    await first.sync();

    expect(listServerTaskIds()).toEqual(['old']);
  });

  test('finds pending records when their index is corrupt', async () => {
    await first.write({dailyTasks: [createTask({id: 'old', date: OLD_DATE})]});
    first.storage.entries.set(getUserKey('user', 'pendingPartitions'), '["dailyTa');

    await first.restart();
    await first.sync();

    expect(listServerTaskIds()).toEqual(['old']);
  });

  test('pushes 250 records in three batches', async () => {
    await first.write({dailyTasks: Array.from({length: 250}, () => createTask())});

    await first.engine.sync('push');

    expect(requests).toEqual(['writeRecords', 'writeRecords', 'writeRecords']);
    expect(listServerTaskIds()).toHaveLength(250);
  });

  test('empties the queue after a lost reply', async () => {
    await first.write({dailyTasks: [createTask()]});
    failWrites('lostReply');
    await first.sync();
    expect(first.status).toMatchObject({state: 'failed', pendingCount: 1});

    failWrites(undefined);
    await first.sync();

    expect(first.status).toMatchObject({state: 'synced', pendingCount: 0});
  });

  test('also pushes an edit that is made during the push of its record', async () => {
    await first.write({workouts: [createWorkout({name: 'Before'})]});
    getFault = async () => {
      getFault = () => undefined;
      await first.write({workouts: [createWorkout({name: 'During'})]});
      return undefined;
    };

    await first.sync();

    expect(server.listRecords('workouts')).toMatchObject([{name: 'During'}]);
  });

  test('keeps a refused record queued and pushes the others', async () => {
    server.isRefused = record => record.id === 'refused';
    await first.write({dailyTasks: [createTask({id: 'refused'}), createTask({id: 'valid'})]});

    await first.sync();

    expect(listServerTaskIds()).toEqual(['valid']);
    expect(first.status).toMatchObject({state: 'refused', pendingCount: 1});
  });

  test('retries a refused record on a full sync and not on a poll', async () => {
    server.isRefused = () => true;
    await first.write({dailyTasks: [createTask()]});
    await first.sync();
    server.isRefused = () => false;

    await first.engine.sync('poll');
    expect(first.status.pendingCount).toBe(1);

    await first.engine.sync('full');
    expect(first.status).toMatchObject({state: 'synced', pendingCount: 0});
  });
});

describe('a clock set a week ahead', () => {
  beforeEach(async () => {
    first.clockOffsetMs = WEEK_MS;
    await first.write({workouts: [createWorkout({name: 'Ahead'})]});
    await first.sync();
  });

  test('is reported, and its records stay queued', () => {
    expect(first.status).toMatchObject({state: 'clockAhead', pendingCount: 1});
  });

  test('recovers once it is corrected', async () => {
    first.clockOffsetMs = 0;

    await first.sync();

    expect(first.status.state).toBe('synced');
    expect(server.listRecords('workouts')).toMatchObject([
      {name: 'Ahead', updatedAt: server.nowMs},
    ]);
  });

  test('does not beat an edit that follows its correction', async () => {
    first.clockOffsetMs = 0;
    await first.sync();
    server.nowMs += 1000;
    await second.write({workouts: [createWorkout({name: 'Later'})]});

    await syncInOrder(second, first);

    expect(first.store.getSnapshot().workouts).toMatchObject([{name: 'Later'}]);
  });
});

describe('pulling', () => {
  test('makes one request when nothing has changed', async () => {
    await first.write({dailyTasks: [createTask()]});
    await first.sync();
    requests = [];

    await first.engine.sync('poll');

    expect(requests).toEqual(['readState']);
  });

  test('receives a record that commits behind one that was already pulled', async () => {
    await first.write({dailyTasks: [createTask({id: 'late'})]});
    failWrites('lateCommit');
    await first.sync();
    failWrites(undefined);
    server.nowMs += COMMIT_LAG_MS - 1;
    await second.write({dailyTasks: [createTask({id: 'prompt'})]});
    await second.sync();

    server.commitLateWrites();
    await second.sync();

    expect(await second.listTaskIds()).toEqual(['late', 'prompt']);
  });

  test('gives a new device its profile and recent weeks before its history', async () => {
    const dailyTasks = [createTask({id: 'recent'}), createTask({id: 'old', date: OLD_DATE})];
    await first.write({profiles: [createProfile()], dailyTasks});
    await first.sync();
    getFault = method => (method === 'countTasks' ? 'lostRequest' : undefined);

    await second.sync();

    expect(second.store.getSnapshot().profile).not.toBeNull();
    expect(await second.listTaskIds()).toEqual(['recent']);
    expect(second.status).toMatchObject({hasRecentData: true, lastPulledAt: null});
  });

  test('reports the progress of the history download', async () => {
    await first.write({dailyTasks: Array.from({length: 6}, () => createTask({date: OLD_DATE}))});
    await first.sync();
    const fractions = new Set();
    second.engine.subscribe(() => fractions.add(second.status.downloadProgress));

    await second.sync();

    expect([...fractions]).toEqual([0, 0.5, 1, null]);
  });

  test('reports a full disk, and receives the records once there is space', async () => {
    await first.write({dailyTasks: [createTask({id: 'a'})]});
    await first.sync();
    second.storage.setWritesFailing(true);
    await second.sync();
    expect(second.status.state).toBe('storageFailed');

    second.storage.setWritesFailing(false);
    await second.sync();

    expect(await second.listTaskIds()).toEqual(['a']);
  });
});

describe('a corrupt partition', () => {
  test('is restored from the server, and its bytes are kept', async () => {
    await first.write({dailyTasks: [createDoneTask({id: 'a'})]});
    await first.sync();
    first.storage.entries.set(CURRENT_WEEK_KEY, '{"records":[{"id"');
    await first.restart();

    await first.sync();

    expect(await first.listTaskIds()).toEqual(['a']);
    expect(first.store.getSnapshot().corruptPartitionKeys).toEqual([]);
    expect([...first.storage.entries.values()]).toContain('{"records":[{"id"');
  });

  test('of a sharded collection is restored without duplicates', async () => {
    const workoutTasks = ['a', 'b', 'c'].map(workoutId => createWorkoutTask({workoutId}));
    await first.write({workoutTasks});
    await first.sync();
    const shardKey = [...first.storage.entries.keys()].find(key => key.includes('/workoutTasks/'));
    first.storage.entries.set(shardKey!, '');
    await first.restart();

    await first.sync();

    expect(first.store.getSnapshot().workoutTasks).toHaveLength(3);
  });
});

describe('a deleted account', () => {
  test('is noticed when a push is refused', async () => {
    await first.write({dailyTasks: [createTask()]});
    server.hasDeletionMarker = true;

    await first.engine.sync('push');

    expect(first.hasSeenDeletion).toBe(true);
  });

  test('is noticed without a sign-in', async () => {
    first.signIn.setSnapshot('expired');
    server.hasDeletionMarker = true;

    await first.sync();

    expect(first.hasSeenDeletion).toBe(true);
  });
});
