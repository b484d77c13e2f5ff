import {createDoneTask, createExercise, createTask, TEST_DATE} from '../../../test/support/records';
import {getWeeklyMuscleSets} from './muscleSets';

const exercises = new Map([
  ['push_up', createExercise({muscles: ['chest', 'triceps']})],
  ['dip', createExercise({muscles: ['triceps']})],
  ['cobra_stretch', createExercise({category: 'mobility', muscles: ['abs']})],
]);

test('adds the sets of each primary muscle, highest first', () => {
  const tasks = [createDoneTask(), createDoneTask({exerciseId: 'dip'})];

  expect(getWeeklyMuscleSets(tasks, exercises, TEST_DATE)).toEqual([
    {muscle: 'triceps', setsPerWeek: 6},
    {muscle: 'chest', setsPerWeek: 3},
  ]);
});

test('averages over the weeks since the first set', () => {
  const tasks = [createDoneTask({exerciseId: 'dip', date: '2026-12-25'})];

  expect(getWeeklyMuscleSets(tasks, exercises, TEST_DATE)).toEqual([
    {muscle: 'triceps', setsPerWeek: 1.5},
  ]);
});

test('ignores stretches, unknown exercises and tasks that are not done', () => {
  const tasks = [
    createDoneTask({exerciseId: 'cobra_stretch'}),
    createDoneTask({exerciseId: 'removed'}),
    createTask(),
  ];

  expect(getWeeklyMuscleSets(tasks, exercises, TEST_DATE)).toEqual([]);
});
