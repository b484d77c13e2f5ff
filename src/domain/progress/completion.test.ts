import {createDoneTask, createTask, TEST_DATE} from '../../../test/support/records';
import {countWeeksOnPlan, getCompletionPercent, getWeeklyCompletion} from './completion';

const RANGE = {startDate: '2026-12-28', endDate: TEST_DATE};

test('counts skipped and missed tasks as due in their week', () => {
  const tasks = [
    createDoneTask({date: '2026-12-28'}),
    createTask({date: '2026-12-30', status: 'skipped'}),
    createTask({date: '2027-01-03'}),
    createDoneTask({date: '2027-01-04'}),
  ];

  expect(getWeeklyCompletion(tasks, RANGE)).toEqual([
    {date: '2026-12-28', doneCount: 1, dueCount: 3},
    {date: '2027-01-04', doneCount: 1, dueCount: 1},
  ]);
});

test('does not count a task that is still planned for today, or one outside the range', () => {
  const tasks = [
    createDoneTask({date: '2026-12-27'}),
    createTask(),
    createTask({date: '2027-01-08'}),
  ];

  expect(getWeeklyCompletion(tasks, RANGE).map(({dueCount}) => dueCount)).toEqual([0, 0]);
});

test('shows 100% only when every task is done', () => {
  expect(getCompletionPercent({doneCount: 999, dueCount: 1000})).toBe(99);
});

test.each([
  ['counts the current week once it is on plan', [5, 4, 5], 3],
  ['is not ended by the current week', [5, 5, 1], 2],
  ['stops at a week under 80%', [5, 3, 5, 5], 2],
  ['is 0 after a missed week', [5, 0, 0], 0],
])('weeks on plan %s', (_, doneCounts, expectedCount) => {
  expect(countWeeksOnPlan(doneCounts.map(doneCount => ({doneCount, dueCount: 5})))).toBe(
    expectedCount,
  );
});

test('a week without tasks is not on plan', () => {
  expect(
    countWeeksOnPlan([
      {doneCount: 0, dueCount: 0},
      {doneCount: 1, dueCount: 1},
    ]),
  ).toBe(1);
});
