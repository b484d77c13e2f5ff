import {useQuery} from '@tanstack/react-query';
import {LOCAL_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import {healthKeys, useHealthRepository} from './healthQueries';

/** Returns whether sign-out would erase entries that exist nowhere else. True if that is unreadable. */
export function useHasManualHealthEntries(): boolean {
  const repository = useHealthRepository();
  const {data, isError} = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: healthKeys.hasManualSamples,
    queryFn: () => repository.hasSamples('manual'),
  });
  return data ?? isError;
}
