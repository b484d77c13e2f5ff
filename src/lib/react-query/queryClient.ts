import {QueryClient} from '@tanstack/react-query';

/** Spread into the options of a query for server-owned JSON data that must be there offline. */
export const PERSISTED_QUERY_OPTIONS = {meta: {isPersisted: true}, gcTime: Infinity} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {queries: {retry: 1}, hydrate: {queries: {gcTime: Infinity}}},
  });
}
