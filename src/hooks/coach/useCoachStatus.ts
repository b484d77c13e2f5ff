import {fetchCoachStatus} from '../../api/coach';
import {useServices} from '../../contexts/ServicesContext';
import {PERSISTED_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {CoachStatus} from '../../models/coach';
import {useCatalogQuery, type CatalogState} from '../catalog/useCatalogQuery';
import {coachKeys} from './coachKeys';

/** Returns which engine answers and what is left of today's limits. */
export function useCoachStatus(): CatalogState & {data: CoachStatus | undefined} {
  const {firebase} = useServices();
  return useCatalogQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: coachKeys.status,
    queryFn: () => fetchCoachStatus(firebase.functions),
    staleTime: 60_000,
  });
}
