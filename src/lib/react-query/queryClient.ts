import {QueryClient} from '@tanstack/react-query';

/** Spread into the options of a query for server-owned JSON data that must be there offline. */
export const PERSISTED_QUERY_OPTIONS = {meta: {isPersisted: true}, gcTime: Infinity} as const;

/** Spread into the options of a query that reads the phone's storage. It runs offline. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {queries: {retry: 1}, hydrate: {queries: {gcTime: Infinity}}},
  });
}
