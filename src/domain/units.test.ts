import {convertToKg, convertToMeters, getDisplayDistance, getDisplayWeight} from './units';

test('stores 115 lb as 52.16 kg', () => {
  expect(getDisplayWeight(convertToKg(115, 'imperial'), 'metric')).toBe(52.16);
});

test.each([
  [12.5, 'metric', 27.6, 'imperial'],
  [25, 'imperial', 11.34, 'metric'],
  [135, 'imperial', 61.23, 'metric'],
])(
  'shows %d (%s) unchanged, and rounded to %d in the other units',
  (weight, units, otherWeight, otherUnits) => {
    const weightKg = convertToKg(weight, units);

    expect([getDisplayWeight(weightKg, units), getDisplayWeight(weightKg, otherUnits)]).toEqual([
      weight,
      otherWeight,
    ]);
  },
);

test('shows a distance typed in miles unchanged', () => {
  expect(getDisplayDistance(convertToMeters(3.1, 'imperial'), 'imperial')).toBe(3.1);
});
