import {logger} from 'firebase-functions/v2';
import {isEntitlementActive} from '../../../src/domain/entitlement';
import type {PurchaseReference, PurchaseStatus, StoreId} from '../../../src/models/entitlement';
import {createCallableError} from '../callable/callableError';
import {writeEntitlement} from './entitlementDocument';
import {getBindingDocument, queryAccountTokens, type PurchaseBinding} from './purchaseDocuments';
import type {BillingDependencies, StoreSubscription} from './storeVerifier';

interface BindingResult {
  binding: PurchaseBinding;
  /** Every account that gained or lost the subscription. */
  affectedUids: Set<string>;
}

/**
 * Asks the store about `purchase`, stores the answer in its binding, and updates the entitlement of
 * each account that it concerns. Rejects, changing nothing, if the store gives no answer.
 */
export async function recordPurchase(
  dependencies: BillingDependencies,
  callerUid: string,
  purchase: PurchaseReference,
): Promise<PurchaseStatus> {
  const verifier = dependencies.getStoreVerifiers()[purchase.store];
  if (!verifier) {
    throw createCallableError('store_unconfigured', {store: purchase.store});
  }
  const subscription = await verifier.getSubscription(purchase.purchaseId);
  if (!subscription) {
    await getBindingDocument(dependencies.firestore, purchase).delete();
    return 'unknown';
  }
  if (subscription.status === 'pending') {
    return 'pending';
  }

  const {binding, affectedUids} = await bindSubscription(
    dependencies,
    callerUid,
    purchase.store,
    subscription,
  );
  await Promise.all([...affectedUids].map(uid => writeEntitlement(dependencies, uid)));
  // The purchase is already granted, and the next verification acknowledges it if this fails.
  await subscription.acknowledge?.().catch(error => logger.error('acknowledgement failed', error));

  if (binding.isReplaced || !isEntitlementActive(binding.entitlement, dependencies.getNow())) {
    return 'inactive';
  }
  return binding.uid === callerUid ? 'active' : 'other_account';
}

/**
 * The owner is the account that paid, which the store's account token names. Without a live token
 * (a promo code, a deleted account) it is the account that first presented the purchase.
 */
function bindSubscription(
  {firestore, getNow}: BillingDependencies,
  callerUid: string,
  store: StoreId,
  subscription: StoreSubscription,
): Promise<BindingResult> {
  const {purchaseId, accountToken, replacedPurchaseId} = subscription;
  const document = getBindingDocument(firestore, {store, purchaseId});

  return firestore.runTransaction(async transaction => {
    const previous = (await transaction.get(document)).data();
    const tokens = accountToken
      ? await transaction.get(queryAccountTokens(firestore, 'accountToken', accountToken))
      : undefined;
    const replaced = replacedPurchaseId
      ? await transaction.get(
          getBindingDocument(firestore, {store, purchaseId: replacedPurchaseId}),
        )
      : undefined;
    const replacedUid = replaced?.data()?.uid;
    const uid = tokens?.docs[0]?.data().uid ?? previous?.uid ?? replacedUid ?? callerUid;

    const binding: PurchaseBinding = {
      kind: 'binding',
      uid,
      purchase: {store, purchaseId},
      entitlement: createEntitlement(store, subscription, getNow()),
      isReplaced: previous?.isReplaced ?? false,
    };
    transaction.set(document, binding);
    if (replaced?.exists) {
      transaction.update(replaced.ref, {isReplaced: true});
    }
    return {binding, affectedUids: new Set([uid, previous?.uid ?? uid, replacedUid ?? uid])};
  });
}

function createEntitlement(
  store: StoreId,
  {status, plan, expiresAt, renewal}: StoreSubscription,
  verifiedAt: number,
): PurchaseBinding['entitlement'] {
  return status === 'active' && expiresAt !== undefined
    ? {pro: true, plan, expiresAt, store, renewal, verifiedAt}
    : {pro: false, verifiedAt};
}
