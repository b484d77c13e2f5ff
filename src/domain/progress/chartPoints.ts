import {addDays, getWeekStart} from '../dates';
import {getMean} from '../statistics';

export interface ChartPoint {
  date: string;
  value: number;
}

/** Both dates are inclusive. */
export interface ChartRange {
  startDate: string;
  endDate: string;
}

export const RANGE_NAMES = ['fourWeeks', 'twelveWeeks', 'year'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];

const RANGE_WEEK_COUNTS: Record<RangeName, number> = {fourWeeks: 4, twelveWeeks: 12, year: 52};

/** Returns the range of whole weeks whose last week is the current one, up to `today`. */
export function getChartRange(rangeName: RangeName, today: string): ChartRange {
  const earlierWeekCount = RANGE_WEEK_COUNTS[rangeName] - 1;
  return {startDate: addDays(getWeekStart(today), -7 * earlierWeekCount), endDate: today};
}

export function filterByRange<T extends {date: string}>(
  items: readonly T[],
  range: ChartRange,
): T[] {
  return items.filter(({date}) => date >= range.startDate && date <= range.endDate);
}

/** Returns the last value minus the first; undefined with fewer than two points. */
export function getChange(points: readonly ChartPoint[]): number | undefined {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  return firstPoint && lastPoint && points.length > 1
    ? lastPoint.value - firstPoint.value
    : undefined;
}

/** Returns the mean of each week that has a point, dated at its Monday. `points` are in date order. */
export function getWeeklyMeans(points: readonly ChartPoint[]): ChartPoint[] {
  const weeks: {date: string; endDate: string; values: number[]}[] = [];
  for (const {date, value} of points) {
    const lastWeek = weeks.at(-1);
    if (lastWeek && date <= lastWeek.endDate) {
      lastWeek.values.push(value);
    } else {
      const weekStart = getWeekStart(date);
      weeks.push({date: weekStart, endDate: addDays(weekStart, 6), values: [value]});
    }
  }
  return weeks.map(({date, values}) => ({date, value: getMean(values)}));
}
