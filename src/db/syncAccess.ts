import type {Enqueue} from '../lib/serialQueue';
import type {AnyRecord, CollectionEntry} from '../models/collections';
import {forEachChunk} from './chunks';
import {adoptServerCopy, confirmPush, createTimestampEdit} from './partitionEdits';
import {getPartitionCollection, getPartitionId, type PartitionId} from './partitions';
import {PARTITION_CHUNK_SIZE, type PartitionStorage} from './partitionStorage';
import type {PendingIndex} from './pendingIndex';
import type {RecordWriter} from './recordWriter';

/** The operations on the local store that only the sync engine uses. */
export interface SyncAccess {
  /** Returns the number of records that the server has not accepted. */
  countPending(): Promise<number>;
  /** Returns up to `limit` pending records that pass `isIncluded`, the latest weeks first. */
  readPending(
    limit: number,
    isIncluded: (entry: CollectionEntry) => boolean,
  ): Promise<CollectionEntry[]>;
  markPushed(entries: readonly CollectionEntry[]): Promise<void>;
  /** Adopts each of the server's records that wins or ties against the local copy. */
  mergePulled(entries: readonly CollectionEntry[]): Promise<void>;
  replaceTimestamp(entry: CollectionEntry, updatedAt: number): Promise<void>;
  /** Replaces a corrupt partition with those of the server's `records` that belong to it. */
  restorePartition(partitionId: PartitionId, records: readonly AnyRecord[]): Promise<void>;
}

interface SyncAccessDependencies {
  partitions: PartitionStorage;
  pendingIndex: PendingIndex;
  /** The number of pending records of each partition that was read or written since opening. */
  pendingCounts: Map<PartitionId, number>;
  writer: RecordWriter;
  enqueue: Enqueue;
}

export function createSyncAccess(dependencies: SyncAccessDependencies): SyncAccess {
  const {partitions, pendingIndex, pendingCounts, writer, enqueue} = dependencies;

  async function readPendingEntries(partitionIds: PartitionId[]): Promise<CollectionEntry[]> {
    const entries: CollectionEntry[] = [];
    for (const [partitionId, partition] of await partitions.read(partitionIds)) {
      const collection = getPartitionCollection(partitionId);
      const pendingIds = new Set(partition?.pendingIds);
      pendingCounts.set(partitionId, pendingIds.size);
      const records = partition?.records.filter(record => pendingIds.has(record.id)) ?? [];
      entries.push(...records.map(record => ({collection, record})));
    }
    return entries;
  }

  async function pruneIndex(): Promise<void> {
    const partitionIds = await pendingIndex.list();
    await pendingIndex.remove(partitionIds.filter(id => pendingCounts.get(id) === 0));
  }

  return {
    async countPending() {
      const partitionIds = await enqueue(pendingIndex.list);
      const unreadIds = partitionIds.filter(id => !pendingCounts.has(id));
      await forEachChunk(unreadIds, PARTITION_CHUNK_SIZE, async chunk => {
        await enqueue(() => readPendingEntries(chunk));
      });
      return [...pendingCounts.values()].reduce((total, count) => total + count, 0);
    },
    async readPending(limit, isIncluded) {
      const partitionIds = [...(await enqueue(pendingIndex.list))].sort().reverse();
      const entries: CollectionEntry[] = [];
      for (const partitionId of partitionIds) {
        if (entries.length >= limit) {
          break;
        }
        const pendingEntries = await enqueue(() => readPendingEntries([partitionId]));
        entries.push(...pendingEntries.filter(isIncluded));
      }
      await enqueue(pruneIndex);
      return entries.slice(0, limit);
    },
    markPushed: entries => enqueue(() => writer.writeFromSync(entries, confirmPush)),
    mergePulled: entries => enqueue(() => writer.writeFromSync(entries, adoptServerCopy)),
    replaceTimestamp: (entry, updatedAt) =>
      enqueue(() => writer.writeFromSync([entry], createTimestampEdit(updatedAt))),
    restorePartition(partitionId, records) {
      const collection = getPartitionCollection(partitionId);
      const ownRecords = records.filter(
        record => getPartitionId(collection, record) === partitionId,
      );
      return enqueue(() => writer.replaceCorrupt(partitionId, ownRecords));
    },
  };
}
