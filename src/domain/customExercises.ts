import type {CustomExercise, Exercise} from '../models/exercise';

/** Returns `custom` in the catalog's shape, so that callers need not tell the two apart. */
export function convertCustomExercise(custom: CustomExercise): Exercise {
  return {
    ...custom,
    isCustom: true,
    mediaUrl: '',
    secondaryMuscles: [],
    aliases: [],
    formCues: [],
    commonMistakes: [],
    difficulty: 'beginner',
  };
}

/** Returns the catalog and custom exercises in one list, ordered by name. */
export function mergeExercises(
  catalogExercises: readonly Exercise[],
  customExercises: readonly CustomExercise[],
): Exercise[] {
  // Collation costs a native call per comparison on Hermes, so compare lower-case code units.
  return [...catalogExercises, ...customExercises.map(convertCustomExercise)]
    .map(exercise => ({exercise, sortKey: exercise.name.toLowerCase().normalize('NFD')}))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({exercise}) => exercise);
}
