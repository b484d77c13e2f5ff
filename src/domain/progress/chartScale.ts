import {addDays, countDaysBetween} from '../dates';
import {roundToStep} from '../units';
import type {ChartRange} from './chartPoints';

export interface ValueAxis {
  min: number;
  max: number;
}

const STEP_MANTISSAS = [1, 2, 3, 4, 5];

/** Returns the tightest axis of two round steps that contains `values`, which must not be empty. */
export function getValueAxis(values: readonly number[]): ValueAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  if (minValue === maxValue) {
    const min = Math.max(0, Math.round(minValue) - 1);
    return {min, max: min + 2};
  }
  for (let magnitude = 0.1; ; magnitude *= 10) {
    const alignment = magnitude < 10 ? magnitude : magnitude / 2;
    const min = roundToStep(Math.floor(minValue / alignment + 1e-9) * alignment, 0.01);
    const max = STEP_MANTISSAS.map(mantissa =>
      roundToStep(min + 2 * mantissa * magnitude, 0.01),
    ).find(candidate => candidate >= maxValue);
    if (max !== undefined) {
      return {min, max};
    }
  }
}

/** Returns the position of `date` in `range`, from 0 to 1; 0.5 in a range of one day. */
export function getDateFraction(date: string, {startDate, endDate}: ChartRange): number {
  const dayCount = countDaysBetween(startDate, endDate);
  return dayCount === 0 ? 0.5 : countDaysBetween(startDate, date) / dayCount;
}

/** Returns `tickCount` evenly spaced dates, from the first to the last of `range`. */
export function listTickDates({startDate, endDate}: ChartRange, tickCount: number): string[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const dates = Array.from({length: tickCount}, (_, index) =>
    addDays(startDate, Math.round((dayCount * index) / (tickCount - 1))),
  );
  return [...new Set(dates)];
}

/** Returns the index of the element of `positions` that is closest to `position`. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  const distances = positions.map(candidate => Math.abs(candidate - position));
  return distances.indexOf(Math.min(...distances));
}
