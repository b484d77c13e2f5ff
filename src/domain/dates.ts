// Calendar dates are `YYYY-MM-DD` strings. Their arithmetic runs in UTC, which has no clock changes.

export const MS_PER_HOUR = 60 * 60 * 1000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Weekday numbers in display order, Monday first. */
export const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0] as const;

/** Returns the calendar date of `instant` in the device's time zone. */
export function formatLocalDate(instant: Date): string {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/** Returns every `stepDays`-th date from `startDate` to `endDate`, inclusive. */
export function listDates(startDate: string, endDate: string, stepDays = 1): string[] {
  const dates: string[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, stepDays)) {
    dates.push(date);
  }
  return dates;
}

/** Returns the Mondays of the weeks that overlap `startDate` to `endDate`. */
export function listWeekStarts(startDate: string, endDate: string): string[] {
  return listDates(getWeekStart(startDate), endDate, 7);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first date of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date: string, monthCount: number): string {
  const monthStart = new Date(getMonthStart(date));
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount);
  return monthStart.toISOString().slice(0, 10);
}

export function getMonthEnd(date: string): string {
  return addDays(addMonths(date, 1), -1);
}
