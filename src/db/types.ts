import type {TrainingData} from '../domain/trainingData';
import type {RecordChanges} from '../models/collections';
import type {DailyTask} from '../models/dailyTask';

/** An immutable view of the store. Unchanged records and arrays keep their identity. */
export interface StoreSnapshot extends TrainingData {
  /** Keys of partitions that could not be read and await restoration from the server. */
  corruptPartitionKeys: readonly string[];
  /** Increments whenever a daily task of any week is written, loaded or not. */
  taskRevision: number;
}

export interface DateRange {
  /** Inclusive. */
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

/** One user's records. The snapshot changes only after the storage write has succeeded. */
export interface LocalStore {
  readonly uid: string;
  getSnapshot(): StoreSnapshot;
  subscribe(listener: () => void): () => void;
  /**
   * Timestamps, stores and queues for sync the records that `createChanges` returns. Writes run one at
   * a time, so `createChanges` sees every earlier write. Rejects if storage fails.
   */
  write(createChanges: (snapshot: StoreSnapshot) => RecordChanges): Promise<void>;
  /**
   * Stores, with `updatedAt` 0, each task whose id has no record yet, so that any edit from another
   * device wins the merge.
   */
  writeUntouchedTasks(tasks: readonly DailyTask[]): Promise<void>;
  /** Adds weeks, given by their Mondays, to `snapshot.weeks`. Rejects if one is unreadable. */
  loadWeeks(weekStarts: readonly string[]): Promise<void>;
  /**
   * Adds the workouts and workout tasks of every finished program to the snapshot. Rejects if one
   * is unreadable.
   */
  loadAllSessions(): Promise<void>;
  /** Returns the Mondays of the weeks that have stored tasks, in ascending order. */
  listWeeks(): Promise<string[]>;
  /**
   * Returns the non-deleted tasks in `range`, or all of them, in date order, without adding their
   * weeks to the snapshot. Yields to the event loop between chunks of weeks.
   */
  readTasks(range?: DateRange): Promise<DailyTask[]>;
  /** Resolves when `snapshot.summary` reflects every earlier write. */
  waitForSummary(): Promise<void>;
}
