import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useIsOnline} from '../useIsOnline';

/** The status is `ready` whenever a copy exists, however old it is. */
export type CatalogStatus = 'loading' | 'offline' | 'error' | 'ready';

export interface CatalogState {
  status: CatalogStatus;
  retry(): void;
}

/** Runs a query for server-owned data, and reduces its state to what a screen shows. */
export function useCatalogQuery<T>(
  options: UseQueryOptions<T>,
): CatalogState & {data: T | undefined} {
  const {data, isError, refetch} = useQuery(options);
  const isOnline = useIsOnline();
  const retry = useCallback(() => {
    refetch();
  }, [refetch]);

  if (data !== undefined) {
    return {data, retry, status: 'ready'};
  }
  if (!isOnline) {
    return {data, retry, status: 'offline'};
  }
  return {data, retry, status: isError ? 'error' : 'loading'};
}
