import type {AnyRecord, CollectionEntry} from '../models/collections';
import {forEachChunk} from './chunks';
import {editPartition, type RecordEdit} from './partitionEdits';
import {formatPartition} from './partitionFormat';
import {getPartitionId, getPartitionWeek, type Partition, type PartitionId} from './partitions';
import {PARTITION_CHUNK_SIZE, type PartitionStorage} from './partitionStorage';
import type {PendingIndex} from './pendingIndex';
import {CorruptPartitionError} from './storeErrors';

/** Android stores a row over 2 MB but cannot read it back. A UTF-16 unit takes up to 3 bytes. */
const MAX_PARTITION_LENGTH = 600_000;
const GROUPING_CHUNK_SIZE = 500;

interface PartitionUpdate {
  partitionId: PartitionId;
  /** Null if the stored partition is corrupt. */
  previous: Partition | null;
  next: Partition;
  text: string;
}

/** Calls must not overlap. */
export interface RecordWriter {
  /** Stores nothing if a target partition is corrupt or would exceed `MAX_PARTITION_LENGTH`. */
  writeLocal(entries: readonly CollectionEntry[], edit: RecordEdit): Promise<void>;
  /** Skips corrupt partitions: their restoration fetches the same records. */
  writeFromSync(entries: readonly CollectionEntry[], edit: RecordEdit): Promise<void>;
  replaceCorrupt(partitionId: PartitionId, records: readonly AnyRecord[]): Promise<void>;
}

interface RecordWriterDependencies {
  partitions: PartitionStorage;
  pendingIndex: PendingIndex;
  /** Runs before the tasks of a week change. */
  prepareWeekWrite(weekStart: string): Promise<void>;
  onSave(partitionId: PartitionId, partition: Partition): void;
}

async function groupByPartition(
  entries: readonly CollectionEntry[],
): Promise<Map<PartitionId, AnyRecord[]>> {
  const groups = new Map<PartitionId, AnyRecord[]>();
  await forEachChunk(entries, GROUPING_CHUNK_SIZE, chunk => {
    for (const {collection, record} of chunk) {
      const partitionId = getPartitionId(collection, record);
      const group = groups.get(partitionId) ?? [];
      group.push(record);
      groups.set(partitionId, group);
    }
  });
  return groups;
}

function hasPending(partition: Partition | null): boolean {
  return partition !== null && partition.pendingIds.length > 0;
}

export function createRecordWriter(dependencies: RecordWriterDependencies): RecordWriter {
  const {partitions, pendingIndex, prepareWeekWrite, onSave} = dependencies;

  async function planUpdates(
    entries: readonly CollectionEntry[],
    edit: RecordEdit,
  ): Promise<{updates: PartitionUpdate[]; corruptIds: PartitionId[]}> {
    const groups = await groupByPartition(entries);
    const updates: PartitionUpdate[] = [];
    const corruptIds: PartitionId[] = [];
    await forEachChunk([...groups.keys()], PARTITION_CHUNK_SIZE, async partitionIds => {
      for (const [partitionId, previous] of await partitions.read(partitionIds)) {
        const next = previous && editPartition(previous, groups.get(partitionId) ?? [], edit);
        if (next === null) {
          corruptIds.push(partitionId);
        } else if (next !== previous) {
          updates.push({partitionId, previous, next, text: formatPartition(next)});
        }
      }
    });
    return {updates, corruptIds};
  }

  async function saveUpdate({partitionId, previous, next, text}: PartitionUpdate): Promise<void> {
    const weekStart = getPartitionWeek(partitionId);
    if (weekStart && next.records !== previous?.records) {
      await prepareWeekWrite(weekStart);
    }
    await partitions.save(partitionId, next, text);
    onSave(partitionId, next);
  }

  async function saveUpdates(updates: readonly PartitionUpdate[]): Promise<void> {
    const newlyPending = updates.filter(
      ({previous, next}) => hasPending(next) && !hasPending(previous),
    );
    await pendingIndex.add(newlyPending.map(update => update.partitionId));
    await forEachChunk(updates, PARTITION_CHUNK_SIZE, async chunk => {
      for (const update of chunk) {
        await saveUpdate(update);
      }
    });
  }

  return {
    async writeLocal(entries, edit) {
      const {updates, corruptIds} = await planUpdates(entries, edit);
      if (corruptIds[0]) {
        throw new CorruptPartitionError(corruptIds[0]);
      }
      const oversized = updates.find(update => update.text.length > MAX_PARTITION_LENGTH);
      if (oversized) {
        throw new RangeError(
          `Partition ${oversized.partitionId} would have length ${oversized.text.length}; ` +
            `the limit is ${MAX_PARTITION_LENGTH}`,
        );
      }
      await saveUpdates(updates);
    },
    async writeFromSync(entries, edit) {
      const {updates} = await planUpdates(entries, edit);
      await saveUpdates(updates);
    },
    async replaceCorrupt(partitionId, records) {
      const stored = await partitions.read([partitionId]);
      if (stored.get(partitionId) === null) {
        await partitions.backUp(partitionId);
        const next = {records, pendingIds: []};
        await saveUpdates([{partitionId, previous: null, next, text: formatPartition(next)}]);
      }
    },
  };
}
