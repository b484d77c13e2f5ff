import fc from 'fast-check';
import {parsePartition} from '../db/partitionFormat';
import {FakeSyncServer, type NetworkFault} from '../../test/fakes/fakeSyncServer';
import {createDoneTask, createTask, createWorkoutTask, TEST_DATE} from '../../test/support/records';
import {SyncDevice} from '../../test/support/SyncDevice';
import {MS_PER_HOUR} from '../domain/dates';
import type {RecordChanges} from '../models/collections';
import type {DailyTask} from '../models/dailyTask';

const SCHEDULE_COUNT = 1000;
const TEST_TIMEOUT_MS = 600_000;
const MAX_COMMIT_LAG_MS = 60_000;
const TASK_DATES: Record<string, string> = {
  today: TEST_DATE,
  alsoToday: TEST_DATE,
  old: '2025-05-05',
  older: '2024-01-03',
};

const faultArbitrary = fc.constantFrom<NetworkFault>('lostRequest', 'lostReply', 'lateCommit');
const editArbitrary = fc.record({
  type: fc.constant('edit' as const),
  id: fc.constantFrom(...Object.keys(TASK_DATES), 'workoutTask'),
  kind: fc.constantFrom('log', 'skip', 'delete'),
  /** True delays the edit until the device's next write request is in flight. */
  isDuringPush: fc.constantFrom(false, false, true),
});
const syncArbitrary = fc.record({
  type: fc.constant('sync' as const),
  /** False lets the next steps run during this sync. */
  isAwaited: fc.boolean(),
  /** One per request. */
  faults: fc.array(fc.option(faultArbitrary, {nil: undefined, freq: 2}), {maxLength: 4}),
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 1, 5000, 50_000),
  action: fc.oneof(
    {weight: 6, arbitrary: editArbitrary},
    {weight: 6, arbitrary: syncArbitrary},
    fc.record({type: fc.constant('setOnline' as const), isOnline: fc.boolean()}),
    fc.record({type: fc.constant('refuse' as const), id: fc.constantFrom('today', 'old', '')}),
    fc.record({
      type: fc.constant('skewClock' as const),
      hours: fc.constantFrom(-48, -1, 0, 3, 168),
    }),
    {weight: 2, arbitrary: fc.record({type: fc.constant('crash' as const), writeCount: fc.nat(4)})},
  ),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** An edit as it first reached storage. Its `position` is its index in the schedule. */
interface StoredEdit {
  record: DailyTask;
  trueTimeMs: number;
  isAcknowledged: boolean;
}

class Simulation {
  readonly server = new FakeSyncServer();
  readonly edits = new Map<number, StoredEdit>();
  readonly nodes = [0, 1, 2].map(() => this.createNode());

  async runSchedule(steps: Step[]) {
    await Promise.all(this.nodes.map(node => node.device.restart()));
    let lagMs = 0;
    for (const [stepIndex, step] of steps.entries()) {
      lagMs += step.elapsedMs;
      if (lagMs >= MAX_COMMIT_LAG_MS) {
        await this.finishRequests();
        lagMs = step.elapsedMs;
      }
      this.server.nowMs += step.elapsedMs;
      await this.runStep(step, stepIndex);
    }
  }

  /** Removes every fault, and lets each device push and then pull. */
  async settle() {
    await this.finishRequests();
    this.server.isRefused = () => false;
    for (const node of this.nodes) {
      Object.assign(node, {faults: [], concurrentEdits: [], remainingWriteCount: Infinity});
      node.device.clockOffsetMs = 0;
      node.device.connectivity.setOnline(true);
      await node.device.restart();
      await node.device.sync();
    }
    await Promise.all(this.nodes.map(node => node.device.sync()));
  }

  private async finishRequests() {
    await Promise.all(this.nodes.map(node => node.runningSync));
    this.server.commitLateWrites();
  }

  private createNode() {
    const remote = this.server.connect(async method => {
      if (method === 'writeRecords') {
        await node.concurrentEdits.shift()?.();
      }
      return node.remainingWriteCount < 0 ? 'lostRequest' : node.faults.shift();
    });
    const device = new SyncDevice({remote, getTrueTimeMs: () => this.server.nowMs});
    const node = {
      device,
      faults: [] as (NetworkFault | undefined)[],
      concurrentEdits: [] as (() => Promise<unknown>)[],
      remainingWriteCount: Infinity,
      runningSync: Promise.resolve(),
    };
    const {setItem} = device.storage;
    device.storage.setItem = async (key, value) => {
      node.remainingWriteCount -= 1;
      if (node.remainingWriteCount < 0) {
        throw new Error('The process has ended');
      }
      this.noteEdits(parsePartition(value)?.records ?? []);
      await setItem(key, value);
    };
    return node;
  }

  private noteEdits(records: DailyTask[]) {
    for (const record of records.filter(({position}) => !this.edits.has(position))) {
      this.edits.set(record.position, {
        record,
        trueTimeMs: this.server.nowMs,
        isAcknowledged: false,
      });
    }
  }

  private async runStep({deviceIndex, action}: Step, stepIndex: number) {
    const node = this.nodes[deviceIndex];
    const {device} = node;
    if (node.remainingWriteCount < 0) {
      await node.runningSync;
      node.remainingWriteCount = Infinity;
      await device.restart();
    }
    if (action.type === 'edit') {
      const writeEdit = () =>
        device.write(createEdit(action.id, action.kind, stepIndex)).then(
          () => (this.edits.get(stepIndex)!.isAcknowledged = true),
          error => expect(error.message).toBe('The process has ended'),
        );
      await (action.isDuringPush ? node.concurrentEdits.push(writeEdit) : writeEdit());
    } else if (action.type === 'sync') {
      node.faults = [...action.faults];
      node.runningSync = device.sync();
      await (action.isAwaited && node.runningSync);
    } else if (action.type === 'setOnline') {
      device.connectivity.setOnline(action.isOnline);
    } else if (action.type === 'refuse') {
      this.server.isRefused = record => record.id === action.id;
    } else if (action.type === 'skewClock') {
      device.clockOffsetMs = action.hours * MS_PER_HOUR;
    } else {
      node.remainingWriteCount = action.writeCount;
    }
  }
}

function createEdit(id: string, kind: string, position: number): RecordChanges {
  const fields = {id, position, deleted: kind === 'delete'};
  if (id === 'workoutTask') {
    return {workoutTasks: [createWorkoutTask(fields)]};
  }
  const task = {...fields, date: TASK_DATES[id]};
  return {
    dailyTasks: [kind === 'log' ? createDoneTask(task) : createTask({...task, status: 'skipped'})],
  };
}

function sortById<T extends {id: string}>(records: readonly T[]) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

async function expectConvergence({server, nodes}: Simulation) {
  const liveRecords = [...server.rows.values()]
    .map(row => row.record)
    .filter(({deleted}) => !deleted);
  const oldDoneTasks = (liveRecords as DailyTask[]).filter(
    task => task.id.startsWith('old') && task.status === 'done',
  );
  for (const {device} of nodes) {
    await device.store.waitForSummary();
    const {workoutTasks, summary} = device.store.getSnapshot();
    expect(sortById([...(await device.store.readTasks()), ...workoutTasks])).toEqual(
      sortById(liveRecords),
    );
    expect(summary.doneTaskCount).toBe(oldDoneTasks.length);
    expect(device.status).toMatchObject({state: 'synced', pendingCount: 0});
  }
}

/** Returns the acknowledged edits that the server's final copy neither is nor rightly replaces. */
function findLostEdits({server, edits}: Simulation) {
  const isTimestampReplaced = (edit: StoredEdit) =>
    edit.record.updatedAt > edit.trueTimeMs + 24 * MS_PER_HOUR;
  const editsInOrder = [...edits.values()];
  return editsInOrder.filter((edit, editIndex) => {
    const {id, startedAt, updatedAt} = edit.record;
    const winner = [...server.rows.values()].find(row => row.record.id === id)?.record as
      DailyTask | undefined;
    if (!edit.isAcknowledged || !winner) {
      return edit.isAcknowledged;
    }
    if ((startedAt === undefined) !== (winner.startedAt === undefined)) {
      return startedAt !== undefined;
    }
    // A future timestamp is replaced, so its edit counts from the true time at which it was made.
    const laterCorrectedEdits = editsInOrder
      .slice(editIndex)
      .filter(other => other.record.id === id && isTimestampReplaced(other));
    return (
      winner.updatedAt < Math.min(updatedAt, ...laterCorrectedEdits.map(other => other.trueTimeMs))
    );
  });
}

test(
  `three devices converge and lose no acknowledged edit in ${SCHEDULE_COUNT} schedules`,
  async () => {
    const schedules = fc.array(stepArbitrary, {minLength: 20, maxLength: 50});
    const property = fc.asyncProperty(schedules, async steps => {
      const simulation = new Simulation();
      await simulation.runSchedule(steps);
      await simulation.settle();

      await expectConvergence(simulation);
      expect(findLostEdits(simulation)).toEqual([]);
      await Promise.all(simulation.nodes.map(node => node.device.store.close()));
    });

    await fc.assert(property, {seed: 20270107, numRuns: SCHEDULE_COUNT});
  },
  TEST_TIMEOUT_MS,
);
