import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {purchasePlan, restorePurchase, type PurchaseProblem} from '../../api/purchases';
import {useServices} from '../../contexts/ServicesContext';
import {playHaptic} from '../../lib/haptics';
import {showToast} from '../../lib/toast';
import type {PlanId} from '../../models/entitlement';
import {entitlementKeys} from './entitlementQueries';

export type {PurchaseProblem};

export interface PurchaseFlow {
  purchase(planId: PlanId): void;
  restore(): void;
  runningAction: 'purchase' | 'restore' | null;
  /** Why the last action did not unlock PRO. A cancellation is not a problem. */
  problem: PurchaseProblem | null;
}

type PurchaseRequest = {action: 'purchase'; planId: PlanId} | {action: 'restore'};

export function usePurchaseFlow(): PurchaseFlow {
  const {t} = useTranslation('paywall');
  const services = useServices();
  const queryClient = useQueryClient();
  const {mutate, isPending, variables, data} = useMutation({
    // A purchase must never be queued offline and started later without the user.
    networkMode: 'always',
    mutationFn: (request: PurchaseRequest) =>
      request.action === 'purchase'
        ? purchasePlan(services, request.planId)
        : restorePurchase(services),
    async onSuccess(outcome, {action}) {
      if (outcome.status === 'unlocked') {
        // A read that began before the purchase would overwrite the new value.
        await queryClient.cancelQueries({queryKey: entitlementKeys.current});
        queryClient.setQueryData(entitlementKeys.current, outcome.entitlement);
        playHaptic('success');
        showToast({tone: 'success', message: t(`unlocked.${action}`)});
      }
    },
  });
  const status = data?.status;
  return {
    purchase: planId => mutate({action: 'purchase', planId}),
    restore: () => mutate({action: 'restore'}),
    runningAction: isPending ? variables.action : null,
    problem: status && status !== 'unlocked' && status !== 'cancelled' ? status : null,
  };
}
