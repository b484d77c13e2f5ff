import type {UseQueryOptions} from '@tanstack/react-query';
import {fetchEntitlement, type EntitlementServices} from '../../api/entitlements';
import {PERSISTED_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {Entitlement} from '../../models/entitlement';

export const entitlementKeys = {
  current: ['entitlement'] as const,
  plans: ['billingPlans'] as const,
};

/** The persisted result is the entitlement cache. Offline, it applies until its `expiresAt`. */
export function getEntitlementQuery(
  services: EntitlementServices,
  uid: string,
): UseQueryOptions<Entitlement> {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: entitlementKeys.current,
    queryFn: () => fetchEntitlement(services, uid),
  };
}
