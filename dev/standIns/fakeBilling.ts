import type {Billing, BillingPlan, StorePurchase} from '../../src/lib/billing/billing';
import {formatFakePurchaseId} from './fakePurchaseId';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'pending'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  getOutcome(): BillingOutcome;
  /** Sets the result of later purchases. `succeed` also approves a pending purchase. */
  setOutcome(outcome: BillingOutcome): void;
}

const PLANS: BillingPlan[] = [
  {id: 'annual', displayPrice: '$59.99', priceMicros: 59_990_000, currencyCode: 'USD'},
  {id: 'quarterly', displayPrice: '$23.99', priceMicros: 23_990_000, currencyCode: 'USD'},
  {id: 'monthly', displayPrice: '$9.99', priceMicros: 9_990_000, currencyCode: 'USD'},
];

/** Returns an in-memory store whose purchases only the fake verifier in `dev/functions` accepts. */
export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();
  let outcome: BillingOutcome = 'succeed';
  let currentPurchase: StorePurchase | null = null;
  let pendingPurchase: StorePurchase | null = null;

  return {
    store: 'app_store',
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
      if (outcome === 'succeed' && pendingPurchase) {
        currentPurchase = pendingPurchase;
        pendingPurchase = null;
        listeners.forEach(listener => listener());
      }
    },
    getPlans: async () => PLANS,
    async purchase(planId, accountToken) {
      const purchase: StorePurchase = {
        store: 'app_store',
        purchaseId: formatFakePurchaseId({planId, purchasedAtMs: Date.now(), accountToken}),
        isAcknowledged: false,
      };
      switch (outcome) {
        case 'succeed':
          currentPurchase = purchase;
          return {status: 'purchased', purchase};
        case 'pending':
          pendingPurchase = purchase;
          return {status: 'pending'};
        case 'cancel':
          return {status: 'cancelled'};
        case 'fail':
          throw new Error(`purchase of planId ${planId} failed because outcome is "fail"`);
      }
    },
    restore: async () => currentPurchase,
    getEntitlement: async () => currentPurchase,
    async finishPurchase(purchase) {
      currentPurchase = {...purchase, isAcknowledged: true};
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
