import type {UseQueryOptions} from '@tanstack/react-query';
import {
  fetchProgramPlan,
  MAX_CATALOG_AGE_MS,
  refreshCatalog,
  type CatalogCopy,
  type CatalogItems,
  type CatalogName,
} from '../../api/catalog';
import {MS_PER_DAY} from '../../domain/dates';
import {PERSISTED_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {AppServices} from '../../lib/services';
import type {ProgramPlan} from '../../models/program';
import {catalogKeys} from './catalogKeys';

const CATALOG_CHECK_INTERVAL_MS = MS_PER_DAY;

export function getCatalogQuery<N extends CatalogName>(
  {firebase, clock}: AppServices,
  name: N,
): UseQueryOptions<CatalogCopy<CatalogItems[N]>> {
  return {
    queryKey: catalogKeys.collection(name),
    queryFn: ({client, queryKey}) =>
      refreshCatalog(firebase.firestore, {
        name,
        cachedCopy: client.getQueryData(queryKey),
        nowMs: clock.getNow(),
      }),
    // An empty collection has not been published yet, so it is checked at every opportunity.
    staleTime: query => (query.state.data?.documentCount ? CATALOG_CHECK_INTERVAL_MS : 0),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

export function getProgramPlanQuery(
  {firebase}: AppServices,
  programId: string,
): UseQueryOptions<ProgramPlan> {
  return {
    queryKey: catalogKeys.programPlan(programId),
    queryFn: () => fetchProgramPlan(firebase.firestore, programId),
    staleTime: MAX_CATALOG_AGE_MS,
    ...PERSISTED_QUERY_OPTIONS,
  };
}
