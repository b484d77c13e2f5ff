import type {DailyTask} from '../models/dailyTask';
import {addTaskToEnrollmentSummary, type EnrollmentSummary} from './enrollmentSummary';
import {addSetsToBests, type PersonalBests} from './personalBests';
import {isReducedLoad} from './prescription';
import type {CompletedTask} from './progression';
import {getBestOneRepMax} from './sets';
import {extendStreak, type Streak} from './streak';

/** A done task, reduced to what later targets depend on. */
export interface TaskResult extends CompletedTask {
  date: string;
  sessionIndex?: number;
}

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
  /** The last two results by progression key, oldest first. */
  progressionResults: Record<string, TaskResult[]>;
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
    progressionResults: {},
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
    progressionResults: {...summary.progressionResults},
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
 * again. Keeping them would add about 40 KB a program to what every launch parses.
 */
function dropProgramOnlyResults(summary: HistorySummary): void {
  for (const progressionKey of summary.programOnlyKeys) {
    delete summary.progressionResults[progressionKey];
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
    const lastResult = summary.progressionResults[progressionKey]?.at(-1);
    summary.progressionResults[progressionKey] = lastResult
      ? [lastResult, taskResult]
      : [taskResult];
    if (!task.enrollmentId) {
      summary.programOnlyKeys = summary.programOnlyKeys.filter(key => key !== progressionKey);
    } else if (!lastResult) {
      summary.programOnlyKeys = [...summary.programOnlyKeys, progressionKey];
    }
  }
}
