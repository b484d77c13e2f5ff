import type {DailyTask} from '../../models/dailyTask';
import type {ExerciseMap} from '../../models/exercise';
import {matchExercises, type ExerciseMatch, type MatchCorrections} from './exerciseMatches';
import type {ImportEntry} from './importEntries';

export interface PlannedExercise extends ExerciseMatch {
  /** The entries that are not in the history yet; never empty. */
  entries: ImportEntry[];
  setCount: number;
}

/** What an import would add. */
export interface ImportPlan {
  /** Unmatched names first, then by descending set count. */
  exercises: PlannedExercise[];
  /** The entries of `exercises`, oldest first. */
  entries: ImportEntry[];
  workoutCount: number;
  setCount: number;
  /** The sets of the file that the history already has. */
  existingSetCount: number;
  /** Absent if there is nothing to add. */
  dateRange?: {startDate: string; endDate: string};
}

export interface PlanInput {
  /** Oldest first. */
  entries: readonly ImportEntry[];
  /** Non-deleted tasks only, so that an undone import can be repeated. */
  existingTasks: readonly DailyTask[];
  exercises: ExerciseMap;
  corrections: MatchCorrections;
}

export function createImportPlan({entries, existingTasks, ...context}: PlanInput): ImportPlan {
  const existingTasksById = new Map(existingTasks.map(task => [task.id, task]));
  const matches = matchExercises(entries, {...context, existingTasksById});
  const foreignExerciseIds = indexForeignExerciseIds(entries, existingTasks);

  const exercisesByKey = new Map<string, PlannedExercise>();
  const newEntries: ImportEntry[] = [];
  for (const entry of entries) {
    const match = matches.get(entry.matchKey);
    if (!match || existingTasksById.has(entry.taskId)) {
      continue;
    }
    const exerciseId = match.exercise?.id ?? match.customExerciseId;
    if (foreignExerciseIds.get(entry.startedAt)?.has(exerciseId)) {
      continue;
    }
    const planned = exercisesByKey.get(match.key) ?? {...match, entries: [], setCount: 0};
    planned.entries.push(entry);
    planned.setCount += entry.exercise.setLogs.length;
    exercisesByKey.set(match.key, planned);
    newEntries.push(entry);
  }

  const setCount = countSets(newEntries);
  const startDate = newEntries[0]?.workout.date;
  const endDate = newEntries.at(-1)?.workout.date;
  return {
    exercises: [...exercisesByKey.values()].sort(compareForReview),
    entries: newEntries,
    workoutCount: new Set(newEntries.map(({workout}) => workout)).size,
    setCount,
    existingSetCount: countSets(entries) - setCount,
    dateRange: startDate && endDate ? {startDate, endDate} : undefined,
  };
}

/**
 * Returns, by start, the exercises of the imported tasks whose ids are not in the file. An id differs
 * if the other app renamed the exercise, or if the task was restored from another account.
 */
function indexForeignExerciseIds(
  entries: readonly ImportEntry[],
  existingTasks: readonly DailyTask[],
): Map<number | undefined, Set<string>> {
  const fileTaskIds = new Set(entries.map(({taskId}) => taskId));
  const idsByStart = new Map<number | undefined, Set<string>>();
  for (const {id, importId, startedAt, exerciseId} of existingTasks) {
    if (importId && !fileTaskIds.has(id)) {
      idsByStart.set(startedAt, (idsByStart.get(startedAt) ?? new Set<string>()).add(exerciseId));
    }
  }
  return idsByStart;
}

function countSets(entries: readonly ImportEntry[]): number {
  return entries.reduce((setCount, {exercise}) => setCount + exercise.setLogs.length, 0);
}

function compareForReview(a: PlannedExercise, b: PlannedExercise): number {
  return Number(Boolean(a.exercise)) - Number(Boolean(b.exercise)) || b.setCount - a.setCount;
}
