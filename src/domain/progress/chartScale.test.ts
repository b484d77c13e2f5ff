import fc from 'fast-check';
import {getDateFraction, getValueAxis, listTickDates} from './chartScale';

test.each([
  [[58.3, 72.9], {min: 55, max: 75}],
  [[80, 83], {min: 80, max: 84}],
  [[80], {min: 79, max: 81}],
  [[0], {min: 0, max: 2}],
])('fits %j into the axis %j', (values, expectedAxis) => {
  expect(getValueAxis(values)).toEqual(expectedAxis);
});

test('returns an axis that contains every value', () => {
  const valuesArbitrary = fc.array(
    fc.integer({min: 0, max: 10_000_000}).map(value => value / 100),
    {minLength: 1},
  );
  fc.assert(
    fc.property(valuesArbitrary, values => {
      const {min, max} = getValueAxis(values);
      return min >= 0 && min < max && values.every(value => value >= min && value <= max);
    }),
    {seed: 7},
  );
});

test('positions a date by elapsed days', () => {
  expect(getDateFraction('2027-01-03', {startDate: '2027-01-01', endDate: '2027-01-21'})).toBe(0.1);
});

test('lists no tick date twice in a short range', () => {
  expect(listTickDates({startDate: '2027-01-01', endDate: '2027-01-02'}, 4)).toEqual([
    '2027-01-01',
    '2027-01-02',
  ]);
});
