import {
  createExercise,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../test/support/records';
import {createWorkoutDraft, getWorkoutChanges} from './workoutRecords';

const workout = createWorkout();
const data = {workouts: [workout], workoutTasks: [createWorkoutTask({id: 'first'})]};
const exercises = new Map([['stretch', createExercise({id: 'stretch', category: 'mobility'})]]);
const draft = createWorkoutDraft(data, workout);

function saveDraft(overrides) {
  return getWorkoutChanges({...draft, ...overrides}, {data, exercises, today: TEST_DATE});
}

test('keeps the progress of a task whose numbers did not change', () => {
  const {workoutTasks} = saveDraft({tasks: [{...draft.tasks[0], restSeconds: 30}]});

  expect(workoutTasks).toMatchObject([{id: 'first', prescribedDate: '2020-01-01'}]);
});

test('restarts the progress of a task whose numbers changed', () => {
  const {workoutTasks} = saveDraft({tasks: [{...draft.tasks[0], reps: 12}]});

  expect(workoutTasks).toMatchObject([{id: 'first', prescribedDate: TEST_DATE}]);
});

test('writes a tombstone for a removed task', () => {
  expect(saveDraft({tasks: []}).workoutTasks).toMatchObject([{id: 'first', deleted: true}]);
});

test('gives the tasks of a copy their own ids', () => {
  expect(saveDraft({id: 'copy'}).workoutTasks[0].id).not.toBe('first');
});

test('keeps the target of a stretch by default', () => {
  const {workoutTasks} = saveDraft({tasks: [{exerciseId: 'stretch', sets: 1, seconds: 30}]});

  expect(workoutTasks[0].autoAdjust).toBe(false);
});

test('restarts the schedule today', () => {
  const {workouts} = saveDraft({schedule: {weekdays: [1], dates: ['2027-01-01', '2027-01-09']}});

  expect(workouts[0].schedule).toEqual({
    weekdays: [1],
    dates: ['2027-01-09'],
    startDate: TEST_DATE,
  });
});
