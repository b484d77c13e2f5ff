import {getWeekStart} from '../domain/dates';
import type {AnyRecord, CollectionName} from '../models/collections';

/** The records under one storage key, with the ids of those that the server has not accepted. */
export interface Partition {
  records: readonly AnyRecord[];
  pendingIds: readonly string[];
}

/** The shard is a week's Monday for `dailyTasks`, and a number for every other collection. */
export type PartitionId = `${CollectionName}/${string}`;

export const EMPTY_PARTITION: Partition = {records: [], pendingIds: []};

/** Changing a count moves records between keys, so it requires a new store format version. */
const SHARD_COUNTS = {
  profiles: 1,
  goals: 1,
  customExercises: 4,
  workouts: 4,
  workoutTasks: 16,
  enrollments: 1,
  userBadges: 1,
  notificationSlots: 1,
} satisfies Record<Exclude<CollectionName, 'dailyTasks'>, number>;

/** A collection that is always in memory. */
export type ResidentCollection = keyof typeof SHARD_COUNTS;
export const RESIDENT_COLLECTIONS = Object.keys(SHARD_COUNTS) as ResidentCollection[];

function getShardIndex(shardKey: string, shardCount: number): number {
  let checksum = 0;
  for (let index = 0; index < shardKey.length; index += 1) {
    checksum += shardKey.charCodeAt(index);
  }
  return checksum % shardCount;
}

export function getWeekPartitionId(weekStart: string): PartitionId {
  return `dailyTasks/${weekStart}`;
}

export function getPartitionId(collection: CollectionName, record: AnyRecord): PartitionId {
  if (collection === 'dailyTasks') {
    return getWeekPartitionId(getWeekStart((record as {date: string}).date));
  }
  // The tasks of one workout share a key, so that saving a workout writes them atomically.
  const shardKey = 'workoutId' in record && record.workoutId ? record.workoutId : record.id;
  return `${collection}/${getShardIndex(shardKey, SHARD_COUNTS[collection])}`;
}

export function listShardIds(collection: ResidentCollection): PartitionId[] {
  return Array.from(
    {length: SHARD_COUNTS[collection]},
    (_, shardIndex): PartitionId => `${collection}/${shardIndex}`,
  );
}

export function getPartitionCollection(partitionId: PartitionId): CollectionName {
  return partitionId.split('/')[0] as CollectionName;
}

/** Returns the Monday of a `dailyTasks` partition, and undefined for any other partition. */
export function getPartitionWeek(partitionId: PartitionId): string | undefined {
  const [collection, shard] = partitionId.split('/');
  return collection === 'dailyTasks' ? shard : undefined;
}
