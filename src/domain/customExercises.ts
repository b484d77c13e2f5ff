import type {RecordChanges} from '../models/collections';
import type {RecordInput} from '../models/common';
import type {CustomExercise, Exercise} from '../models/exercise';
import {getNameKey} from './exerciseNames';
import type {TrainingData} from './trainingData';

/** Returns `custom` in the catalog's shape, so that callers need not tell the two apart. */
export function convertCustomExercise(custom: RecordInput<CustomExercise>): Exercise {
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

/** The fields that the user sets. */
export type CustomExerciseDraft = Pick<
  CustomExercise,
  'name' | 'category' | 'metric' | 'needsWeight' | 'muscles' | 'equipment' | 'instructions'
>;

const DEFAULT_SET_COUNT = 3;
const DEFAULT_CARDIO_SECONDS = 600;

export function createCustomExerciseDraft(name = ''): CustomExerciseDraft {
  return {
    name,
    category: 'strength',
    metric: 'reps',
    needsWeight: false,
    muscles: [],
    equipment: [],
    instructions: '',
  };
}

/** Returns the record for `draft`. `getDefaultTarget` supplies the amounts that it leaves out. */
export function createCustomExercise(
  id: string,
  draft: CustomExerciseDraft,
): RecordInput<CustomExercise> {
  const isTimedCardio = draft.category === 'cardio' && draft.metric === 'time';
  const isContinuous = isTimedCardio || draft.metric === 'distance';
  return {
    ...draft,
    id,
    movementPattern: 'other',
    defaultSets: isContinuous ? 1 : DEFAULT_SET_COUNT,
    ...(isTimedCardio && {defaultSeconds: DEFAULT_CARDIO_SECONDS}),
  };
}

/** Returns true if an exercise other than `exerciseId` has `name`, in any spelling. */
export function isExerciseNameTaken(
  name: string,
  exercises: readonly Exercise[],
  exerciseId?: string,
): boolean {
  const nameKey = getNameKey(name);
  return exercises.some(other => other.id !== exerciseId && getNameKey(other.name) === nameKey);
}

/** Returns tombstones for the exercise and its workout tasks. Daily tasks keep their own name. */
export function getCustomExerciseDeletion(
  exerciseId: string,
  {customExercises, workoutTasks}: Pick<TrainingData, 'customExercises' | 'workoutTasks'>,
): RecordChanges {
  return {
    customExercises: customExercises
      .filter(exercise => exercise.id === exerciseId)
      .map(exercise => ({...exercise, deleted: true})),
    workoutTasks: workoutTasks
      .filter(task => task.exerciseId === exerciseId)
      .map(task => ({...task, deleted: true})),
  };
}
