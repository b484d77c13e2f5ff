import {doc, getDoc} from 'firebase/firestore/lite';
import {isEntitlementActive, isVerificationDue} from '../domain/entitlement';
import type {StorePurchase} from '../lib/billing/billing';
import type {AppServices} from '../lib/services';
import {
  entitlementDocumentSchema,
  verifyPurchaseResponseSchema,
  type Entitlement,
  type VerifyPurchaseResponse,
} from '../models/entitlement';
import {callFunction} from './callFunction';
import {withTimeout} from './withTimeout';

export type EntitlementServices = Pick<AppServices, 'firebase' | 'billing' | 'clock'>;

/** Has the server verify `purchase` and the account's earlier purchases, then finishes it. */
export async function verifyPurchase(
  {firebase, billing}: EntitlementServices,
  purchase: StorePurchase | null,
): Promise<VerifyPurchaseResponse> {
  const request = purchase
    ? {purchase: {store: purchase.store, purchaseId: purchase.purchaseId}}
    : {};
  const response = await callFunction(firebase.functions, 'verifyPurchase', request, {
    resultSchema: verifyPurchaseResponseSchema,
  });
  const isRecorded = response.purchaseStatus !== 'pending' && response.purchaseStatus !== 'unknown';
  if (purchase && isRecorded) {
    await billing.finishPurchase(purchase);
  }
  return response;
}

/**
 * Returns the server's entitlement, after verification if that is due or if the device's store
 * holds a purchase that the server may not have, such as one interrupted by a crash.
 */
export async function fetchEntitlement(
  services: EntitlementServices,
  uid: string,
): Promise<Entitlement> {
  const [snapshot, purchase] = await Promise.all([
    withTimeout(getDoc(doc(services.firebase.firestore, 'entitlements', uid))),
    // A phone whose store is signed out can still use PRO that was bought on another one.
    services.billing.getEntitlement().catch(() => null),
  ]);
  const stored = snapshot.exists()
    ? entitlementDocumentSchema.parse(snapshot.data())
    : {pro: false};
  const nowMs = services.clock.getNow();
  const hasNewPurchase =
    purchase !== null && (!purchase.isAcknowledged || !isEntitlementActive(stored, nowMs));
  if (!hasNewPurchase && !isVerificationDue(stored, nowMs)) {
    return stored;
  }
  // If the store gives no answer, the stored value applies until its `expiresAt`.
  return verifyPurchase(services, purchase).then(
    response => response.entitlement,
    () => stored,
  );
}
