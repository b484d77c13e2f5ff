import {getChartRange, getWeeklyMeans} from './chartPoints';

test('starts the 12-week range on the Monday 11 weeks before the current week', () => {
  expect(getChartRange('twelveWeeks', '2027-01-07')).toEqual({
    startDate: '2026-10-19',
    endDate: '2027-01-07',
  });
});

test('averages the points of each week at its Monday', () => {
  const points = [
    {date: '2027-01-02', value: 6},
    {date: '2027-01-03', value: 8},
    {date: '2027-01-05', value: 9},
  ];

  expect(getWeeklyMeans(points)).toEqual([
    {date: '2026-12-28', value: 7},
    {date: '2027-01-04', value: 9},
  ]);
});
