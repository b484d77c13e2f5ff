import {estimateMinutes} from '../../src/domain/duration';
import {getMetric} from '../../src/domain/substitutes';
import {createExerciseMap} from '../../src/models/exercise';
import {GOAL_TYPES} from '../../src/models/goal';
import {exercises} from '../exercises';
import {routines} from '.';

const exerciseMap = createExerciseMap(exercises);

test('has at least 24 routines with distinct ids', () => {
  expect(routines.length).toBeGreaterThanOrEqual(24);
  expect(new Set(routines.map(({id}) => id)).size).toBe(routines.length);
});

test('spans 5 to 60 minutes', () => {
  const minutes = routines.map(({tasks}) => estimateMinutes(tasks, exerciseMap));

  expect([Math.min(...minutes), Math.max(...minutes)]).toEqual([5, 60]);
});

test('has a five-minute rest-day routine of stretches only', () => {
  const {tasks} = routines.find(({id}) => id === 'rest_day_mobility');

  expect(estimateMinutes(tasks, exerciseMap)).toBe(5);
  expect(new Set(tasks.map(task => exerciseMap.get(task.exerciseId).category))).toEqual(
    new Set(['mobility']),
  );
});

test.each(GOAL_TYPES)('has a beginner routine with no equipment for the goal %s', goal => {
  const fittingRoutines = routines.filter(
    ({goals, experience, tasks}) =>
      goals.includes(goal) &&
      experience === 'beginner' &&
      tasks.every(task => exerciseMap.get(task.exerciseId).equipment.length === 0),
  );

  expect(fittingRoutines).not.toEqual([]);
});

test('prescribes only known exercises, each in its own metric', () => {
  const invalidTasks = routines
    .flatMap(({tasks}) => tasks)
    .filter(task => exerciseMap.get(task.exerciseId)?.metric !== getMetric(task));

  expect(invalidTasks).toEqual([]);
});

test('shows one of its own exercises on each cover', () => {
  const invalidRoutines = routines.filter(
    ({tasks, coverExerciseId}) => !tasks.some(task => task.exerciseId === coverExerciseId),
  );

  expect(invalidRoutines).toEqual([]);
});
