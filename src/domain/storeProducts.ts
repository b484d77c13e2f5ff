import type {PlanId} from '../models/entitlement';

/** Three auto-renewable subscriptions in one App Store subscription group. */
export const APP_STORE_PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'tickset.pro.annual',
  quarterly: 'tickset.pro.quarterly',
  monthly: 'tickset.pro.monthly',
};

/** One Play subscription. Its three base plans are named by `PlanId`. */
export const PLAY_PRODUCT_ID = 'tickset.pro';

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = {annual: 12, quarterly: 3, monthly: 1};
