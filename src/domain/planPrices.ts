import type {PlanId} from '../models/entitlement';
import {PLAN_MONTH_COUNTS} from './storeProducts';

interface PlanPrice {
  id: PlanId;
  priceMicros: number;
}

/** Returns the cost of one month of `plan`, in currency units. */
export function getMonthlyPrice(plan: PlanPrice): number {
  return plan.priceMicros / 1_000_000 / PLAN_MONTH_COUNTS[plan.id];
}

/** Returns the saving against the monthly plan, rounded down so that it is never overstated. */
export function getSavingPercent(plan: PlanPrice, plans: readonly PlanPrice[]): number {
  const monthlyPlan = plans.find(candidate => candidate.id === 'monthly');
  if (!monthlyPlan) {
    return 0;
  }
  const fullPriceMicros = monthlyPlan.priceMicros * PLAN_MONTH_COUNTS[plan.id];
  return Math.max(0, Math.floor((100 * (fullPriceMicros - plan.priceMicros)) / fullPriceMicros));
}
