import {CHECK_IN_KINDS, type HealthSample} from '../../models/healthSample';
import {filterByRange, type ChartPoint, type ChartRange} from '../progress/chartPoints';
import {BASELINE_DAYS, getRecoveryScore} from '../recovery';
import {getDailySamples} from './samples';

/** Returns the score of each date in `range` that has one, oldest first. */
export function getRecoveryPoints(
  samples: readonly HealthSample[],
  range: ChartRange,
): ChartPoint[] {
  const samplesByDate = new Map<string, HealthSample[]>();
  for (const sample of CHECK_IN_KINDS.flatMap(kind => getDailySamples(samples, kind))) {
    samplesByDate.set(sample.date, [...(samplesByDate.get(sample.date) ?? []), sample]);
  }
  const dates = [...samplesByDate.keys()].sort();
  const points = dates.flatMap((date, index) => {
    // Passing only the dates that can be in the baseline keeps the cost linear in the sample count.
    const windowSamples = dates
      .slice(Math.max(0, index - BASELINE_DAYS), index + 1)
      .flatMap(windowDate => samplesByDate.get(windowDate) ?? []);
    const value = date >= range.startDate ? getRecoveryScore(windowSamples, date) : null;
    return value === null ? [] : [{date, value}];
  });
  return filterByRange(points, range);
}
