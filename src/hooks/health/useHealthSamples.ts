import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {LOCAL_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {HealthSample} from '../../models/healthSample';
import {healthKeys, useHealthRepository} from './healthQueries';

/**
 * Returns, oldest first, the samples from `startDate` on, or all of them. The result also has
 * earlier ones, including the newest of every kind.
 */
export function useHealthSamples(startDate?: string): UseQueryResult<HealthSample[]> {
  const repository = useHealthRepository();
  // Storage is partitioned by year, so callers within a year share one query.
  const yearStartDate = startDate && `${startDate.slice(0, 4)}-01-01`;
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: healthKeys.samples(yearStartDate),
    queryFn: () => repository.readSamples(yearStartDate),
    structuralSharing: false,
  });
}
