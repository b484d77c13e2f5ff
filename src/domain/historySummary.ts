import type {DailyTask} from '../models/dailyTask';
import {addTaskToEnrollmentSummary, type EnrollmentSummary} from './enrollmentSummary';
import {addSetsToBests, type PersonalBests} from './personalBests';
import {isReducedLoad} from './prescription';
import {getBestOneRepMax} from './sets';
import {extendStreak, type Streak} from './streak';
import {packResults, unpackResults, type TaskResult} from './taskResults';

export interface ExerciseSummary {
  doneCount: number;
  lastResult: TaskResult;
  /** The note of the last done task. */
  lastNote?: string;
  /** A lighter week does not replace it, or the next block would start too light. */
  latestOneRepMaxKg?: number;
  bests: PersonalBests;
}

/** Everything that Today needs from past tasks. It is plain JSON. */
export interface HistorySummary {
  doneTaskCount: number;
  latestStreak?: Streak;
  longestStreakLength: number;
  /** By exercise id. */
  exercises: Record<string, ExerciseSummary>;
  /**
   * By progression key, the results at the time of `packSummary`. Launch parses the stored summary,
   * and as text the many keys that it does not need cost little. Use `getProgressionResults`.
   */
  packedResults: Readonly<Record<string, string>>;
  /** By progression key, the results that have changed since. Empty if they were dropped. */
  changedResults: Record<string, TaskResult[]>;
  /** The progression keys that only the sessions of the latest enrollment have used. */
  programOnlyKeys: string[];
  /** By enrollment id. */
  enrollments: Record<string, EnrollmentSummary>;
}

export function createEmptySummary(): HistorySummary {
  return {
    doneTaskCount: 0,
    longestStreakLength: 0,
    exercises: {},
    packedResults: {},
    changedResults: {},
    programOnlyKeys: [],
    enrollments: {},
  };
}

/**
 * Returns `summary` extended by `tasks`, which may be in any order but must not precede, by date,
 * the tasks already summarized. Pass tombstones too: a removed task closes a program session.
 */
export function addTasksToSummary(
  summary: HistorySummary,
  tasks: readonly DailyTask[],
): HistorySummary {
  const result: HistorySummary = {
    ...summary,
    exercises: {...summary.exercises},
    changedResults: {...summary.changedResults},
    enrollments: {...summary.enrollments},
  };
  for (const task of [...tasks].sort(compareByCompletion)) {
    if (task.enrollmentId) {
      if (!result.enrollments[task.enrollmentId]) {
        dropProgramOnlyResults(result);
      }
      result.enrollments[task.enrollmentId] = addTaskToEnrollmentSummary(
        result.enrollments[task.enrollmentId],
        task,
      );
    }
    if (task.status === 'done' && !task.deleted) {
      addDoneTask(result, task);
    }
  }
  return result;
}

/** Returns the last two results of `progressionKey`, oldest first. */
export function getProgressionResults(
  {changedResults, packedResults}: HistorySummary,
  progressionKey: string,
): TaskResult[] {
  const packedText = packedResults[progressionKey];
  return changedResults[progressionKey] ?? (packedText ? unpackResults(packedText) : []);
}

/** Returns an equivalent summary in the form that is stored. */
export function packSummary(summary: HistorySummary): HistorySummary {
  const packedResults = {...summary.packedResults};
  for (const [progressionKey, results] of Object.entries(summary.changedResults)) {
    if (results.length > 0) {
      packedResults[progressionKey] = packResults(results);
    } else {
      delete packedResults[progressionKey];
    }
  }
  return {...summary, packedResults, changedResults: {}};
}

type CompletionOrder = Pick<DailyTask, 'date' | 'completedAt' | 'position'>;

/** Orders by date, then by completion time with unfinished tasks last, then by position. */
export function compareByCompletion(first: CompletionOrder, second: CompletionOrder): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  const timeDifference =
    (first.completedAt ?? Number.MAX_SAFE_INTEGER) -
    (second.completedAt ?? Number.MAX_SAFE_INTEGER);
  return timeDifference || first.position - second.position;
}

/**
 * An enrollment ignores the results from before its start, so an earlier program's are never read
 * again. Keeping them would add about 10 KB a program to what every launch parses.
 */
function dropProgramOnlyResults(summary: HistorySummary): void {
  for (const progressionKey of summary.programOnlyKeys) {
    summary.changedResults[progressionKey] = [];
  }
  summary.programOnlyKeys = [];
}

function addDoneTask(summary: HistorySummary, task: DailyTask): void {
  const {date, target, setLogs, sessionIndex, exerciseId, progressionKey} = task;
  const taskResult: TaskResult = {date, target, setLogs, effort: task.effort ?? null, sessionIndex};

  summary.doneTaskCount += 1;
  summary.latestStreak = extendStreak(summary.latestStreak, date);
  summary.longestStreakLength = Math.max(summary.longestStreakLength, summary.latestStreak.length);

  const exercise = summary.exercises[exerciseId];
  const oneRepMaxKg = getBestOneRepMax(setLogs);
  summary.exercises[exerciseId] = {
    doneCount: (exercise?.doneCount ?? 0) + 1,
    lastResult: taskResult,
    lastNote: task.note,
    latestOneRepMaxKg: isReducedLoad(progressionKey)
      ? (exercise?.latestOneRepMaxKg ?? oneRepMaxKg)
      : (oneRepMaxKg ?? exercise?.latestOneRepMaxKg),
    bests: addSetsToBests(exercise?.bests ?? {}, setLogs),
  };
  if (progressionKey) {
    const lastResult = getProgressionResults(summary, progressionKey).at(-1);
    summary.changedResults[progressionKey] = lastResult ? [lastResult, taskResult] : [taskResult];
    if (!task.enrollmentId) {
      summary.programOnlyKeys = summary.programOnlyKeys.filter(key => key !== progressionKey);
    } else if (!lastResult) {
      summary.programOnlyKeys = [...summary.programOnlyKeys, progressionKey];
    }
  }
}
