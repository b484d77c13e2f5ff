import type {HealthKind, HealthSample} from '../../models/healthSample';

/** Orders samples oldest first. Within a date, a manual sample is the newest: it is a correction. */
export function compareSamples(first: HealthSample, second: HealthSample): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return getTimeRank(first) - getTimeRank(second);
}

function getTimeRank(sample: HealthSample): number {
  return sample.measuredAt ?? Number.MAX_SAFE_INTEGER;
}

/** Returns the newest sample of `kind` for each date, oldest first. */
export function getDailySamples(
  samples: readonly HealthSample[],
  kind: HealthKind,
): HealthSample[] {
  const sortedSamples = samples.filter(sample => sample.kind === kind).sort(compareSamples);
  return sortedSamples.filter((sample, index) => sample.date !== sortedSamples[index + 1]?.date);
}

export function getLatestSample(
  samples: readonly HealthSample[],
  kind: HealthKind,
): HealthSample | undefined {
  return getDailySamples(samples, kind).at(-1);
}
