import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {getRefreshDelayMs} from '../../domain/entitlement';
import {getEntitlementQuery} from './entitlementQueries';

/**
 * Refreshes the entitlement at launch, on foreground, on reconnection, at expiry, and when the
 * store reports a change.
 */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const {billing, clock} = services;
  const {refetch} = useQuery({
    ...getEntitlementQuery(services, useStore().uid),
    refetchInterval: ({state}) => getRefreshDelayMs(state.data, clock.getNow()),
  });
  useEffect(() => billing.subscribe(() => refetch()), [billing, refetch]);
}
