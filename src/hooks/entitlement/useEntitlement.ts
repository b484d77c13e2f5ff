import {useQuery} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {isEntitlementActive} from '../../domain/entitlement';
import type {Entitlement} from '../../models/entitlement';
import {getEntitlementQuery} from './entitlementQueries';

const FREE_ENTITLEMENT: Entitlement = {pro: false};

export interface EntitlementState {
  isPro: boolean;
  /** True while the answer is unknown: before the first read, and while a renewal is checked. */
  isLoading: boolean;
  entitlement: Entitlement;
  /** Reads the server's value again. Call it when the server refuses a PRO request. */
  refresh(): void;
}

/** Reads the entitlement cache, which `useEntitlementRefresh` keeps current. */
export function useEntitlement(): EntitlementState {
  const services = useServices();
  const {clock} = services;
  const {data, isFetching, refetch} = useQuery({
    ...getEntitlementQuery(services, useStore().uid),
    refetchOnMount: false,
  });
  const entitlement = data ?? FREE_ENTITLEMENT;
  const isPro = useSyncExternalStore(clock.subscribe, () =>
    isEntitlementActive(entitlement, clock.getNow()),
  );
  const refresh = useCallback(() => {
    refetch();
  }, [refetch]);
  const isUnconfirmed = data === undefined || (data.pro && !isPro);
  return {isPro, isLoading: isUnconfirmed && isFetching, entitlement, refresh};
}
