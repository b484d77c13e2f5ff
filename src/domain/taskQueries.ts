import type {DailyTask} from '../models/dailyTask';
import {getWeekStart} from './dates';
import {addTasksToSummary, type HistorySummary} from './historySummary';
import {isTargetOpen} from './taskUpdates';
import type {TrainingData} from './trainingData';

export type TaskHistory = Pick<TrainingData, 'weeks' | 'recentStartDate' | 'summary'>;

/** Returns the stored tasks of `date`, tombstones included. Its week must be loaded. */
export function getStoredTasks(history: TaskHistory, date: string): DailyTask[] {
  return history.weeks[getWeekStart(date)]?.filter(task => task.date === date) ?? [];
}

/** Returns the latest stored version of `displayedTask`, with the target that the user saw. */
export function getCurrentTask(history: TaskHistory, displayedTask: DailyTask): DailyTask {
  const {id, date, exerciseId, target, progressionKey} = displayedTask;
  const storedTask = getStoredTasks(history, date).find(task => task.id === id);
  if (!storedTask) {
    return displayedTask;
  }
  const usesDisplayedTarget = isTargetOpen(storedTask) && storedTask.exerciseId === exerciseId;
  return usesDisplayedTarget ? {...storedTask, target, progressionKey} : storedTask;
}

/** Returns the stored tasks that `history.summary` does not cover, tombstones included. */
export function getRecentTasks({weeks, recentStartDate}: TaskHistory): DailyTask[] {
  return Object.entries(weeks).flatMap(([weekStart, tasks]) =>
    weekStart >= recentStartDate ? tasks : [],
  );
}

/**
 * Returns the summary of all tasks up to and including `date`. For a date before
 * `recentStartDate` it covers all tasks before `recentStartDate`.
 */
export function summarizeThrough(history: TaskHistory, date: string): HistorySummary {
  return addTasksToSummary(
    history.summary,
    getRecentTasks(history).filter(task => task.date <= date),
  );
}
