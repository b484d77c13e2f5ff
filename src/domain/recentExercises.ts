import type {Exercise, ExerciseMap} from '../models/exercise';
import {countDaysBetween} from './dates';
import type {HistorySummary} from './historySummary';

/** Returns up to `count` exercises by their last date, and within a date the most frequent first. */
export function getRecentExercises(
  summary: HistorySummary,
  exercises: ExerciseMap,
  count: number,
): Exercise[] {
  return Object.entries(summary.exercises)
    .sort(
      ([, first], [, second]) =>
        countDaysBetween(first.lastResult.date, second.lastResult.date) ||
        second.doneCount - first.doneCount,
    )
    .flatMap(([exerciseId]) => exercises.get(exerciseId) ?? [])
    .slice(0, count);
}
