import {useQueries} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {getCatalogQuery, getProgramPlanQuery} from './catalogQueries';
import {usePrograms} from './usePrograms';

/** Keeps routines, programs, free plans and badges cached, so that they open offline. */
export function useCatalogPrefetch(): void {
  const services = useServices();
  const {programs} = usePrograms();
  const freePlanQueries = programs
    .filter(program => !program.isPro)
    .map(program => getProgramPlanQuery(services, program.id));
  useQueries({
    queries: [getCatalogQuery(services, 'routines'), getCatalogQuery(services, 'badges')],
  });
  useQueries({queries: freePlanQueries});
}
