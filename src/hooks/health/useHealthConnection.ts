import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {
  readConnectionState,
  type ConnectionState,
  type ConnectionStatus,
} from '../../db/health/readConnectionState';
import type {HealthProvider} from '../../lib/health/healthStore';
import {LOCAL_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import {healthKeys, useHealthRepository} from './healthQueries';

export type HealthStatus = ConnectionStatus | 'loading';

export interface HealthConnectionState extends Omit<ConnectionState, 'status'> {
  status: HealthStatus;
  provider: HealthProvider;
}

export function useHealthConnection(): HealthConnectionState {
  const {healthStore} = useServices();
  const repository = useHealthRepository();
  const {data, isError} = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: healthKeys.connection,
    queryFn: () => readConnectionState(repository, healthStore),
  });
  const {provider} = healthStore;
  if (isError || !data) {
    return {status: isError ? 'failed' : 'loading', readableKinds: [], provider};
  }
  return {...data, provider};
}
