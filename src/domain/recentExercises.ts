import type {Equipment, Exercise, ExerciseMap} from '../models/exercise';
import {countDaysBetween} from './dates';
import type {HistorySummary} from './historySummary';
import {hasRequiredEquipment} from './substitutes';

const STARTER_EXERCISE_IDS = [
  'push_up',
  'bodyweight_squat',
  'plank',
  'back_squat',
  'bench_press',
  'dumbbell_curl',
  'glute_bridge',
  'running',
];

/** Returns up to `count` familiar exercises that `equipment` allows, for a user with no history. */
export function getStarterExercises(
  exercises: ExerciseMap,
  equipment: readonly Equipment[],
  count: number,
): Exercise[] {
  return STARTER_EXERCISE_IDS.flatMap(id => exercises.get(id) ?? [])
    .filter(exercise => hasRequiredEquipment(exercise, equipment))
    .slice(0, count);
}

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
