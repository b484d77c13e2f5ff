import type {DailyTask} from '../../models/dailyTask';
import type {Exercise, ExerciseMap} from '../../models/exercise';
import {getImportedNameKey, type ImportEntry} from './importEntries';

/** The exercise that one name in a file maps to. */
export interface ExerciseMatch {
  key: string;
  /** As the file spells it. */
  name: string;
  /** Absent if the name becomes a custom exercise. */
  exercise?: Exercise;
  /** The id that the name has as a custom exercise. */
  customExerciseId: string;
}

/** The user's choices by match key: an exercise id, or null for a custom exercise. */
export type MatchCorrections = Readonly<Record<string, string | null>>;

export interface MatchContext {
  exercises: ExerciseMap;
  existingTasksById: ReadonlyMap<string, DailyTask>;
  corrections: MatchCorrections;
}

/**
 * Matches each name by, in order: the user's correction, the exercise id in the file, the exercise
 * that an earlier import gave the name, and an equal name or alias. Similar names never match.
 */
export function matchExercises(
  entries: readonly ImportEntry[],
  {exercises, existingTasksById, corrections}: MatchContext,
): Map<string, ExerciseMatch> {
  const idsByNameKey = indexExerciseNames([...exercises.values()]);
  const earlierIds = new Map<string, string>();
  const firstEntries = new Map<string, ImportEntry>();
  for (const entry of entries) {
    const existingTask = existingTasksById.get(entry.taskId);
    if (existingTask) {
      earlierIds.set(entry.matchKey, existingTask.exerciseId);
    }
    if (!firstEntries.has(entry.matchKey)) {
      firstEntries.set(entry.matchKey, entry);
    }
  }

  const matches = new Map<string, ExerciseMatch>();
  for (const [key, {exercise: parsedExercise, derivedExerciseId}] of firstEntries) {
    const {name, identity} = parsedExercise;
    const fileId = identity?.exerciseId;
    // A custom exercise keeps its id from the file, but must not take that of a catalog exercise.
    const isFileIdFree = fileId && (exercises.get(fileId)?.isCustom ?? !exercises.has(fileId));
    const customExerciseId = isFileIdFree ? fileId : derivedExerciseId;
    const candidateIds =
      corrections[key] === null
        ? [customExerciseId]
        : [
            corrections[key],
            fileId ?? earlierIds.get(key),
            customExerciseId,
            fileId ? undefined : idsByNameKey.get(getImportedNameKey(name)),
          ];
    const exercise = candidateIds.map(id => (id ? exercises.get(id) : undefined)).find(Boolean);
    matches.set(key, {key, name, exercise, customExerciseId});
  }
  return matches;
}

/** A catalog name takes precedence over a custom exercise's name, and that over an alias. */
function indexExerciseNames(exercises: readonly Exercise[]): Map<string, string> {
  const namesAndIds = [
    ...exercises.flatMap(({id, aliases}) => aliases.map(name => ({id, name}))),
    ...exercises.filter(({isCustom}) => isCustom),
    ...exercises.filter(({isCustom}) => !isCustom),
  ];
  return new Map(namesAndIds.map(({id, name}) => [getImportedNameKey(name), id]));
}
