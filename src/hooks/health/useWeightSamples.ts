import {useMemo} from 'react';
import {addDays} from '../../domain/dates';
import {getDailySamples} from '../../domain/health/samples';
import type {HealthSample} from '../../models/healthSample';
import {useHealthSamples} from './useHealthSamples';

/** Returns one weight per date, oldest first, from at least a year before `startDate`. */
export function useWeightSamples(startDate: string): HealthSample[] {
  const {data: samples} = useHealthSamples(addDays(startDate, -365));
  return useMemo(() => getDailySamples(samples ?? [], 'weight'), [samples]);
}
