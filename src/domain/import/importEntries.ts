import {getNameKey, getNormalizedWords} from '../exerciseNames';
import {createDerivedId} from '../ids';
import {memoizeByText} from './memoizeByText';
import type {ParsedExercise, ParsedWorkout} from './parsedExport';

/** One exercise of one workout, which becomes one daily task. */
export interface ImportEntry {
  taskId: string;
  /** Equal for the entries of one exercise. */
  matchKey: string;
  /** The index among the entries of its date. */
  position: number;
  startedAt: number;
  workout: ParsedWorkout;
  exercise: ParsedExercise;
}

/** Gives each exercise of `workouts` an id that is the same in every export that contains it. */
export function createImportEntries(
  workouts: readonly ParsedWorkout[],
  uid: string,
): ImportEntry[] {
  const entries: ImportEntry[] = [];
  const usedTaskIds = new Set<string>();
  const getNameMatchKey = memoizeByText(name => `name:${getImportedNameKey(name)}`);
  const countOccurrence = createCounter();
  const getNameHash = memoizeByText(createShortHash);

  for (const workout of workouts) {
    const {date, time, startedAt} = workout;
    // The wall-clock time, unlike `startedAt`, is the same in every time zone.
    const start = time ? `${date}T${time}` : date;
    const startHash = createShortHash(uid, start);
    for (const exercise of workout.exercises) {
      const {name, identity} = exercise;
      // The id uses the plain name, so that it survives a change to the rules of name matching.
      const lowerCaseName = name.toLowerCase();
      const occurrence = countOccurrence(`${start} ${lowerCaseName}`);
      const taskId =
        identity?.taskId && !usedTaskIds.has(identity.taskId)
          ? identity.taskId
          : `${startHash}-${getNameHash(lowerCaseName)}-${occurrence}`;
      usedTaskIds.add(taskId);
      entries.push({
        taskId,
        matchKey: identity?.exerciseId ? `id:${identity.exerciseId}` : getNameMatchKey(name),
        position: countOccurrence(date),
        startedAt: identity?.startedAt ?? startedAt,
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

/** Returns 60 bits. Hashing each start and name once is five times cheaper than hashing each task. */
function createShortHash(...parts: string[]): string {
  return createDerivedId(...parts).slice(0, 18);
}

/** Returns a function that returns how many times it has been called with `key` before. */
function createCounter(): (key: string) => number {
  const counts = new Map<string, number>();
  return key => {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count;
  };
}
