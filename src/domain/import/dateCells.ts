import {splitIntoWords} from './words';

const MAX_CELL_LENGTH = 64;
const MIN_YEAR = 1971;
const MAX_YEAR = 2200;

/** Seconds and a zone suffix are ignored: a spreadsheet drops the former, and exports have no zone. */
const TIME = /T?(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:?\d\d)?/i;
const MORNING = /\ba\.? ?m\b\.?|午前|上午|오전/i;
const AFTERNOON = /\bp\.? ?m\b\.?|午後|下午|오후/i;
const EAST_ASIAN_DAY_FIRST = /^(\d{1,2}) (\d{1,2})[月월] (\d{4})/;
const EAST_ASIAN_DATE_MARKERS = /[年月日년월일]/g;
/** Words around a date, as in `3 de fev. de 2025` and `3 февр. 2025 г.`. */
const FILLER_WORDS = ['de', 'at', 'г', 'р'];

export interface LocalTime {
  date: string;
  /** `HH:mm`; absent if the cell has no time. */
  time?: string;
  /** The instant in the device's time zone; noon if the cell has no time. */
  epochMs: number;
}

/** The parts of a date cell, before the file's conventions resolve its day and month. */
export type DateParts = {year: number; time?: string} & (
  | {kind: 'resolved'; month: number; day: number}
  | {kind: 'named'; monthWord: string; day: number}
  | {kind: 'unordered'; first: number; second: number}
);

/** Returns null if `cell` has no known date form. */
export function splitDateCell(cell: string): DateParts | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const time = readTime(cell);
  if (time === null) {
    return null;
  }
  const dateText = cell
    .replace(TIME, ' ')
    .replace(MORNING, ' ')
    .replace(AFTERNOON, ' ')
    .replace(EAST_ASIAN_DAY_FIRST, '$3 $2 $1')
    .replace(EAST_ASIAN_DATE_MARKERS, ' ');
  const tokens = splitIntoWords(dateText).filter(token => !FILLER_WORDS.includes(token));
  const numbers = tokens.filter(token => /^\d+$/.test(token)).map(Number);
  const monthWord = tokens.find(token => /^\D+$/.test(token));
  if (tokens.length !== 3 || numbers.length !== (monthWord ? 2 : 3)) {
    return null;
  }

  const [first = 0, second = 0, third = 0] = numbers;
  const isYearFirst = first >= MIN_YEAR;
  if (monthWord) {
    return isYearFirst
      ? {kind: 'named', year: first, monthWord, day: second, time}
      : {kind: 'named', year: expandYear(second), monthWord, day: first, time};
  }
  if (isYearFirst) {
    return {kind: 'resolved', year: first, month: second, day: third, time};
  }
  // No locale writes the month first with dots.
  return dateText.includes('.')
    ? {kind: 'resolved', year: expandYear(third), month: second, day: first, time}
    : {kind: 'unordered', year: expandYear(third), first, second, time};
}

/** Returns `YYYY-MM-DD`, or null if the date does not exist or is outside the supported years. */
export function formatCalendarDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return isValid ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` : null;
}

/** Returns `HH:mm`, undefined if `cell` has no time, or null if its time is invalid. */
function readTime(cell: string): string | undefined | null {
  const [, hourText, minuteText] = TIME.exec(cell) ?? [];
  if (hourText === undefined) {
    return undefined;
  }
  let hour = Number(hourText);
  if (hour > 23 || Number(minuteText) > 59) {
    return null;
  }
  const suffixText = cell.replace(TIME, ' ');
  if (AFTERNOON.test(suffixText)) {
    hour = (hour % 12) + 12;
  } else if (MORNING.test(suffixText)) {
    hour %= 12;
  }
  return `${padTwoDigits(hour)}:${minuteText}`;
}

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
