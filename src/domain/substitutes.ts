import type {Equipment, Exercise, Metric} from '../models/exercise';
import type {Target} from '../models/target';
import type {TaskTemplate} from '../models/workout';
import {getDefaultTarget} from './prescription';

const SAME_PATTERN_SCORE = 10;
const SAME_MAIN_MUSCLE_SCORE = 3;

export function hasRequiredEquipment(
  exercise: Pick<Exercise, 'equipment'>,
  equipment: readonly Equipment[],
): boolean {
  return exercise.equipment.every(item => equipment.includes(item));
}

/** Returns the exercises that can replace `exercise` with `equipment`, the closest first. */
export function findSubstitutes(
  exercise: Exercise,
  exercises: Iterable<Exercise>,
  equipment: readonly Equipment[],
): Exercise[] {
  return [...exercises]
    .filter(
      other =>
        other.id !== exercise.id &&
        hasRequiredEquipment(other, equipment) &&
        hasSamePurpose(exercise, other),
    )
    .map(other => ({other, score: scoreSimilarity(exercise, other)}))
    .sort((first, second) => second.score - first.score)
    .map(({other}) => other);
}

/**
 * Returns `task` with `exercise`. The sets and the amount stay if the exercise is measured in the
 * same way. The weight never stays, since it belongs to the replaced exercise.
 */
export function replaceExercise<T extends TaskTemplate>(task: T, exercise: Exercise): T {
  const {sets, reps, seconds, distanceMeters} =
    getMetric(task) === exercise.metric ? task : getDefaultTarget(exercise);
  return {
    ...task,
    exerciseId: exercise.id,
    sets,
    reps,
    seconds,
    distanceMeters,
    weightKg: undefined,
  };
}

/** Returns how `target` is measured, which may differ from the default of its exercise. */
export function getMetric({reps, seconds, distanceMeters}: Omit<Target, 'sets'>): Metric {
  if (reps === undefined && distanceMeters !== undefined) {
    return 'distance';
  }
  return reps === undefined && seconds !== undefined ? 'time' : 'reps';
}

function hasSamePattern(exercise: Exercise, other: Exercise): boolean {
  return exercise.movementPattern !== 'other' && other.movementPattern === exercise.movementPattern;
}

function hasSamePurpose(exercise: Exercise, other: Exercise): boolean {
  const sharesMuscle = other.muscles.some(muscle => muscle === exercise.muscles[0]);
  return hasSamePattern(exercise, other) || (other.category === exercise.category && sharesMuscle);
}

function scoreSimilarity(exercise: Exercise, other: Exercise): number {
  return (
    Number(hasSamePattern(exercise, other)) * SAME_PATTERN_SCORE +
    Number(other.muscles[0] === exercise.muscles[0]) * SAME_MAIN_MUSCLE_SCORE +
    other.muscles.filter(muscle => exercise.muscles.includes(muscle)).length +
    Number(other.needsWeight === exercise.needsWeight) +
    Number(other.metric === exercise.metric)
  );
}
