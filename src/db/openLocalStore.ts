import {addDays, getWeekStart, listWeekStarts} from '../domain/dates';
import type {Clock} from '../lib/clock';
import {createObservable} from '../lib/observable';
import {createSerialQueue, type Enqueue} from '../lib/serialQueue';
import type {KeyValueStorage} from '../lib/storage';
import {forEachChunk} from './chunks';
import {createLocalEdit, insertIfAbsent} from './partitionEdits';
import {
  getWeekPartitionId,
  isSessionPartition,
  listShardIds,
  RESIDENT_COLLECTIONS,
  type PartitionId,
} from './partitions';
import {createPartitionStorage, PARTITION_CHUNK_SIZE} from './partitionStorage';
import {createPendingIndex} from './pendingIndex';
import {createRecordWriter} from './recordWriter';
import {createSnapshotBuilder} from './snapshotBuilder';
import {CorruptPartitionError} from './storeErrors';
import {openSummaryCache} from './summaryCache';
import {createSyncAccess, type SyncAccess} from './syncAccess';
import type {LocalStore, StoreSnapshot} from './types';
import {validateChanges} from './validateChanges';
import {listStoredWeeks, readStoredTasks} from './weekTasks';

/** Writes to old weeks that follow each other within this delay share one summary rebuild. */
const SUMMARY_DELAY_MS = 1000;

export interface OpenedStore extends LocalStore {
  readonly sync: SyncAccess;
  /** Resolves once the queued operations have finished. Later operations reject. */
  close(): Promise<void>;
}

interface StoreDependencies {
  uid: string;
  storage: KeyValueStorage;
  clock: Clock;
}

/** Reads the resident collections, the recent weeks and the summary. Rejects if storage fails. */
export async function openLocalStore({
  uid,
  storage,
  clock,
}: StoreDependencies): Promise<OpenedStore> {
  const partitions = createPartitionStorage(storage, uid);
  const pendingIndex = createPendingIndex(storage, uid, partitions);
  const pendingCounts = new Map<PartitionId, number>();
  const buildSnapshot = createSnapshotBuilder(partitions);
  const enqueueOperation = createSerialQueue();
  let taskRevision = 0;
  let isClosed = false;
  let summaryTimerId: ReturnType<typeof setTimeout> | undefined;

  /** Runs `operation` in the write queue, then publishes whatever it stored, even if it failed. */
  const enqueue: Enqueue = operation => {
    if (isClosed) {
      return Promise.reject(new Error(`The store of uid ${uid} is closed`));
    }
    return enqueueOperation(async () => {
      try {
        return await operation();
      } finally {
        publishSnapshot();
      }
    });
  };

  function getLastRecentWeek(): string {
    return getWeekStart(addDays(clock.getToday(), 7));
  }

  function loadRecentWeeks(startDate: string): Promise<void> {
    return partitions.load(listWeekStarts(startDate, getLastRecentWeek()).map(getWeekPartitionId));
  }

  const [summaryCache] = await Promise.all([
    openSummaryCache({uid, storage, clock, partitions, enqueue, loadRecentWeeks}),
    partitions.load(RESIDENT_COLLECTIONS.flatMap(listShardIds)),
  ]);
  await loadRecentWeeks(summaryCache.getState().endDate);

  function getCurrentSnapshot(): StoreSnapshot {
    const {endDate, summary} = summaryCache.getState();
    return buildSnapshot({uid, recentStartDate: endDate, summary, taskRevision});
  }

  const snapshots = createObservable(getCurrentSnapshot());

  function publishSnapshot(): void {
    snapshots.setSnapshot(getCurrentSnapshot());
  }

  // A failed background step is repeated on the next clock tick.
  function scheduleMaintenance(): void {
    if (!partitions.loaded.has(getWeekPartitionId(getLastRecentWeek()))) {
      enqueue(() => loadRecentWeeks(summaryCache.getState().endDate)).catch(() => undefined);
    }
    scheduleSummaryUpdate();
  }

  function scheduleSummaryUpdate(): void {
    if (!isClosed && !summaryCache.isCurrent()) {
      clearTimeout(summaryTimerId);
      summaryTimerId = setTimeout(
        () => summaryCache.update().catch(() => undefined),
        SUMMARY_DELAY_MS,
      );
    }
  }

  const writer = createRecordWriter({
    partitions,
    pendingIndex,
    async prepareWeekWrite(weekStart) {
      await summaryCache.invalidate(weekStart);
      taskRevision += 1;
      scheduleSummaryUpdate();
    },
    onSave: (partitionId, partition) => pendingCounts.set(partitionId, partition.pendingIds.length),
  });

  async function loadOrReject(partitionIds: readonly PartitionId[]): Promise<void> {
    await partitions.load(partitionIds);
    const corruptId = partitionIds.find(id => partitions.corruptIds.has(id));
    if (corruptId) {
      throw new CorruptPartitionError(corruptId);
    }
  }

  if (!summaryCache.wasRestored) {
    await summaryCache.update();
  }
  scheduleSummaryUpdate();
  const unsubscribeFromClock = clock.subscribe(scheduleMaintenance);

  return {
    uid,
    getSnapshot: snapshots.getSnapshot,
    subscribe: snapshots.subscribe,
    write: createChanges =>
      enqueue(async () => {
        const entries = await validateChanges(uid, createChanges(snapshots.getSnapshot()));
        await writer.writeLocal(entries, createLocalEdit(clock.getNow()));
      }),
    writeUntouchedTasks: dailyTasks =>
      enqueue(async () =>
        writer.writeLocal(await validateChanges(uid, {dailyTasks}), insertIfAbsent),
      ),
    loadWeeks: weekStarts => enqueue(() => loadOrReject(weekStarts.map(getWeekPartitionId))),
    loadAllSessions: () =>
      enqueue(async () => {
        const partitionIds = (await partitions.listIds()).filter(isSessionPartition);
        await forEachChunk(partitionIds, PARTITION_CHUNK_SIZE, loadOrReject);
      }),
    listWeeks: () => enqueue(() => listStoredWeeks(partitions)),
    readTasks: range => readStoredTasks(partitions, enqueue, range),
    async waitForSummary() {
      await enqueue(() => clearTimeout(summaryTimerId));
      await summaryCache.update();
    },
    sync: createSyncAccess({partitions, pendingIndex, pendingCounts, writer, enqueue}),
    close() {
      isClosed = true;
      unsubscribeFromClock();
      clearTimeout(summaryTimerId);
      return enqueueOperation(() => undefined);
    },
  };
}
