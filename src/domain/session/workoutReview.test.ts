import {
  createDoneTask,
  createExercise,
  createTrainingData,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../../test/support/records';
import {addDays} from '../dates';
import {createPlanContext, getDayPlan} from '../dayPlan';
import {getProgressionKey} from '../prescription';
import {getWorkoutReview} from './workoutReview';

const TOMORROW = addDays(TEST_DATE, 1);
const target = {sets: 3, reps: 5, weightKg: 60};
const exercises = new Map(
  ['squat', 'front_squat'].map(id => [id, createExercise({id, needsWeight: true})]),
);

/** `sessions` are oldest first, on consecutive days that end today. */
function createContext(sessions, workoutTask = {}) {
  const tasks = sessions.map((session, index) =>
    createDoneTask({
      exerciseId: 'squat',
      target,
      progressionKey: getProgressionKey({exerciseId: 'squat', target}),
      workoutId: 'workout',
      workoutTaskId: 'first',
      date: addDays(TEST_DATE, index + 1 - sessions.length),
      ...session,
    }),
  );
  const workoutTasks = [
    createWorkoutTask({id: 'first', exerciseId: 'squat', ...target, ...workoutTask}),
  ];
  const workouts = [
    createWorkout({schedule: {weekdays: [], dates: [TOMORROW], startDate: TEST_DATE}}),
  ];
  return createPlanContext(
    createTrainingData({tasks, workouts, workoutTasks}),
    exercises,
    TEST_DATE,
  );
}

function reviewSessions(sessions) {
  const context = createContext(sessions);
  return getWorkoutReview(getDayPlan(TEST_DATE, context).groups[0], context);
}

test('gives the next target and the reason for it', () => {
  expect(reviewSessions([{effort: 2}, {effort: 3}]).tasks).toMatchObject([
    {nextTarget: {weightKg: 62.5}, change: {reason: 'easy_twice'}},
  ]);
});

test.each([
  [{}, 'unrated'],
  [{effort: 3}, 'one_more_easy'],
  [{effort: 4}, 'hard'],
  [{effort: 3, setLogs: []}, 'missed'],
])('says why the target stays after %j', (session, holdReason) => {
  expect(reviewSessions([session]).tasks).toMatchObject([{holdReason, change: undefined}]);
});

test.each([
  ['stalled', Array(4).fill({effort: 4}), {weightKg: 52.5}],
  ['sustained_max_effort', Array(3).fill({effort: 5}), {sets: 2, weightKg: 57.5}],
  ['often_skipped', Array(3).fill({status: 'skipped'}), {exerciseId: 'front_squat'}],
])('suggests a change for the pattern %s', (kind, sessions, replacement) => {
  expect(reviewSessions(sessions).suggestions).toMatchObject([{kind, replacement}]);
});

test.each([
  ['unrated sessions at one weight', Array(4).fill({})],
  ['two sessions at effort 5', [{effort: 3}, {effort: 5}, {effort: 5}]],
  [
    'skips that are not consecutive',
    [{status: 'skipped'}, {}, {status: 'skipped'}, {status: 'skipped'}],
  ],
])('suggests nothing after %s', (_, sessions) => {
  expect(reviewSessions(sessions).suggestions).toEqual([]);
});

test.each([
  [
    'a reset to the prescribed weight',
    Array(4).fill({effort: 4, target: {...target, weightKg: 67.5}}),
    {sets: 3, weightKg: 60},
  ],
  ['effort 5', Array(3).fill({effort: 5}), {sets: 2, weightKg: 55}],
])('gives the next session the target that was suggested after %s', (_, sessions, expected) => {
  const [suggestion] = reviewSessions(sessions).suggestions;

  const {groups} = getDayPlan(TOMORROW, createContext(sessions, suggestion.replacement));

  expect(groups[0].entries[0].task.target).toMatchObject(expected);
  expect(suggestion.target).toMatchObject(expected);
});
