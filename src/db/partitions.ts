import {getWeekStart} from '../domain/dates';
import {getOpenEnrollments} from '../domain/enrollmentRecords';
import {parseEnrollmentId} from '../domain/sessionWorkoutIds';
import type {AnyRecord, CollectionName} from '../models/collections';
import type {DailyTask} from '../models/dailyTask';
import type {Enrollment} from '../models/enrollment';

/** The records under one storage key, with the ids of those that the server has not accepted. */
export interface Partition {
  records: readonly AnyRecord[];
  pendingIds: readonly string[];
}

/**
 * The shard is a week's Monday for `dailyTasks`, `enrollment-<id>` for the workouts and workout
 * tasks of a program's sessions, and a number for every other record.
 */
export type PartitionId = `${CollectionName}/${string}`;

export const EMPTY_PARTITION: Partition = {records: [], pendingIds: []};

const SESSION_COLLECTIONS: readonly CollectionName[] = ['workouts', 'workoutTasks'];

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

/** A collection whose numbered shards are always in memory. */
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

function getSessionPartitionId(collection: CollectionName, enrollmentId: string): PartitionId {
  return `${collection}/enrollment-${enrollmentId}`;
}

export function isSessionPartition(partitionId: PartitionId): boolean {
  return partitionId.includes('/enrollment-');
}

export function getPartitionId(collection: CollectionName, record: AnyRecord): PartitionId {
  if (collection === 'dailyTasks') {
    return getWeekPartitionId(getWeekStart((record as {date: string}).date));
  }
  // The tasks of one workout share a key, so that saving a workout writes them atomically.
  const shardKey = 'workoutId' in record && record.workoutId ? record.workoutId : record.id;
  const enrollmentId = SESSION_COLLECTIONS.includes(collection) && parseEnrollmentId(shardKey);
  return enrollmentId
    ? getSessionPartitionId(collection, enrollmentId)
    : `${collection}/${getShardIndex(shardKey, SHARD_COUNTS[collection])}`;
}

function listUsedEnrollmentIds(partitionId: PartitionId, {records}: Partition): string[] {
  switch (getPartitionCollection(partitionId)) {
    case 'enrollments':
      return getOpenEnrollments(records as readonly Enrollment[]).map(({id}) => id);
    case 'dailyTasks':
      return (records as readonly DailyTask[]).flatMap(task => task.enrollmentId ?? []);
    default:
      return [];
  }
}

/**
 * Returns the partitions that must be in memory whenever `partition` is: the sessions of its open
 * enrollments, or of the enrollments that its daily tasks belong to.
 */
export function listDependencyIds(partitionId: PartitionId, partition: Partition): PartitionId[] {
  return [...new Set(listUsedEnrollmentIds(partitionId, partition))].flatMap(enrollmentId =>
    SESSION_COLLECTIONS.map(collection => getSessionPartitionId(collection, enrollmentId)),
  );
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
