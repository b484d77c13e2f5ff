import {createSledPush} from '../../test/support/customExercises';
import {createExercise, createWorkoutTask} from '../../test/support/records';
import {
  convertCustomExercise,
  createCustomExercise,
  createCustomExerciseDraft,
  getCustomExerciseDeletion,
  isExerciseNameTaken,
  mergeExercises,
} from './customExercises';
import {getDefaultTarget} from './prescription';

test('orders catalog and custom exercises together, ignoring case', () => {
  const catalogExercises = [createExercise({name: 'Walking'}), createExercise({name: 'Crunch'})];

  const exercises = mergeExercises(catalogExercises, [{...createSledPush(), name: 'sled push'}]);

  expect(exercises.map(({name}) => name)).toEqual(['Crunch', 'sled push', 'Walking']);
});

test.each([
  ['strength', 'reps', {sets: 3, reps: 10}],
  ['core', 'time', {sets: 3, seconds: 30}],
  ['cardio', 'time', {sets: 1, seconds: 600}],
  ['cardio', 'distance', {sets: 1, distanceMeters: 1000}],
])('gives a %s exercise counted in %s a default target', (category, metric, expectedTarget) => {
  const record = createCustomExercise('id', {
    ...createCustomExerciseDraft('Name'),
    category,
    metric,
  });

  expect(getDefaultTarget(convertCustomExercise(record))).toEqual(expectedTarget);
});

test('lets an exercise keep its own name', () => {
  expect(isExerciseNameTaken('Push-up', [createExercise({id: 'own'})], 'own')).toBe(false);
});

test('deletes an exercise together with its workout tasks only', () => {
  const sledTask = createWorkoutTask({exerciseId: 'sled_push'});
  const data = {customExercises: [createSledPush()], workoutTasks: [sledTask, createWorkoutTask()]};

  expect(getCustomExerciseDeletion('sled_push', data)).toEqual({
    customExercises: [{...createSledPush(), deleted: true}],
    workoutTasks: [{...sledTask, deleted: true}],
  });
});
