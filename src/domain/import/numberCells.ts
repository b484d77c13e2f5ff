import {RowError} from './importError';

export type DecimalSeparator = '.' | ',';

const MAX_CELL_LENGTH = 40;
const MAX_WORKOUT_SECONDS = 7 * 24 * 60 * 60;
/** A value at its limit may exceed it by this much after a unit conversion. */
const LIMIT_TOLERANCE = 0.001;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** `1,250` and `1.250` are 1250 in one locale and 1.25 in another. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d+))?$/;
const CLOCK_DURATION = /^(\d+):([0-5]\d):([0-5]\d)$/;
const SPELLED_DURATION = /^(?:(\d+) ?h)? ?(?:(\d+) ?m(?:in)?)? ?(?:(\d+) ?s)?$/i;

/** Returns the decimal separator that `cell` proves, if any. */
export function findDecimalSeparator(cell: string): DecimalSeparator | undefined {
  const isDecisive =
    cell.length <= MAX_CELL_LENGTH && PLAIN_NUMBER.test(cell) && !AMBIGUOUS_NUMBER.test(cell);
  return isDecisive ? (/[.,]/.exec(cell)?.[0] as DecimalSeparator | undefined) : undefined;
}

/**
 * Parses a trimmed, non-empty cell as a non-negative number. `getDecimalSeparator` is called only
 * for a value that has two readings. Throws `RowError`.
 */
export function parseNumberCell(
  cell: string,
  getDecimalSeparator: () => DecimalSeparator | undefined,
): number {
  if (cell.length > MAX_CELL_LENGTH) {
    throw new RowError('invalidNumber', cell);
  }
  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(cell)?.[1];
  if (ambiguousSeparator) {
    const decimalSeparator = getDecimalSeparator();
    if (!decimalSeparator) {
      throw new RowError('ambiguousNumber', cell);
    }
    const isDecimal = ambiguousSeparator === decimalSeparator;
    return Number(cell.replace(ambiguousSeparator, isDecimal ? '.' : ''));
  }
  if (PLAIN_NUMBER.test(cell)) {
    return Number(cell.replace(',', '.'));
  }
  const groupedMatch = GROUPED_NUMBER.exec(cell);
  if (!groupedMatch) {
    throw new RowError('invalidNumber', cell);
  }
  return Number(cell.replace(/\D/g, '')) / 10 ** (groupedMatch[2]?.length ?? 0);
}

/** Throws `RowError` with `cell` if `value` exceeds `limit` by more than a rounding error. */
export function clampToLimit(value: number, limit: number, cell: string): number {
  if (!(value <= limit + LIMIT_TOLERANCE)) {
    throw new RowError('outOfRange', cell);
  }
  return Math.min(value, limit);
}

/** Returns the seconds of `H:MM:SS` or `1h 5m 20s`; undefined for any other text. */
export function parseDurationText(cell: string): number | undefined {
  const match = cell !== '' && (CLOCK_DURATION.exec(cell) ?? SPELLED_DURATION.exec(cell));
  if (!match) {
    return undefined;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Parses whole seconds or a duration text. Returns undefined for any other text, or over a week. */
export function parseWorkoutDuration(cell: string): number | undefined {
  const seconds = /^\d+([.,]0+)?$/.test(cell) ? parseInt(cell, 10) : parseDurationText(cell);
  return seconds !== undefined && seconds <= MAX_WORKOUT_SECONDS ? seconds : undefined;
}
