import type {AnyRecord} from '../models/collections';

export function getStartedAt(record: AnyRecord | undefined): number | undefined {
  return record && 'startedAt' in record ? record.startedAt : undefined;
}

/**
 * Returns true if `record` wins the merge against the server's copy, which wins a tie. A started
 * task overrides an unstarted copy whatever their timestamps, so that a stale skip cannot erase logged
 * sets. `isNewerCopy` in firestore.rules is the same order.
 */
export function isNewerCopy(record: AnyRecord, serverRecord: AnyRecord): boolean {
  const isStarted = getStartedAt(record) !== undefined;
  const isServerStarted = getStartedAt(serverRecord) !== undefined;
  return isStarted === isServerStarted ? record.updatedAt > serverRecord.updatedAt : isStarted;
}
