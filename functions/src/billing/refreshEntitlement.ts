import {logger} from 'firebase-functions/v2';
import type {Entitlement, PurchaseReference} from '../../../src/models/entitlement';
import {writeEntitlement} from './entitlementDocument';
import {queryBindings} from './purchaseDocuments';
import {recordPurchase} from './recordPurchase';
import type {BillingDependencies} from './storeVerifier';

/**
 * Asks the stores again about each purchase bound to `uid`, except `verifiedPurchase`. If a store
 * gives no answer, its last answer applies until `expiresAt`.
 */
export async function refreshEntitlement(
  dependencies: BillingDependencies,
  uid: string,
  verifiedPurchase?: PurchaseReference,
): Promise<Entitlement> {
  const bindings = await queryBindings(dependencies.firestore, uid).get();
  for (const binding of bindings.docs) {
    const {purchase} = binding.data();
    if (purchase.purchaseId !== verifiedPurchase?.purchaseId) {
      await recordPurchase(dependencies, uid, purchase).catch((error: unknown) => {
        logger.error(`verification of a ${purchase.store} purchase failed`, error);
      });
    }
  }
  return writeEntitlement(dependencies, uid);
}
