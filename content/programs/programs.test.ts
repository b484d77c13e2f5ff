import {estimateMinutes} from '../../src/domain/duration';
import {addTasksToSummary, createEmptySummary} from '../../src/domain/historySummary';
import {pickTarget} from '../../src/domain/prescription';
import {resolveTarget} from '../../src/domain/resolveTarget';
import {getMetric} from '../../src/domain/substitutes';
import {createExerciseMap} from '../../src/models/exercise';
import {PROGRAM_CATEGORIES} from '../../src/models/program';
import {createDoneTask} from '../../test/support/records';
import {exercises} from '../exercises';
import {programs} from '.';

const exerciseMap = createExerciseMap(exercises);
const LONG_PROGRAM_WEEKS = 8;

function getWeeklyMinutes({sessions}) {
  return estimateMinutes(
    sessions.flatMap(({tasks}) => tasks),
    exerciseMap,
  );
}

function listTasks({blocks}) {
  return blocks.flatMap(({sessions}) => sessions).flatMap(({tasks}) => tasks);
}

test('has at least 12 programs with distinct ids', () => {
  expect(programs.length).toBeGreaterThanOrEqual(12);
  expect(new Set(programs.map(({id}) => id)).size).toBe(programs.length);
});

test.each(PROGRAM_CATEGORIES)('has two or more %s programs, one of them free', category => {
  const categoryPrograms = programs.filter(program => program.category === category);

  expect(categoryPrograms.length).toBeGreaterThanOrEqual(2);
  expect(categoryPrograms.map(({isPro}) => isPro)).toContain(false);
});

describe.each(programs)('$id', program => {
  test('prescribes only known exercises, each in its own metric', () => {
    const invalidTasks = listTasks(program).filter(
      task => exerciseMap.get(task.exerciseId)?.metric !== getMetric(task),
    );

    expect(invalidTasks).toEqual([]);
  });

  test('shows one of its own exercises on the cover', () => {
    expect(listTasks(program).map(task => task.exerciseId)).toContain(program.coverExerciseId);
  });

  test('has the advertised number of sessions in every week', () => {
    const sessionCounts = program.blocks.map(({sessions}) => sessions.length);

    expect(new Set(sessionCounts)).toEqual(new Set([program.sessionsPerWeek]));
  });

  test('builds to a week that is at least 15% longer than the first', () => {
    const weeklyMinutes = program.blocks.map(getWeeklyMinutes);

    expect(Math.max(...weeklyMinutes)).toBeGreaterThanOrEqual(weeklyMinutes[0] * 1.15);
  });
});

test.each(programs.filter(({weeks}) => weeks >= LONG_PROGRAM_WEEKS))(
  '$id has a lighter week that is at least 15% shorter than the week before',
  ({blocks}) => {
    const index = blocks.findIndex(({name}) => name === 'Lighter week');

    expect(getWeeklyMinutes(blocks[index])).toBeLessThanOrEqual(
      getWeeklyMinutes(blocks[index - 1]) * 0.85,
    );
  },
);

test('starts the second block of Strength Base above the last weight of the first', () => {
  const {blocks} = programs.find(({id}) => id === 'strength_base');
  const [firstSquat, secondSquat] = blocks.map(({sessions}) =>
    sessions[0].tasks.find(task => task.exerciseId === 'back_squat'),
  );
  const lastTask = createDoneTask({
    exerciseId: 'back_squat',
    target: {...pickTarget(firstSquat), weightKg: 45},
  });
  const summary = addTasksToSummary(createEmptySummary(), [lastTask]);

  const {target} = resolveTarget(
    {
      exerciseId: 'back_squat',
      target: pickTarget(secondSquat),
      loadFactor: secondSquat.loadFactor,
      autoAdjust: true,
    },
    {summary, exercise: exerciseMap.get('back_squat'), unitSystem: 'metric'},
  );

  expect(target).toEqual({sets: 3, reps: 5, weightKg: 47.5});
});
