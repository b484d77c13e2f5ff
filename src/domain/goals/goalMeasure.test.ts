import {createExercise} from '../../../test/support/records';
import {getGoalMeasure, parseGoalValue} from './goalMeasure';

test.each([
  ['a weighted lift', {needsWeight: true}, 'oneRepMax'],
  ['a bodyweight exercise', {}, 'reps'],
  ['an assisted exercise', {needsWeight: true, isAssisted: true}, 'reps'],
  ['a timed exercise', {metric: 'time'}, 'seconds'],
] as const)(
  'chooses the measure of a strength goal for %s',
  (_description, overrides, expectedMeasure) => {
    expect(getGoalMeasure('strength', createExercise(overrides))).toBe(expectedMeasure);
  },
);

test('accepts a decimal comma', () => {
  expect(parseGoalValue('oneRepMax', '62,5', 'metric')).toBe(62.5);
});

test('converts pounds to kilograms', () => {
  expect(parseGoalValue('oneRepMax', '225', 'imperial')).toBeCloseTo(102.058, 3);
});

test('converts kilometres to metres', () => {
  expect(parseGoalValue('distance', '5', 'metric')).toBe(5000);
});

test.each([
  ['oneRepMax', 'abc'],
  ['oneRepMax', '0'],
  ['reps', '5000'],
  ['reps', '10.5'],
  ['weeklyDays', '8'],
] as const)('rejects %s target "%s"', (measure, text) => {
  expect(parseGoalValue(measure, text, 'metric')).toBeNull();
});
