import {useMemo} from 'react';
import {getCurrentBmi} from '../../domain/health/bmi';
import {getLatestSample} from '../../domain/health/samples';
import {useToday} from '../useToday';
import {useHealthSamples} from './useHealthSamples';

export interface BodyMetrics {
  weightKg?: number;
  heightMeters?: number;
  bmi?: number;
  isLoading: boolean;
}

/** Returns the newest values. They are device-only: never copy one into a synced record. */
export function useBodyMetrics(): BodyMetrics {
  const {data: samples, isPending} = useHealthSamples(useToday());
  return useMemo(
    () => ({
      weightKg: getLatestSample(samples ?? [], 'weight')?.value,
      heightMeters: getLatestSample(samples ?? [], 'height')?.value,
      bmi: getCurrentBmi(samples ?? []),
      isLoading: isPending,
    }),
    [samples, isPending],
  );
}
