import {clampValue} from './clampValue';
import {addDays} from './dates';
import {getMean} from './statistics';

export const SLEEP_TARGET_HOURS = 8;
export const BASELINE_DAYS = 14;
export const MIN_BASELINE_SAMPLES = 3;

export interface RecoverySample {
  kind: string;
  value: number;
  date: string;
}

export interface RecoveryBreakdown {
  /** The rounded mean of the parts that exist, from 0 to 100; null if none does. */
  score: number | null;
  sleep?: {hours: number; score: number};
  heart?: {kind: HeartKind; value: number; baseline: number; score: number};
}

export type RecoveryLevel = 'low' | 'moderate' | 'high';
type HeartKind = 'hrv' | 'restingHR';

export function getRecoveryScore(samples: readonly RecoverySample[], date: string): number | null {
  return getRecoveryBreakdown(samples, date).score;
}

export function getRecoveryBreakdown(
  samples: readonly RecoverySample[],
  date: string,
): RecoveryBreakdown {
  const sleep = getSleepPart(samples, date);
  const heart = getHeartPart(samples, date, 'hrv') ?? getHeartPart(samples, date, 'restingHR');
  const partScores = [sleep, heart].flatMap(part => (part ? [part.score] : []));
  return {score: partScores.length > 0 ? Math.round(getMean(partScores)) : null, sleep, heart};
}

export function getRecoveryLevel(score: number): RecoveryLevel {
  if (score < 60) {
    return 'low';
  }
  return score < 80 ? 'moderate' : 'high';
}

function getSleepPart(
  samples: readonly RecoverySample[],
  date: string,
): RecoveryBreakdown['sleep'] {
  const hours = findValue(samples, 'sleep', date);
  return hours === undefined
    ? undefined
    : {hours, score: Math.min(hours / SLEEP_TARGET_HOURS, 1) * 100};
}

function getHeartPart(
  samples: readonly RecoverySample[],
  date: string,
  kind: HeartKind,
): RecoveryBreakdown['heart'] {
  const value = findValue(samples, kind, date);
  if (value === undefined) {
    return undefined;
  }
  const startDate = addDays(date, -BASELINE_DAYS);
  const baselineValues = samples
    .filter(sample => sample.kind === kind && sample.date >= startDate && sample.date < date)
    .map(sample => sample.value);
  if (baselineValues.length < MIN_BASELINE_SAMPLES) {
    return undefined;
  }
  const baseline = getMean(baselineValues);
  const penalty = kind === 'hrv' ? 200 * (1 - value / baseline) : 400 * (value / baseline - 1);
  return {kind, value, baseline, score: clampValue(100 - penalty, 0, 100)};
}

function findValue(
  samples: readonly RecoverySample[],
  kind: string,
  date: string,
): number | undefined {
  return samples.findLast(sample => sample.kind === kind && sample.date === date)?.value;
}
