import type {DailyTask} from '../../models/dailyTask';
import {getWeekStart} from '../dates';
import {
  addTasksToSummary,
  compareByCompletion,
  createEmptySummary,
  getProgressionResults,
  type ExerciseSummary,
  type HistorySummary,
} from '../historySummary';
import {getRecentTasks, type TaskHistory} from '../taskQueries';
import type {TaskResult} from '../taskResults';

/** What was logged before a task. */
export interface PriorHistory {
  exercise?: ExerciseSummary;
  /** The last session with the same progression key. */
  lastSession?: TaskResult;
}

/**
 * The summary cannot be rewound, so a task before `recentStartDate` needs its week loaded and
 * `tasksBeforeWeek`, all tasks before that week. Without them the result is empty.
 */
export function getPriorHistory(
  history: TaskHistory,
  task: DailyTask,
  tasksBeforeWeek?: readonly DailyTask[],
): PriorHistory {
  if (task.date >= history.recentStartDate) {
    return summarizePriorTasks(history.summary, getRecentTasks(history), task);
  }
  if (!tasksBeforeWeek) {
    return {};
  }
  const weekTasks = history.weeks[getWeekStart(task.date)] ?? [];
  return summarizePriorTasks(createEmptySummary(), [...tasksBeforeWeek, ...weekTasks], task);
}

function summarizePriorTasks(
  baseSummary: HistorySummary,
  tasks: readonly DailyTask[],
  task: DailyTask,
): PriorHistory {
  const priorTasks = tasks.filter(
    other =>
      other.exerciseId === task.exerciseId &&
      other.id !== task.id &&
      compareByCompletion(other, task) < 0,
  );
  const summary = addTasksToSummary(baseSummary, priorTasks);
  return {
    exercise: summary.exercises[task.exerciseId],
    lastSession: getProgressionResults(summary, task.progressionKey ?? '').at(-1),
  };
}
