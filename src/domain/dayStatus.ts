import type {DailyTask} from '../models/dailyTask';
import {formatLocalDate, MS_PER_HOUR} from './dates';
import {
  getPlanEntries,
  isListed,
  type DayPlan,
  type PlanContext,
  type PlanEntry,
  type TaskGroup,
} from './dayPlan';
import {estimateTaskSeconds} from './duration';
import {compareByCompletion} from './historySummary';
import {isAutoAdjustedByDefault} from './prescription';
import {getScheduledWorkouts} from './schedule';
import {getCountedSets} from './sets';
import {getStoredTasks} from './taskQueries';

/** A longer time without a set ends a workout. */
export const MAX_IDLE_MS = 3 * MS_PER_HOUR;

export interface DayTotals {
  taskCount: number;
  doneCount: number;
  plannedCount: number;
  minutesLeft: number;
}

export function getDayTotals(plan: Pick<DayPlan, 'groups'>): DayTotals {
  const entries = getPlanEntries(plan);
  const plannedEntries = entries.filter(({task}) => task.status === 'planned');
  const secondsLeft = plannedEntries.reduce((sum, entry) => sum + estimateSecondsLeft(entry), 0);
  return {
    taskCount: entries.length,
    doneCount: entries.filter(({task}) => task.status === 'done').length,
    plannedCount: plannedEntries.length,
    minutesLeft: Math.max(1, Math.round(secondsLeft / 60)),
  };
}

export type DayState = 'done' | 'planned' | 'empty';

/** Returns what the week strip shows for `date`. Its week must be loaded. */
export function getDayState(date: string, context: PlanContext): DayState {
  const storedTasks = getStoredTasks(context.data, date);
  if (storedTasks.some(task => task.status === 'done' && !task.deleted)) {
    return 'done';
  }
  const hasTasks =
    storedTasks.some(task => isListed(task, context)) ||
    getScheduledWorkouts(date, context).length > 0;
  return hasTasks ? 'planned' : 'empty';
}

export function getGroupState({entries}: TaskGroup): 'notStarted' | 'inProgress' | 'finished' {
  if (entries.every(({task}) => task.status !== 'planned')) {
    return 'finished';
  }
  return entries.some(({task}) => task.status === 'done' || task.setLogs.length > 0)
    ? 'inProgress'
    : 'notStarted';
}

/** Returns the id of the task completed last, if its effort affects a target. */
export function findTaskToRate(plan: Pick<DayPlan, 'groups'>): string | undefined {
  const lastEntry = getPlanEntries(plan)
    .filter(({task}) => task.status === 'done' && task.progressionKey)
    .sort((first, second) => compareByCompletion(first.task, second.task))
    .at(-1);
  return lastEntry && isAutoAdjustedByDefault(lastEntry.exercise) ? lastEntry.task.id : undefined;
}

/**
 * Returns the time until which a workout of yesterday stays on Today: three hours after its last
 * set. Returns 0 for a workout that is finished, not started, or was first logged after midnight.
 */
export function getCarryOverDeadline(group: TaskGroup): number {
  const startedTasks = group.entries.map(({task}) => task).filter(task => task.setLogs.length > 0);
  if (getGroupState(group) !== 'inProgress' || !startedTasks.some(wasStartedOnItsDate)) {
    return 0;
  }
  return Math.max(...startedTasks.map(task => task.completedAt ?? task.updatedAt)) + MAX_IDLE_MS;
}

function wasStartedOnItsDate({startedAt, date}: DailyTask): boolean {
  return startedAt !== undefined && formatLocalDate(new Date(startedAt)) === date;
}

function estimateSecondsLeft({task, exercise, restSeconds}: PlanEntry): number {
  const sets = Math.max(task.target.sets - getCountedSets(task.setLogs).length, 1);
  return estimateTaskSeconds(
    {...task.target, sets, restSeconds, exerciseId: task.exerciseId},
    exercise,
  );
}
