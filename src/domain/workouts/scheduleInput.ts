import {MAX_SCHEDULE_DATES, type Schedule} from '../../models/workout';

export type ScheduleInput = Pick<Schedule, 'weekdays' | 'dates'>;
export type ScheduleError = 'empty' | 'pastDate' | 'tooManyDates';

/** Returns the part of `schedule` that still applies on `today`. */
export function createScheduleInput(
  schedule: ScheduleInput | undefined,
  today: string,
): ScheduleInput {
  return {
    weekdays: schedule?.weekdays ?? [],
    dates: schedule?.dates.filter(date => date >= today) ?? [],
  };
}

export function isScheduleEmpty({weekdays, dates}: ScheduleInput): boolean {
  return weekdays.length + dates.length === 0;
}

export function findDatesError(dates: readonly string[], today: string): ScheduleError | undefined {
  if (dates.some(date => date < today)) {
    return 'pastDate';
  }
  // One date stays free for "Do today".
  return dates.filter(date => date > today).length >= MAX_SCHEDULE_DATES
    ? 'tooManyDates'
    : undefined;
}
