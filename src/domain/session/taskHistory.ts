import type {DailyTask} from '../../models/dailyTask';
import {getProgressionResults, type ExerciseSummary} from '../historySummary';
import {summarizeExerciseBefore, type TaskHistory} from '../taskQueries';
import type {TaskResult} from '../taskResults';

/** What was logged before a task. */
export interface PriorHistory {
  exercise?: ExerciseSummary;
  /** The last session with the same progression key. */
  lastSession?: TaskResult;
}

/** Returns nothing for a task before `recentStartDate`, since the summary cannot be rewound. */
export function getPriorHistory(history: TaskHistory, task: DailyTask): PriorHistory {
  if (task.date < history.recentStartDate) {
    return {};
  }
  const summary = summarizeExerciseBefore(history, task);
  return {
    exercise: summary.exercises[task.exerciseId],
    lastSession: getProgressionResults(summary, task.progressionKey ?? '').at(-1),
  };
}
