import {getStreakLength} from './streak';

test.each([
  ['no dates', [], 0],
  ['today', ['2027-01-07'], 1],
  ['a streak that ends yesterday', ['2027-01-05', '2027-01-06'], 2],
  ['a streak that ended before yesterday', ['2027-01-04', '2027-01-05'], 0],
  ['a gap', ['2027-01-04', '2027-01-06', '2027-01-07'], 2],
  ['unordered and repeated dates', ['2027-01-07', '2027-01-05', '2027-01-06', '2027-01-07'], 3],
  ['a date after today', ['2027-01-07', '2027-01-08'], 1],
])('counts %s', (_, doneDates, expectedLength) => {
  expect(getStreakLength(doneDates, '2027-01-07')).toBe(expectedLength);
});

test('continues across a year boundary', () => {
  expect(getStreakLength(['2026-12-31', '2027-01-01'], '2027-01-01')).toBe(2);
});
