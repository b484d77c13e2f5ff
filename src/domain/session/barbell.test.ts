import {convertToKg} from '../units';
import {getPlateLoad, getWarmupSets} from './barbell';

test.each([
  [62.5, {unit: 'metric'}, [20, 1.25]],
  [20, {unit: 'metric'}, []],
  [55, {unit: 'metric', barWeightKg: 15}, [20]],
  [convertToKg(225, 'imperial'), {unit: 'imperial'}, [45, 45]],
])('loads %d kg with %j as %j per side', (weightKg, settings, plates) => {
  expect(getPlateLoad(weightKg, settings)).toEqual({plates, isExact: true});
});

test('reports a weight that standard plates cannot make', () => {
  expect(getPlateLoad(61, {unit: 'metric'})).toEqual({plates: [20], isExact: false});
});

test('has no plates for less than the bar', () => {
  expect(getPlateLoad(15, {unit: 'metric'})).toBeUndefined();
});

test.each([
  [100, [20, 55, 80]],
  [30, [20, 22.5]],
  [20, []],
])('warms up for %d kg with %j', (weightKg, expectedWeights) => {
  expect(getWarmupSets(weightKg, {unit: 'metric'}).map(set => set.weightKg)).toEqual(
    expectedWeights,
  );
});
