import {getBmiCategory, getBmiPoints, getCurrentBmi} from './bmi';

const createManualSample = (kind, value, date) => ({source: 'manual', kind, value, date});
const createImportedSample = (kind, value, date) => ({
  source: 'healthStore',
  kind,
  value,
  date,
  measuredAt: Date.parse(date),
});
const height = createManualSample('height', 1.8, '2020-01-01');

test('computes 24.7 from 80 kg and 1.8 m', () => {
  expect(getCurrentBmi([height, createManualSample('weight', 80, '2027-01-07')]).toFixed(1)).toBe(
    '24.7',
  );
});

test('has no value for a weight without a height', () => {
  expect(getCurrentBmi([createManualSample('weight', 80, '2027-01-07')])).toBeUndefined();
});

test('prefers a BMI sample to a weight measured at the same time', () => {
  const samples = [
    height,
    createImportedSample('weight', 80, '2027-01-07'),
    createImportedSample('bmi', 25.1, '2027-01-07'),
  ];

  expect(getCurrentBmi(samples)).toBe(25.1);
  expect(getBmiPoints(samples)).toEqual([{date: '2027-01-07', value: 25.1}]);
});

test('prefers a newer weight to a BMI sample', () => {
  const samples = [
    height,
    createImportedSample('bmi', 30, '2027-01-06'),
    createImportedSample('weight', 81, '2027-01-07'),
  ];

  expect(getCurrentBmi(samples)).toBeCloseTo(25);
});

test('charts each weight with the height known on its date, or the first height', () => {
  const samples = [
    createManualSample('weight', 64, '2026-01-01'),
    createManualSample('height', 1.6, '2026-02-01'),
    createManualSample('height', 2, '2026-06-01'),
    createManualSample('weight', 64, '2026-07-01'),
  ];

  expect(getBmiPoints(samples).map(({value}) => Math.round(value))).toEqual([25, 16]);
});

test.each([
  [18.4, 'underweight'],
  [24.9, 'healthy'],
  [24.96, 'overweight'],
  [30, 'obese'],
])('classifies an adult BMI of %d as %s', (bmi, expectedCategory) => {
  expect(getBmiCategory(bmi, 18)).toBe(expectedCategory);
});

test('gives no category under 18', () => {
  expect(getBmiCategory(24.7, 17)).toBeUndefined();
});
