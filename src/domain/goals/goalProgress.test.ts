import {
  createDoneTask,
  createExercise,
  createTask,
  createTrainingData,
  TEST_DATE,
} from '../../../test/support/records';
import type {DailyTask} from '../../models/dailyTask';
import {createExerciseMap} from '../../models/exercise';
import type {Goal} from '../../models/goal';
import {createPlanContext} from '../dayPlan';
import {getGoalProgress} from './goalProgress';

const EXERCISES = [
  createExercise(),
  createExercise({id: 'squat', needsWeight: true}),
  createExercise({id: 'jog', category: 'cardio', metric: 'time'}),
  createExercise({id: 'stretch', category: 'mobility', metric: 'time'}),
];

function getProgress(
  fields: Partial<Goal>,
  tasks: DailyTask[] = [],
  weights: {date: string; value: number}[] = [],
) {
  const goal: Goal = {
    id: 'goal',
    updatedAt: 1,
    deleted: false,
    type: 'strength',
    startDate: '2027-01-01',
    active: true,
    ...fields,
  };
  const exerciseMap = createExerciseMap(EXERCISES);
  return getGoalProgress(
    goal,
    createPlanContext(createTrainingData({tasks}), exerciseMap, TEST_DATE),
    weights,
  );
}

test('has no progress without a target', () => {
  expect(getProgress({type: 'cardio'})).toBeUndefined();
});

test('measures a lift by its best estimated one-rep max, however old', () => {
  const task = createDoneTask({
    date: '2025-01-01',
    exerciseId: 'squat',
    target: {sets: 1, reps: 15, weightKg: 50},
  });

  expect(getProgress({exerciseId: 'squat', targetValue: 100}, [task])).toMatchObject({
    currentValue: 75,
    fraction: 0.75,
  });
});

test('caps the fraction at 1', () => {
  expect(getProgress({exerciseId: 'push_up', targetValue: 5}, [createDoneTask()])?.fraction).toBe(
    1,
  );
});

test('counts the done sets of the last seven days', () => {
  const tasks = [
    createDoneTask({date: '2026-12-31'}),
    createDoneTask({date: '2027-01-01'}),
    createTask(),
    createDoneTask({deleted: true}),
  ];

  expect(getProgress({type: 'muscle', targetValue: 12}, tasks)?.currentValue).toBe(3);
});

test('adds up cardio minutes', () => {
  const task = createDoneTask({exerciseId: 'jog', target: {sets: 2, seconds: 600}});

  expect(getProgress({type: 'cardio', targetValue: 80}, [task])?.currentValue).toBe(20);
});

test('counts a day with two stretches once', () => {
  const tasks = [createDoneTask({exerciseId: 'stretch'}), createDoneTask({exerciseId: 'stretch'})];

  expect(getProgress({type: 'mobility', targetValue: 4}, tasks)?.currentValue).toBe(1);
});

describe('a weight goal of 80 kg', () => {
  const goal = {type: 'weight_loss', targetValue: 80} as const;

  test('starts from the last weight before the goal', () => {
    const weights = [
      {date: '2026-06-01', value: 100},
      {date: '2026-12-30', value: 90},
      {date: TEST_DATE, value: 85},
    ];

    expect(getProgress(goal, [], weights)?.fraction).toBe(0.5);
  });

  test('is at 0 after a gain', () => {
    expect(
      getProgress(
        goal,
        [],
        [
          {date: '2027-01-01', value: 80},
          {date: TEST_DATE, value: 82},
        ],
      )?.fraction,
    ).toBe(0);
  });

  test('has no current value without a weight', () => {
    expect(getProgress(goal)).toMatchObject({currentValue: undefined, fraction: 0});
  });
});
