import type {AnyRecord} from '../models/collections';
import {getStartedAt, isNewerCopy} from './mergeOrder';
import type {Partition} from './partitions';

/** The new state of one record: its value, and whether it awaits a push. */
interface RecordOutcome {
  record: AnyRecord;
  isPending: boolean;
}

/** Decides what becomes of the `stored` copy, if any. Returns undefined to leave it unchanged. */
export type RecordEdit = (
  incoming: AnyRecord,
  stored: AnyRecord | undefined,
) => RecordOutcome | undefined;

/** Applies `edit` for each incoming record. Whatever is unchanged keeps its identity. */
export function editPartition(
  partition: Partition,
  incomingRecords: readonly AnyRecord[],
  edit: RecordEdit,
): Partition {
  const records = new Map(partition.records.map(record => [record.id, record]));
  const pendingIds = new Set(partition.pendingIds);
  let hasChangedRecord = false;
  for (const incoming of incomingRecords) {
    const stored = records.get(incoming.id);
    const outcome = edit(incoming, stored);
    if (outcome) {
      hasChangedRecord ||= outcome.record !== stored;
      records.set(incoming.id, outcome.record);
      if (outcome.isPending) {
        pendingIds.add(incoming.id);
      } else {
        pendingIds.delete(incoming.id);
      }
    }
  }
  if (!hasChangedRecord && pendingIds.size === partition.pendingIds.length) {
    return partition;
  }
  return {
    records: hasChangedRecord ? [...records.values()] : partition.records,
    pendingIds: [...pendingIds],
  };
}

/** Sets `updatedAt` on a local write so that it wins the merge against the copy that it replaces. */
export function createLocalEdit(nowMs: number): RecordEdit {
  return (incoming, stored) => {
    const updatedAt = Math.max(Math.floor(nowMs), (stored?.updatedAt ?? 0) + 1);
    const startedAt = getStartedAt(incoming) ?? getStartedAt(stored);
    const record = {...incoming, updatedAt, ...(startedAt !== undefined && {startedAt})};
    return {record, isPending: true};
  };
}

export const insertIfAbsent: RecordEdit = (incoming, stored) =>
  stored ? undefined : {record: incoming, isPending: true};

export const adoptServerCopy: RecordEdit = (serverRecord, stored) => {
  if (stored && isNewerCopy(stored, serverRecord)) {
    return undefined;
  }
  // A pull returns this device's own pushes; keeping their identity avoids a re-render.
  const isEcho =
    stored?.updatedAt === serverRecord.updatedAt && hasSameFields(stored, serverRecord);
  return {record: isEcho ? stored : serverRecord, isPending: false};
};

/** Clears the pending mark unless the record was edited again during its push. */
export const confirmPush: RecordEdit = (pushed, stored) =>
  stored?.updatedAt === pushed.updatedAt ? {record: stored, isPending: false} : undefined;

/** Replaces the timestamp of a record unless it was edited again during its push. */
export function createTimestampEdit(updatedAt: number): RecordEdit {
  return (refused, stored) =>
    stored?.updatedAt === refused.updatedAt
      ? {record: {...stored, updatedAt}, isPending: true}
      : undefined;
}

// Storage reorders a record's own fields. Nested keys stay in schema order.
function hasSameFields(first: AnyRecord, second: AnyRecord): boolean {
  const formatFields = (record: AnyRecord): string =>
    JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));
  return formatFields(first) === formatFields(second);
}
