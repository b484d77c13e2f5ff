import {createDoneTask, createExercise} from '../../test/support/records';
import {addTasksToSummary, createEmptySummary} from './historySummary';
import {getProgressionKey} from './prescription';
import {isWeightMissing, isWeightSuspicious, resolveTarget} from './resolveTarget';
import {convertFromKg, convertToKg} from './units';

const squat = createExercise({id: 'squat', needsWeight: true, equipment: ['barbell']});
const HEAVY_TARGET = {sets: 5, reps: 5, weightKg: 100};

function createSquatTask(target, overrides = {}) {
  return createDoneTask({exerciseId: 'squat', target, ...overrides});
}

function resolveSquat(prescription, tasks, context = {}) {
  return resolveTarget(
    {exerciseId: 'squat', autoAdjust: true, ...prescription},
    {
      summary: addTasksToSummary(createEmptySummary(), tasks),
      exercise: squat,
      unitSystem: 'metric',
      ...context,
    },
  );
}

const easyHeavyTasks = ['2027-01-04', '2027-01-06'].map(date =>
  createSquatTask(HEAVY_TARGET, {date, effort: 2}),
);

describe('starting weight', () => {
  const tasks = [createSquatTask({sets: 1, reps: 8, weightKg: 100})];

  test('starts 3 × 12 at 80 kg after 100 kg × 8', () => {
    expect(resolveSquat({target: {sets: 3, reps: 12}}, tasks).target.weightKg).toBe(80);
  });

  test('starts a lighter week of 2 × 5 at 77.5 kg', () => {
    expect(resolveSquat({target: {sets: 2, reps: 5}, loadFactor: 0.8}, tasks).target.weightKg).toBe(
      77.5,
    );
  });

  test('is not lowered by a lighter week', () => {
    const target = {sets: 2, reps: 5};
    const progressionKey = getProgressionKey({exerciseId: 'squat', target, loadFactor: 0.8});
    const lighterTask = createSquatTask(
      {...target, weightKg: 77.5},
      {progressionKey, date: '2027-01-08'},
    );

    expect(
      resolveSquat({target: {sets: 3, reps: 12}}, [...tasks, lighterTask]).target.weightKg,
    ).toBe(80);
  });

  test('rounds a computed 126 lb down to 125 lb', () => {
    const lastTask = createSquatTask({sets: 1, reps: 10, weightKg: convertToKg(140, 'imperial')});

    const {target} = resolveSquat({target: {sets: 3, reps: 10}}, [lastTask], {
      unitSystem: 'imperial',
    });

    expect(convertFromKg(target.weightKg, 'imperial')).toBeCloseTo(125, 9);
  });

  test('is missing when the lift has no history', () => {
    expect(isWeightMissing(resolveSquat({target: {sets: 3, reps: 5}}, []).target, squat)).toBe(
      true,
    );
  });

  test('is never computed for a bodyweight exercise', () => {
    const {target} = resolveSquat({target: {sets: 3, reps: 12}}, tasks, {
      exercise: {...squat, needsWeight: false},
    });

    expect(target).toEqual({sets: 3, reps: 12});
  });

  test('is the last assistance for an assisted exercise', () => {
    const {target} = resolveSquat({target: {sets: 3, reps: 12}}, tasks, {
      exercise: {...squat, isAssisted: true},
    });

    expect(target.weightKg).toBe(100);
  });
});

test('keeps separate targets for different rep schemes', () => {
  const lightTarget = {sets: 3, reps: 12, weightKg: 60};

  const targets = [HEAVY_TARGET, lightTarget].map(
    target => resolveSquat({target}, easyHeavyTasks).target,
  );

  expect(targets.map(({weightKg}) => weightKg)).toEqual([102.5, 60]);
});

test('starts one step lower after effort 5 in another rep scheme', () => {
  const tasks = [createSquatTask(HEAVY_TARGET, {effort: 5})];

  expect(resolveSquat({target: {sets: 3, reps: 12, weightKg: 60}}, tasks).target.weightKg).toBe(
    57.5,
  );
});

test('ignores sessions before the prescribed date', () => {
  expect(
    resolveSquat({target: HEAVY_TARGET, prescribedDate: '2027-01-07'}, easyHeavyTasks).target,
  ).toEqual(HEAVY_TARGET);
});

test('ignores sessions of an earlier program block', () => {
  const tasks = easyHeavyTasks.map((task, sessionIndex) => ({...task, sessionIndex}));

  expect(resolveSquat({target: HEAVY_TARGET, blockStartIndex: 2}, tasks).target).toEqual(
    HEAVY_TARGET,
  );
});

test('keeps the prescribed target when autoAdjust is off', () => {
  expect(resolveSquat({target: HEAVY_TARGET, autoAdjust: false}, easyHeavyTasks).target).toEqual(
    HEAVY_TARGET,
  );
});

test('ignores skipped and deleted tasks', () => {
  const tasks = [
    {...easyHeavyTasks[0], status: 'skipped'},
    {...easyHeavyTasks[0], deleted: true},
    easyHeavyTasks[1],
  ];

  expect(resolveSquat({target: HEAVY_TARGET}, tasks).target).toEqual(HEAVY_TARGET);
});

test.each([
  [200, false],
  [201, true],
])('treats %d kg against a 100 kg target as suspicious: %s', (weightKg, isExpected) => {
  expect(isWeightSuspicious(weightKg, HEAVY_TARGET)).toBe(isExpected);
});
