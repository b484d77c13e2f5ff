import {countDaysBetween, getWeekStart, listWeekStarts} from '../domain/dates';
import type {Enqueue} from '../lib/serialQueue';
import type {DailyTask} from '../models/dailyTask';
import {forEachChunk} from './chunks';
import {getPartitionWeek, getWeekPartitionId, type Partition} from './partitions';
import {PARTITION_CHUNK_SIZE, type PartitionStorage} from './partitionStorage';
import {CorruptPartitionError} from './storeErrors';
import type {DateRange} from './types';

/** A range up to this length is read by key, without listing the storage. */
const MAX_UNLISTED_DAY_COUNT = 400;

function compareTasks(first: DailyTask, second: DailyTask): number {
  if (first.date === second.date) {
    return first.position - second.position;
  }
  return first.date < second.date ? -1 : 1;
}

/** Returns the non-deleted tasks of a week's partition, by date and then position. */
function getLiveTasks(partition: Partition): DailyTask[] {
  return (partition.records as readonly DailyTask[])
    .filter(task => !task.deleted)
    .sort(compareTasks);
}

/** Returns the Mondays of the stored weeks in ascending order. */
export async function listStoredWeeks(partitions: PartitionStorage): Promise<string[]> {
  const partitionIds = await partitions.listIds();
  return partitionIds.flatMap(partitionId => getPartitionWeek(partitionId) ?? []);
}

async function listWeeksInRange(
  partitions: PartitionStorage,
  {startDate, endDate}: DateRange,
): Promise<string[]> {
  if (countDaysBetween(startDate, endDate) <= MAX_UNLISTED_DAY_COUNT) {
    return listWeekStarts(startDate, endDate);
  }
  const firstWeekStart = getWeekStart(startDate);
  const weekStarts = await listStoredWeeks(partitions);
  return weekStarts.filter(weekStart => weekStart >= firstWeekStart && weekStart <= endDate);
}

/** Implements `LocalStore.readTasks`. Queued writes can run between two chunks. */
export async function readStoredTasks(
  partitions: PartitionStorage,
  enqueue: Enqueue,
  range?: DateRange,
): Promise<DailyTask[]> {
  const weekStarts = await enqueue(() =>
    range ? listWeeksInRange(partitions, range) : listStoredWeeks(partitions),
  );
  const tasks: DailyTask[] = [];
  await forEachChunk(weekStarts.map(getWeekPartitionId), PARTITION_CHUNK_SIZE, async chunk => {
    for (const [partitionId, partition] of await enqueue(() => partitions.read(chunk))) {
      if (!partition) {
        throw new CorruptPartitionError(partitionId);
      }
      tasks.push(...getLiveTasks(partition));
    }
  });
  return range ? tasks.filter(({date}) => date >= range.startDate && date <= range.endDate) : tasks;
}
