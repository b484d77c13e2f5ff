import fc from 'fast-check';
import {exercises} from '../../../content/exercises';
import {createExerciseMap, EQUIPMENT, EXPERIENCE_LEVELS} from '../../models/exercise';
import {GOAL_TYPES} from '../../models/goal';
import {programPlanSchema} from '../../models/program';
import {estimateMinutes} from '../duration';
import {createProgramPlan} from './createProgramPlan';

const exerciseMap = createExerciseMap(exercises);
const getExercise = task => exerciseMap.get(task.exerciseId);
const listSessions = plan => plan.blocks.flatMap(block => block.sessions);

function createPlan(overrides = {}) {
  return createProgramPlan({
    goals: ['strength'],
    experience: 'intermediate',
    equipment: EQUIPMENT,
    availableDays: [1, 3, 5],
    sessionMinutes: 60,
    exercises,
    seed: 1,
    ...overrides,
  });
}

describe('for 1,000 seeded profiles', () => {
  const profileArbitrary = fc.record({
    goals: fc.subarray([...GOAL_TYPES], {minLength: 1}),
    experience: fc.constantFrom(...EXPERIENCE_LEVELS),
    equipment: fc.subarray([...EQUIPMENT]),
    availableDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    sessionMinutes: fc.oneof(fc.integer({min: 10, max: 60}), fc.integer({min: 10, max: 180})),
    seed: fc.nat(),
  });
  const cases = fc
    .sample(profileArbitrary, {numRuns: 1000, seed: 20270110})
    .map(profile => ({profile, plan: createPlan(profile)}));

  const findFailingProfile = isValid =>
    cases.find(({profile, plan}) => !isValid(profile, plan))?.profile;

  test('every plan matches the program schema', () => {
    expect(
      findFailingProfile((_, plan) => programPlanSchema.safeParse(plan).success),
    ).toBeUndefined();
  });

  test('no exercise needs equipment that the user lacks', () => {
    const failing = findFailingProfile(({equipment}, plan) =>
      listSessions(plan)
        .flatMap(session => session.tasks)
        .every(task => getExercise(task).equipment.every(item => equipment.includes(item))),
    );
    expect(failing).toBeUndefined();
  });

  test('every week has one session per available day', () => {
    const failing = findFailingProfile(({availableDays}, plan) =>
      plan.blocks.every(block => block.sessions.length === availableDays.length),
    );
    expect(failing).toBeUndefined();
  });

  test('no session is more than 10% over its minutes', () => {
    const failing = findFailingProfile(({sessionMinutes}, plan) =>
      listSessions(plan).every(
        ({tasks}) => estimateMinutes(tasks, exerciseMap) <= sessionMinutes * 1.1,
      ),
    );
    expect(failing).toBeUndefined();
  });

  test('every session has a warm-up followed by training', () => {
    const failing = findFailingProfile((_, plan) =>
      listSessions(plan).every(
        ({tasks}) =>
          getExercise(tasks[0]).category === 'warmup' &&
          tasks.some(task => getExercise(task).category !== 'warmup'),
      ),
    );
    expect(failing).toBeUndefined();
  });

  test('sessions that can fall on adjacent days do not both train the legs with lifts', () => {
    const hasLegLift = ({tasks}) =>
      tasks.some(task => ['squat', 'hinge'].includes(getExercise(task).movementPattern));
    const failing = findFailingProfile(({availableDays}, {blocks: [{sessions}]}) => {
      const hasAdjacentDays = availableDays.some(day => availableDays.includes((day + 1) % 7));
      const hasRepeat = sessions.some(
        (session, index) => hasLegLift(session) && hasLegLift(sessions.at(index - 1)),
      );
      return !(hasAdjacentDays && hasRepeat);
    });
    expect(failing).toBeUndefined();
  });
});

test('covers squatting, hinging, pushing and pulling in a week of strength training', () => {
  const tasks = createPlan().blocks[0].sessions.flatMap(session => session.tasks);

  expect(tasks.map(task => getExercise(task).movementPattern)).toEqual(
    expect.arrayContaining(['squat', 'hinge', 'horizontal_push', 'vertical_pull']),
  );
});

test('moves a main lift to more and heavier sets, then to a lighter week', () => {
  const squats = createPlan().blocks.map(block =>
    block.sessions[0].tasks.find(task => task.exerciseId === 'back_squat'),
  );

  expect(squats).toMatchObject([
    {sets: 3, reps: 7},
    {sets: 4, reps: 5},
    {sets: 2, reps: 5, loadFactor: 0.8},
  ]);
});

test('blends a lifting goal and a cardio goal into alternating days', () => {
  const plan = createPlan({goals: ['strength', 'endurance']});

  expect(plan.blocks[0].sessions.map(({name}) => name)).toEqual([
    'Full body A',
    'Steady cardio',
    'Full body B',
  ]);
});

test('gives a different plan for a different seed', () => {
  expect(createPlan({seed: 2})).not.toEqual(createPlan({seed: 1}));
});

test.each([
  [{availableDays: []}, /availableDays/],
  [{sessionMinutes: 5}, /sessionMinutes/],
  [{experience: 'expert'}, /experience/],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => createPlan(overrides)).toThrow(expectedMessage);
});
