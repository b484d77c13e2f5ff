import {
  EXPERIENCE_LEVELS,
  type Exercise,
  type Experience,
  type MovementPattern,
} from '../../models/exercise';
import {hasRequiredEquipment} from '../substitutes';
import {createRandomFractions} from '../seededRandom';

/** The catalog's standard lifts, which come before their variations. Unknown ids are ignored. */
// prettier-ignore
const STANDARD_EXERCISE_IDS = [
  'back_squat', 'goblet_squat', 'kettlebell_goblet_squat', 'leg_press', 'bodyweight_squat',
  'deadlift', 'romanian_deadlift', 'dumbbell_romanian_deadlift', 'kettlebell_deadlift',
  'bench_press', 'dumbbell_bench_press', 'incline_dumbbell_press',  'push_up',
  'overhead_press', 'dumbbell_shoulder_press', 'seated_dumbbell_press', 'kettlebell_press',
  'barbell_row', 'dumbbell_row', 'bent_over_dumbbell_row', 'seated_cable_row', 'inverted_row',
  'pull_up', 'chin_up', 'lat_pulldown', 'plank',
];
const HEAVIEST_LIFT_IDS = ['back_squat', 'deadlift'];
/** Easier or low-load versions, for beginners and as a fallback. */
const REGRESSION_IDS = [
  'knee_push_up',
  'incline_push_up',
  'wall_sit',
  'brisk_walk',
  'prone_pulldown',
];

/** What to train when no exercise of a pattern is available. */
const FALLBACK_PATTERNS: Partial<Record<MovementPattern, MovementPattern[]>> = {
  horizontal_pull: ['vertical_pull', 'rear_shoulder'],
  vertical_pull: ['horizontal_pull', 'back_extension'],
  vertical_push: ['horizontal_push'],
  hinge: ['hip_extension'],
  knee_flexion: ['hip_extension'],
};

export type SelectExercise = (
  pattern: MovementPattern,
  options: {excluded: readonly Exercise[]; prefersBarbell?: boolean},
) => Exercise | undefined;

export function isWithinExperience(exercise: Exercise, experience: Experience): boolean {
  return EXPERIENCE_LEVELS.indexOf(exercise.difficulty) <= EXPERIENCE_LEVELS.indexOf(experience);
}

/** Returns `exercises` with the standard lifts first and the easier versions last. */
export function sortStandardFirst(exercises: readonly Exercise[]): Exercise[] {
  const getRank = ({id}: Exercise): number =>
    Number(REGRESSION_IDS.includes(id)) - Number(STANDARD_EXERCISE_IDS.includes(id));
  return [...exercises].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the exercises that a program may contain. */
export function listProgramCandidates(
  exercises: readonly Exercise[],
  equipment: Exercise['equipment'],
  experience: Experience,
): Exercise[] {
  return exercises.filter(
    exercise =>
      hasRequiredEquipment(exercise, equipment) && isWithinExperience(exercise, experience),
  );
}

/** Returns a selector that varies with `seed` and avoids its own earlier selections. */
export function createExerciseSelector(
  candidates: readonly Exercise[],
  experience: Experience,
  seed: number,
): SelectExercise {
  const getRandomFraction = createRandomFractions(seed);
  const selectedIds = new Set<string>();

  function scoreExercise(exercise: Exercise, prefersBarbell: boolean): number {
    const isStandard = STANDARD_EXERCISE_IDS.includes(exercise.id);
    const isRegression = REGRESSION_IDS.includes(exercise.id);
    return (
      Number(exercise.equipment.length > 0) * 2 +
      Number(exercise.needsWeight) * 0.5 +
      Number(isStandard) * 1.25 +
      Number(prefersBarbell && isStandard && exercise.equipment.includes('barbell')) * 2 +
      Number(prefersBarbell && HEAVIEST_LIFT_IDS.includes(exercise.id)) +
      Number(isRegression) * (experience === 'beginner' ? 1 : -3) -
      Number(selectedIds.has(exercise.id)) * 1.5 +
      getRandomFraction()
    );
  }

  return (pattern, {excluded, prefersBarbell = false}) => {
    for (const option of [pattern, ...(FALLBACK_PATTERNS[pattern] ?? [])]) {
      const [best] = candidates
        .filter(exercise => exercise.movementPattern === option && !excluded.includes(exercise))
        // Only a time can be fitted to the session length.
        .filter(exercise => exercise.metric !== 'distance')
        .map(exercise => ({exercise, score: scoreExercise(exercise, prefersBarbell)}))
        .sort((first, second) => second.score - first.score);
      if (best) {
        selectedIds.add(best.exercise.id);
        return best.exercise;
      }
    }
    return undefined;
  };
}
