import {
  createDoneTask,
  createExercise,
  createTask,
  createTrainingData,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../test/support/records';
import {createPlanContext, getDayPlan, getPlanEntries} from './dayPlan';
import {reopenTask} from './taskUpdates';
import {findUntouchedTasks} from './untouchedTasks';

const exercises = new Map([
  ['push_up', createExercise()],
  ['dip', createExercise({id: 'dip', name: 'Dip', defaultReps: 6})],
]);
const schedule = {weekdays: [2, 4], dates: [], startDate: '2027-01-04'};
const scheduledWorkout = {
  workouts: [createWorkout({schedule})],
  workoutTasks: [createWorkoutTask({id: 'first'})],
};
const easyTasks = ['2027-01-04', '2027-01-06'].map(date => createDoneTask({date, effort: 2}));

function createContext(data) {
  return createPlanContext(createTrainingData(data), exercises, TEST_DATE);
}

function getEntries(data, date = TEST_DATE) {
  return getPlanEntries(getDayPlan(date, createContext(data)));
}

test('derives the tasks of a workout on its weekdays only', () => {
  const counts = ['2026-12-31', '2027-01-06', '2027-01-07'].map(
    date => getEntries(scheduledWorkout, date).length,
  );

  expect(counts).toEqual([0, 0, 1]);
});

test('derives the same id every time', () => {
  expect(getEntries(scheduledWorkout)[0].task.id).toBe(getEntries(scheduledWorkout)[0].task.id);
});

test('does not derive a task again after it was removed', () => {
  const [{task}] = getEntries(scheduledWorkout);

  expect(getEntries({...scheduledWorkout, tasks: [{...task, deleted: true}]})).toEqual([]);
});

test('shares progress between a workout and a manually added task with the same numbers', () => {
  expect(getEntries({...scheduledWorkout, tasks: easyTasks})[0].task.target.reps).toBe(11);
});

test('reads progress from weeks that are only in the summary', () => {
  const oldTasks = ['2025-01-04', '2025-01-06'].map(date => createDoneTask({date, effort: 2}));

  expect(getEntries({tasks: [...oldTasks, createTask()]})[0].task.target.reps).toBe(11);
});

test('gives a past day the target that applied on that day', () => {
  expect(
    getEntries({...scheduledWorkout, tasks: easyTasks}, '2027-01-05')[0].task.target.reps,
  ).toBe(10);
});

test.each([
  ['edited', {isTargetEdited: true}],
  ['started', {setLogs: [{kind: 'working', reps: 10}]}],
])('keeps the target of an %s task', (_, overrides) => {
  expect(getEntries({tasks: [...easyTasks, createTask(overrides)]})[0].task.target.reps).toBe(10);
});

test('keeps the sets and reps of the workout after a swap for one day', () => {
  const [{task}] = getEntries(scheduledWorkout);

  const [entry] = getEntries({...scheduledWorkout, tasks: [{...task, exerciseId: 'dip'}]});

  expect(entry.task.target).toEqual({sets: 3, reps: 10});
});

test('keeps a logged task and its workout name after the workout is deleted', () => {
  const task = createDoneTask({
    workoutId: 'workout',
    workoutTaskId: 'first',
    workoutName: 'Full body',
  });

  const {groups} = getDayPlan(TEST_DATE, createContext({tasks: [task]}));

  expect(groups).toMatchObject([{name: 'Full body', entries: [{task, workoutTaskId: null}]}]);
});

test('hides a stored task that was never started after its workout is deleted', () => {
  const [{task}] = getEntries(scheduledWorkout);

  expect(getEntries({tasks: [task]})).toEqual([]);
});

test('keeps an untouched task of a past day after its workout is deleted', () => {
  const [{task}] = getEntries(scheduledWorkout, '2027-01-05');

  expect(getEntries({tasks: [task]}, '2027-01-05')).toHaveLength(1);
});

test('lists workouts before the manually added tasks', () => {
  const {groups} = getDayPlan(
    TEST_DATE,
    createContext({...scheduledWorkout, tasks: [createTask()]}),
  );

  expect(groups.map(({name}) => name)).toEqual(['Full body', undefined]);
});

test('finds the untouched tasks of past days but not of today', () => {
  const tasks = findUntouchedTasks('2026-12-01', createContext(scheduledWorkout));

  expect(tasks.map(({date}) => date)).toEqual(['2027-01-05']);
});

test('keeps the target of an imported task that was reopened', () => {
  const task = createTask({target: {sets: 5, reps: 20}, progressionKey: undefined});

  expect(getEntries({tasks: [task]})[0].task).toEqual(task);
});

test('keeps the target of a reopened task that precedes an edit of its workout', () => {
  const doneTask = createDoneTask({date: '2027-01-05', workoutTaskId: 'first'});
  const workoutTasks = [createWorkoutTask({id: 'first', reps: 20, prescribedDate: TEST_DATE})];

  const [entry] = getEntries({workoutTasks, tasks: [reopenTask(doneTask, [])]}, doneTask.date);

  expect(entry.task.target).toEqual(doneTask.target);
});
