import {createDoneTask, createTrainingData, TEST_DATE} from '../../test/support/records';
import {findNewBadges} from './badges';
import {addDays} from './dates';
import {createPlanContext} from './dayPlan';

function findBadges(dayOffsets, userBadges = []) {
  const tasks = dayOffsets.map(offset => createDoneTask({date: addDays(TEST_DATE, -offset)}));
  return findNewBadges(
    createPlanContext(createTrainingData({tasks, userBadges}), new Map(), TEST_DATE),
  );
}

function listOffsets(count, step = 1) {
  return Array.from({length: count}, (_, index) => index * step);
}

test.each([
  ['no task', [], []],
  ['six consecutive days', listOffsets(6), ['first_task']],
  ['seven consecutive days', listOffsets(7), ['first_task', 'streak_7']],
  ['forty consecutive days', listOffsets(40), ['first_task', 'streak_7', 'streak_30']],
  ['99 tasks', listOffsets(99, 2), ['first_task']],
  ['100 tasks', listOffsets(100, 2), ['first_task', 'tasks_100']],
])('finds the badges for %s', (_, dayOffsets, expectedCodes) => {
  expect(findBadges(dayOffsets)).toEqual(expectedCodes);
});

test('does not award a badge twice', () => {
  expect(findBadges([0], [{id: 'first_task', earnedAt: 1}])).toEqual([]);
});
