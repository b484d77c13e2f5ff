import {countDaysBetween} from './dates';

/** Consecutive days with a done task. */
export interface Streak {
  endDate: string;
  length: number;
}

/** Returns the streak after a done task on `date`, which must not precede `streak.endDate`. */
export function extendStreak(streak: Streak | undefined, date: string): Streak {
  if (streak?.endDate === date) {
    return streak;
  }
  const isConsecutive = streak !== undefined && countDaysBetween(streak.endDate, date) === 1;
  return {endDate: date, length: isConsecutive ? streak.length + 1 : 1};
}

/** Returns the length of `streak` if it ends today or yesterday, and 0 otherwise. */
export function getActiveStreakLength(streak: Streak | undefined, today: string): number {
  return streak && countDaysBetween(streak.endDate, today) <= 1 ? streak.length : 0;
}

/** `doneDates` may be unordered and repeated. Dates after `today` are ignored. */
export function getStreakLength(doneDates: readonly string[], today: string): number {
  const latestStreak = doneDates
    .filter(date => date <= today)
    .sort()
    .reduce<Streak | undefined>(extendStreak, undefined);
  return getActiveStreakLength(latestStreak, today);
}
