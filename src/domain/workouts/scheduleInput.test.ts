import {TEST_DATE} from '../../../test/support/records';
import {MAX_SCHEDULE_DATES} from '../../models/workout';
import {addDays, listDates} from '../dates';
import {findDatesError} from './scheduleInput';

test('accepts today', () => {
  expect(findDatesError([TEST_DATE], TEST_DATE)).toBeUndefined();
});

test('refuses yesterday', () => {
  expect(findDatesError([addDays(TEST_DATE, -1)], TEST_DATE)).toBe('pastDate');
});

test('refuses so many future dates that today could not be added', () => {
  const dates = listDates(addDays(TEST_DATE, 1), addDays(TEST_DATE, MAX_SCHEDULE_DATES));

  expect(findDatesError(dates, TEST_DATE)).toBe('tooManyDates');
});
