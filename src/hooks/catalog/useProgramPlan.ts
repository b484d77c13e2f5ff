import {useServices} from '../../contexts/ServicesContext';
import type {ProgramPlan} from '../../models/program';
import {getProgramPlanQuery} from './catalogQueries';
import {useCatalogQuery, type CatalogState} from './useCatalogQuery';

/** Pass `enabled: false` for a PRO program without the entitlement: the rules refuse that read. */
export function useProgramPlan(
  programId: string,
  {enabled = true}: {enabled?: boolean} = {},
): CatalogState & {plan: ProgramPlan | undefined} {
  const {data, ...state} = useCatalogQuery({
    ...getProgramPlanQuery(useServices(), programId),
    enabled,
  });
  return {plan: enabled ? data : undefined, ...state};
}
