import type {DailyTask} from '../../models/dailyTask';
import {listWeekStarts} from '../dates';
import type {ChartRange} from './chartPoints';

export const ON_PLAN_PERCENT = 80;

export interface TaskCounts {
  doneCount: number;
  /** Done, skipped and missed tasks. */
  dueCount: number;
}

export interface WeekCompletion extends TaskCounts {
  /** The Monday of the week. */
  date: string;
}

/**
 * Returns one entry per week of `range`, which ends today. A task that
 * is still planned for today is not yet due.
 */
export function getWeeklyCompletion(
  tasks: readonly DailyTask[],
  range: ChartRange,
): WeekCompletion[] {
  const weeks = listWeekStarts(range.startDate, range.endDate).map(date => ({
    date,
    doneCount: 0,
    dueCount: 0,
  }));
  for (const {date, status} of tasks) {
    const isDue = status === 'planned' ? date < range.endDate : date <= range.endDate;
    const week = isDue ? weeks.findLast(candidate => candidate.date <= date) : undefined;
    if (week) {
      week.dueCount += 1;
      week.doneCount += status === 'done' ? 1 : 0;
    }
  }
  return weeks;
}

export function sumTaskCounts(weeks: readonly TaskCounts[]): TaskCounts {
  return {
    doneCount: weeks.reduce((sum, week) => sum + week.doneCount, 0),
    dueCount: weeks.reduce((sum, week) => sum + week.dueCount, 0),
  };
}

/** Returns a whole percentage, rounded down so that 100 means every task; 0 if none was due. */
export function getCompletionPercent({doneCount, dueCount}: TaskCounts): number {
  return dueCount === 0 ? 0 : Math.floor((100 * doneCount) / dueCount);
}

/**
 * Counts back the consecutive weeks with at least `ON_PLAN_PERCENT` done. The last of `weeks` is
 * the current one: it can extend the count, but cannot end it.
 */
export function countWeeksOnPlan(weeks: readonly TaskCounts[]): number {
  const onPlanFlags = weeks.map(week => getCompletionPercent(week) >= ON_PLAN_PERCENT);
  const countedFlags = onPlanFlags.at(-1) ? onPlanFlags : onPlanFlags.slice(0, -1);
  return countedFlags.length - 1 - countedFlags.lastIndexOf(false);
}
