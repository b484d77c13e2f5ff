import type {Entitlement} from '../models/entitlement';

export const VERIFICATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Returns whether `entitlement` grants PRO at `nowMs`, however long ago it was verified. */
export function isEntitlementActive(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.pro && entitlement.expiresAt !== undefined && nowMs < entitlement.expiresAt;
}

/** Returns whether `entitlement` has passed `expiresAt` and the store may have renewed it. */
export function isRenewalUnconfirmed(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.pro && !isEntitlementActive(entitlement, nowMs);
}

/** Returns whether to ask the store again: at expiry, and daily for anyone who has subscribed. */
export function isVerificationDue(entitlement: Entitlement, nowMs: number): boolean {
  const {verifiedAt} = entitlement;
  const isStale = verifiedAt !== undefined && nowMs - verifiedAt >= VERIFICATION_INTERVAL_MS;
  return isStale || isRenewalUnconfirmed(entitlement, nowMs);
}
