import type {HealthStore} from '../../lib/health/healthStore';
import type {StoreKind} from '../../models/healthSample';
import type {HealthRepository} from './healthRepository';

export type ConnectionStatus =
  | 'unavailable'
  | 'installRequired'
  | 'notConnected'
  | 'denied'
  | 'failed'
  /** Access is granted or, on HealthKit, unknown, and no sample has been read. */
  | 'noData'
  | 'connected';

export interface ConnectionState {
  status: ConnectionStatus;
  readableKinds: readonly StoreKind[];
  ageYears?: number;
}

export async function readConnectionState(
  repository: HealthRepository,
  healthStore: HealthStore,
): Promise<ConnectionState> {
  const {availability, readableKinds} = await healthStore.getAccess();
  if (availability !== 'available') {
    return {status: availability, readableKinds: []};
  }
  const connection = await repository.readConnection();
  if (!connection) {
    return {status: 'notConnected', readableKinds: []};
  }
  const details = {readableKinds, ageYears: connection.ageYears};
  if (readableKinds.length === 0) {
    return {status: 'denied', ...details};
  }
  if (connection.failedKinds.length > 0) {
    return {status: 'failed', ...details};
  }
  const hasSamples = await repository.hasSamples('healthStore');
  return {status: hasSamples ? 'connected' : 'noData', ...details};
}
