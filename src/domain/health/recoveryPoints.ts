import {CHECK_IN_KINDS, type HealthSample} from '../../models/healthSample';
import {addDays} from '../dates';
import {filterByRange, type ChartPoint, type ChartRange} from '../progress/chartPoints';
import {BASELINE_DAYS, getRecoveryScore} from '../recovery';
import {compareSamples} from './samples';

/** A date and its baseline have at most one sample per check-in kind and day. */
const MAX_WINDOW_LENGTH = (BASELINE_DAYS + 1) * CHECK_IN_KINDS.length;

/** Returns the score of each date in `range` that has one, oldest first. */
export function getRecoveryPoints(
  samples: readonly HealthSample[],
  range: ChartRange,
): ChartPoint[] {
  const startDate = addDays(range.startDate, -BASELINE_DAYS);
  const checkIns = filterByRange(samples, {...range, startDate})
    .filter(({kind}) => CHECK_IN_KINDS.some(checkInKind => checkInKind === kind))
    .sort(compareSamples);
  const points: ChartPoint[] = [];
  checkIns.forEach(({date}, index) => {
    const isLastOfDate = date !== checkIns[index + 1]?.date;
    if (isLastOfDate && date >= range.startDate) {
      // Passing a bounded window keeps the cost linear in the sample count.
      const windowSamples = checkIns.slice(Math.max(0, index + 1 - MAX_WINDOW_LENGTH), index + 1);
      const value = getRecoveryScore(windowSamples, date);
      if (value !== null) {
        points.push({date, value});
      }
    }
  });
  return points;
}
