import {createDoneTask, createExercise, createTask, TEST_DATE} from '../../../test/support/records';
import {findDefaultExercise, getStrengthSeries, listTrainedExercises} from './strength';

const lift = createExercise({needsWeight: true});
const createTaskWithSets = (...sets) =>
  createDoneTask({setLogs: sets.map(set => ({kind: 'working', ...set}))});
const createSeries = (measure, value) => ({measure, points: [{date: TEST_DATE, value}]});

test('charts the best estimated 1RM of a date across its tasks', () => {
  const tasks = [
    createTaskWithSets({weightKg: 90, reps: 10}),
    createTaskWithSets({weightKg: 100, reps: 3}),
  ];

  expect(getStrengthSeries(tasks, lift)).toEqual(createSeries('oneRepMaxKg', 120));
});

test('ignores warm-up sets', () => {
  const tasks = [createTaskWithSets({reps: 30, kind: 'warmup'}, {reps: 12})];

  expect(getStrengthSeries(tasks, createExercise())).toEqual(createSeries('reps', 12));
});

test('charts reps for a bodyweight exercise that has added weight', () => {
  const tasks = [createTaskWithSets({weightKg: 5, reps: 8})];

  expect(getStrengthSeries(tasks, createExercise())).toEqual(createSeries('reps', 8));
});

test('charts reps for a lift that was logged without weight', () => {
  expect(getStrengthSeries([createTaskWithSets({reps: 8})], lift)).toEqual(createSeries('reps', 8));
});

test('charts the longest hold of a timed exercise', () => {
  const tasks = [createTaskWithSets({seconds: 45}, {seconds: 60})];

  expect(getStrengthSeries(tasks, createExercise({metric: 'time'}))).toEqual(
    createSeries('seconds', 60),
  );
});

test('charts the least assistance of an assisted exercise, and no 1RM', () => {
  const tasks = [
    createTaskWithSets({weightKg: 61, reps: 8}, {weightKg: 55, reps: 8}, {weightKg: 20, reps: 0}),
  ];

  expect(getStrengthSeries(tasks, createExercise({isAssisted: true}))).toEqual(
    createSeries('assistanceKg', 55),
  );
});

test('charts an exercise that no longer exists', () => {
  const tasks = [createTaskWithSets({weightKg: 90, reps: 10})];

  expect(getStrengthSeries(tasks, undefined)).toEqual(createSeries('oneRepMaxKg', 120));
});

test('lists the exercises with a done task, most often trained first', () => {
  const tasks = [
    createDoneTask({exerciseId: 'plank'}),
    createDoneTask({exerciseId: 'dip'}),
    createDoneTask({exerciseId: 'dip'}),
    createTask({exerciseId: 'crunch'}),
  ];

  expect(listTrainedExercises(tasks).map(({exerciseId}) => exerciseId)).toEqual(['dip', 'plank']);
});

test('defaults to a weighted lift over a more frequent warm-up', () => {
  const exercises = new Map([
    ['warm_up_jog', createExercise({category: 'warmup'})],
    ['back_squat', lift],
  ]);
  const tasks = ['warm_up_jog', 'warm_up_jog', 'back_squat'].map(exerciseId =>
    createDoneTask({exerciseId}),
  );

  expect(findDefaultExercise(listTrainedExercises(tasks), exercises, TEST_DATE).exerciseId).toBe(
    'back_squat',
  );
});
