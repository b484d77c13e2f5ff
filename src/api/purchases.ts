import {isEntitlementActive} from '../domain/entitlement';
import type {StorePurchase} from '../lib/billing/billing';
import type {Entitlement, PlanId} from '../models/entitlement';
import {verifyPurchase, type EntitlementServices} from './entitlements';

export type PurchaseProblem =
  | 'pending'
  | 'otherAccount'
  | 'nothingToRestore'
  /** The server could not verify a purchase, so none was started. */
  | 'unavailable'
  /** The store has taken the payment and the server has not confirmed it yet. */
  | 'unverified'
  | 'purchaseFailed'
  | 'restoreFailed';

export type PurchaseOutcome =
  {status: 'unlocked'; entitlement: Entitlement} | {status: 'cancelled' | PurchaseProblem};

/** Buys `planId`. It contacts the server first, so nobody pays twice or pays for nothing. */
export async function purchasePlan(
  services: EntitlementServices,
  planId: PlanId,
): Promise<PurchaseOutcome> {
  const {billing, clock} = services;
  const currentPurchase = await billing.getEntitlement().catch(() => null);
  const account = await verifyPurchase(services, currentPurchase).catch(() => null);
  if (!account?.configuredStores.includes(billing.store)) {
    return {status: 'unavailable'};
  }
  if (isEntitlementActive(account.entitlement, clock.getNow())) {
    return {status: 'unlocked', entitlement: account.entitlement};
  }
  if (account.purchaseStatus === 'other_account') {
    return {status: 'otherAccount'};
  }

  const result = await billing.purchase(planId, account.accountToken).catch(() => null);
  if (!result) {
    return {status: 'purchaseFailed'};
  }
  if (result.status !== 'purchased') {
    return {status: result.status};
  }
  return (
    (await submitPurchase(services, result.purchase).catch(() => null)) ?? {status: 'unverified'}
  );
}

export async function restorePurchase(services: EntitlementServices): Promise<PurchaseOutcome> {
  try {
    const purchase = await services.billing.restore();
    return (await submitPurchase(services, purchase)) ?? {status: 'nothingToRestore'};
  } catch {
    return {status: 'restoreFailed'};
  }
}

/** Resolves to null if the server finds no subscription in force. */
async function submitPurchase(
  services: EntitlementServices,
  purchase: StorePurchase | null,
): Promise<PurchaseOutcome | null> {
  const {entitlement, purchaseStatus} = await verifyPurchase(services, purchase);
  if (isEntitlementActive(entitlement, services.clock.getNow())) {
    return {status: 'unlocked', entitlement};
  }
  if (purchaseStatus === 'other_account') {
    return {status: 'otherAccount'};
  }
  return purchaseStatus === 'pending' ? {status: 'pending'} : null;
}
