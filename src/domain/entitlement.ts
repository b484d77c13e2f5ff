import type {Entitlement} from '../models/entitlement';
import {MS_PER_DAY, MS_PER_HOUR} from './dates';

export const VERIFICATION_INTERVAL_MS = MS_PER_DAY;
const MIN_REFRESH_DELAY_MS = 60 * 1000;
const MAX_REFRESH_DELAY_MS = MS_PER_HOUR;

/** Returns whether `entitlement` grants PRO at `nowMs`, however long ago it was verified. */
export function isEntitlementActive(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.pro && entitlement.expiresAt !== undefined && nowMs < entitlement.expiresAt;
}

/** Returns whether `entitlement` has passed `expiresAt` and the store may have renewed it. */
function isRenewalUnconfirmed(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.pro && !isEntitlementActive(entitlement, nowMs);
}

/** Returns whether to ask the store again: at expiry, and daily for anyone who has subscribed. */
export function isVerificationDue(entitlement: Entitlement, nowMs: number): boolean {
  const {verifiedAt} = entitlement;
  const isStale = verifiedAt !== undefined && nowMs - verifiedAt >= VERIFICATION_INTERVAL_MS;
  return isStale || isRenewalUnconfirmed(entitlement, nowMs);
}

/** Returns how long an open app waits before it reads the entitlement again. */
export function getRefreshDelayMs(entitlement: Entitlement | undefined, nowMs: number): number {
  if (!entitlement) {
    return MIN_REFRESH_DELAY_MS;
  }
  const remainingMs = (entitlement.expiresAt ?? Infinity) - nowMs;
  return remainingMs > 0 ? Math.min(remainingMs, MAX_REFRESH_DELAY_MS) : MIN_REFRESH_DELAY_MS;
}
