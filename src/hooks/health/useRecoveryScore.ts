import {useMemo} from 'react';
import {addDays} from '../../domain/dates';
import {BASELINE_DAYS, getRecoveryScore} from '../../domain/recovery';
import {useToday} from '../useToday';
import {useHealthSamples} from './useHealthSamples';

/** Returns today's score; null without a check-in. It must never change a synced record. */
export function useRecoveryScore(): number | null {
  const today = useToday();
  const {data: samples} = useHealthSamples(addDays(today, -BASELINE_DAYS));
  return useMemo(() => getRecoveryScore(samples ?? [], today), [samples, today]);
}
