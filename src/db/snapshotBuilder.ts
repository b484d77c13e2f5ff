import {applyChanges} from '../lib/observable';
import type {AnyRecord} from '../models/collections';
import type {DailyTask} from '../models/dailyTask';
import type {Profile} from '../models/profile';
import {
  EMPTY_PARTITION,
  getPartitionCollection,
  getPartitionWeek,
  type PartitionId,
  type ResidentCollection,
} from './partitions';
import type {PartitionStorage} from './partitionStorage';
import type {StoreSnapshot} from './types';

type SnapshotFields = Pick<StoreSnapshot, 'uid' | 'recentStartDate' | 'summary' | 'taskRevision'>;

/** Returns a function that builds the current snapshot and reuses every unchanged part. */
export function createSnapshotBuilder(
  partitions: PartitionStorage,
): (fields: SnapshotFields) => StoreSnapshot {
  const seenRecords = new Map<PartitionId, readonly AnyRecord[]>();
  let snapshot = {weeks: {}, corruptPartitionKeys: []} as unknown as StoreSnapshot;

  function listLiveRecords(collection: ResidentCollection): AnyRecord[] {
    const shards = [...partitions.loaded]
      .filter(([partitionId]) => partitionId.startsWith(`${collection}/`))
      .map(([, partition]) => partition?.records ?? []);
    // `concat` copies whole arrays, which makes it several times faster than `flat`.
    return ([] as AnyRecord[]).concat(...shards).filter(record => !record.deleted);
  }

  return fields => {
    const changedWeeks: Record<string, readonly DailyTask[]> = {};
    const changedCollections = new Set<ResidentCollection>();
    partitions.loaded.forEach((partition, partitionId) => {
      const {records} = partition ?? EMPTY_PARTITION;
      if (seenRecords.get(partitionId) === records) {
        return;
      }
      seenRecords.set(partitionId, records);
      const weekStart = getPartitionWeek(partitionId);
      if (weekStart) {
        changedWeeks[weekStart] = records as readonly DailyTask[];
      } else {
        changedCollections.add(getPartitionCollection(partitionId) as ResidentCollection);
      }
    });

    const changes: Partial<StoreSnapshot> = {
      ...fields,
      weeks: applyChanges(snapshot.weeks, changedWeeks),
    };
    for (const collection of changedCollections) {
      const records = listLiveRecords(collection);
      if (collection === 'profiles') {
        changes.profile = (records[0] as Profile | undefined) ?? null;
      } else {
        Object.assign(changes, {[collection]: records});
      }
    }
    const corruptPartitionKeys = [...partitions.corruptIds];
    if (corruptPartitionKeys.join() !== snapshot.corruptPartitionKeys.join()) {
      changes.corruptPartitionKeys = corruptPartitionKeys;
    }
    snapshot = applyChanges(snapshot, changes);
    return snapshot;
  };
}
