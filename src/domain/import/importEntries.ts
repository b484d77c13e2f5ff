import {getNameKey, getNormalizedWords} from '../exerciseNames';
import {createDerivedId} from '../ids';
import {memoizeByText} from './memoizeByText';
import type {ParsedExercise, ParsedWorkout} from './parsedExport';

/** One exercise of one workout, which becomes one daily task. */
export interface ImportEntry {
  taskId: string;
  /** Equal for the entries of one exercise. */
  matchKey: string;
  /** The id of a custom exercise for `matchKey`. Hashed here, so that a correction stays fast. */
  derivedExerciseId: string;
  /** The index among the entries of its date. */
  position: number;
  startedAt: number;
  workout: ParsedWorkout;
  exercise: ParsedExercise;
}

/** `workouts` must be oldest first. An entry's id is the same in every export that contains it. */
export function createImportEntries(
  workouts: readonly ParsedWorkout[],
  uid: string,
): ImportEntry[] {
  const entries: ImportEntry[] = [];
  const getNameMatchKey = memoizeByText(name => `name:${getImportedNameKey(name)}`);
  const deriveExerciseId = memoizeByText(matchKey => createDerivedId(uid, 'exercise', matchKey));
  const assignTaskId = createTaskIdAssigner(uid);

  for (const workout of workouts) {
    for (const exercise of workout.exercises) {
      const {name, identity} = exercise;
      const matchKey = identity?.exerciseId ? `id:${identity.exerciseId}` : getNameMatchKey(name);
      const previousEntry = entries[entries.length - 1];
      entries.push({
        taskId: assignTaskId(workout, exercise),
        matchKey,
        derivedExerciseId: deriveExerciseId(matchKey),
        position: previousEntry?.workout.date === workout.date ? previousEntry.position + 1 : 0,
        startedAt: identity?.startedAt ?? workout.startedAt,
        workout,
        exercise,
      });
    }
  }
  return entries;
}

/** As `getNameKey`, except that word order separates "High to Low" from "Low to High". */
export function getImportedNameKey(name: string): string {
  const words = getNormalizedWords(name);
  return (words.includes('to') ? words.join(' ') : getNameKey(name)) || name;
}

/** Returns a function that gives each exercise of one file a distinct id: its own, or a derived one. */
function createTaskIdAssigner(
  uid: string,
): (workout: ParsedWorkout, exercise: ParsedExercise) => string {
  const usedIds = new Set<string>();
  const nextOccurrences = new Map<string, number>();
  // The id uses the plain name, so that it survives a change to the rules of name matching.
  const getNameHash = memoizeByText(name => createDerivedId(uid, name.toLowerCase()).slice(0, 18));

  function deriveId({date, time}: ParsedWorkout, name: string): string {
    // The wall-clock time, unlike `startedAt`, is the same in every time zone.
    const firstId = `${getNameHash(name)}-${time ? `${date}T${time}` : date}`;
    let id = firstId;
    while (usedIds.has(id)) {
      const occurrence = nextOccurrences.get(firstId) ?? 2;
      nextOccurrences.set(firstId, occurrence + 1);
      id = `${firstId}-${occurrence}`;
    }
    return id;
  }

  return (workout, {name, identity}) => {
    const fileId = identity?.taskId;
    const id = fileId && !usedIds.has(fileId) ? fileId : deriveId(workout, name);
    usedIds.add(id);
    return id;
  };
}
