import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {BillingPlan} from '../../lib/billing/billing';
import {entitlementKeys} from './entitlementQueries';

/** Returns the plans with the store's current prices. The data is never an empty list. */
export function usePlans(): UseQueryResult<BillingPlan[]> {
  const {billing} = useServices();
  return useQuery({
    queryKey: entitlementKeys.plans,
    async queryFn() {
      const plans = await billing.getPlans();
      if (plans.length === 0) {
        throw new Error(`store ${billing.store} has no plan on sale`);
      }
      return plans;
    },
  });
}
