export const MIN_AGE = 13;
export const MAX_AGE = 100;

/** Returns the birth years of the users who are `MIN_AGE` to `MAX_AGE` in the year of `today`. */
export function getBirthYearRange(today: string): {minYear: number; maxYear: number} {
  const currentYear = Number(today.slice(0, 4));
  return {minYear: currentYear - MAX_AGE, maxYear: currentYear - MIN_AGE};
}

/** Returns null unless `text` is a four-digit year within `getBirthYearRange(today)`. */
export function parseBirthYear(text: string, today: string): number | null {
  const {minYear, maxYear} = getBirthYearRange(today);
  const year = Number(text);
  return /^\d{4}$/.test(text.trim()) && year >= minYear && year <= maxYear ? year : null;
}
