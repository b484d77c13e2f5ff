import type {HealthReading, HealthSample, StoreKind} from '../../models/healthSample';
import {formatLocalDate, MS_PER_DAY} from '../dates';
import {isPlausibleValue} from './limits';
import {getDailySamples} from './samples';

/** Both health stores return at least this much history to an app that has read access. */
export const GUARANTEED_HISTORY_MS = 30 * MS_PER_DAY;

interface MergeInput {
  kind: StoreKind;
  /** The samples of `kind` from earlier reads. */
  storedSamples: readonly HealthSample[];
  readings: readonly HealthReading[];
  /** The end of the range that was read, in epoch milliseconds. */
  endTime: number;
}

/**
 * Returns one sample per date, oldest first. `readings` replace the stored samples in the range
 * that they cover, so repeated reads add no duplicates and deletions in the store carry over.
 * An empty read changes nothing, because HealthKit reports revoked access the same way.
 */
export function mergeReadings({
  kind,
  storedSamples,
  readings,
  endTime,
}: MergeInput): HealthSample[] {
  if (readings.length === 0) {
    return [...storedSamples];
  }
  const coveredStartTime = readings.reduce(
    (startTime, {measuredAt}) => Math.min(startTime, measuredAt),
    endTime - GUARANTEED_HISTORY_MS,
  );
  const olderSamples = storedSamples.filter(({measuredAt = 0}) => measuredAt < coveredStartTime);
  const readSamples = readings
    .filter(({value}) => isPlausibleValue(kind, value))
    .map(({value, measuredAt}): HealthSample => {
      const date = formatLocalDate(new Date(measuredAt));
      return {source: 'healthStore', kind, date, value, measuredAt};
    });
  return getDailySamples([...olderSamples, ...readSamples], kind);
}
