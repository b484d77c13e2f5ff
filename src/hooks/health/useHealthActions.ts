import {useServices} from '../../contexts/ServicesContext';
import {importHealthSamples} from '../../db/health/importHealthSamples';
import {useHealthMutation} from './healthQueries';

/** Each function rejects if the health store or storage fails. */
export interface HealthActions {
  /** Shows the system's permission dialog, then imports whatever it allows. */
  connect(): Promise<void>;
  refresh(): Promise<void>;
  /** Stops importing and removes the imported samples. Manual entries stay. */
  disconnect(): Promise<void>;
  isConnecting: boolean;
  isRefreshing: boolean;
}

export function useHealthActions(): HealthActions {
  const {healthStore, clock} = useServices();
  const connection = useHealthMutation('healthStore', async repository => {
    await healthStore.requestAccess();
    await repository.writeConnection({failedKinds: []});
    await importHealthSamples({repository, healthStore, clock});
  });
  const refresh = useHealthMutation('healthStore', repository =>
    importHealthSamples({repository, healthStore, clock}),
  );
  const disconnection = useHealthMutation('healthStore', async repository => {
    await repository.removeSamples('healthStore');
    await repository.writeConnection(null);
  });
  return {
    connect: connection.mutateAsync,
    refresh: refresh.mutateAsync,
    disconnect: disconnection.mutateAsync,
    isConnecting: connection.isPending,
    isRefreshing: refresh.isPending,
  };
}
