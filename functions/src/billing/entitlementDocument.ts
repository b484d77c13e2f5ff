import {Timestamp, type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {isEntitlementActive} from '../../../src/domain/entitlement';
import {entitlementDocumentSchema, type Entitlement} from '../../../src/models/entitlement';
import {queryBindings, type PurchaseBinding} from './purchaseDocuments';
import type {BillingDependencies} from './storeVerifier';

export async function readEntitlement(firestore: Firestore, uid: string): Promise<Entitlement> {
  return parseEntitlement(await firestore.doc(`entitlements/${uid}`).get());
}

/** Derives `entitlements/{uid}` from the account's purchase bindings, and returns it. */
export function writeEntitlement(
  {firestore, getNow}: BillingDependencies,
  uid: string,
): Promise<Entitlement> {
  const document = firestore.doc(`entitlements/${uid}`);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(document);
    const bindings = (await transaction.get(queryBindings(firestore, uid))).docs;
    const stored = parseEntitlement(snapshot);
    // An entitlement without `verifiedAt` was granted by an operator in the console.
    const isOperatorGrant =
      stored.verifiedAt === undefined && isEntitlementActive(stored, getNow());
    if (bindings.length === 0 && (!snapshot.exists || isOperatorGrant)) {
      return stored;
    }
    const entitlement = mergeBindings(bindings.map(binding => binding.data()));
    const {expiresAt, verifiedAt} = entitlement;
    transaction.set(document, {
      ...entitlement,
      ...(expiresAt !== undefined && {expiresAt: Timestamp.fromMillis(expiresAt)}),
      ...(verifiedAt !== undefined && {verifiedAt: Timestamp.fromMillis(verifiedAt)}),
    });
    return entitlement;
  });
}

function parseEntitlement(snapshot: DocumentSnapshot): Entitlement {
  return snapshot.exists ? entitlementDocumentSchema.parse(snapshot.data()) : {pro: false};
}

/** Takes the subscription that lasts longest, and the oldest verification time of them all. */
function mergeBindings(bindings: PurchaseBinding[]): Entitlement {
  const entitlements = bindings.map(binding => binding.entitlement);
  if (entitlements.length === 0) {
    return {pro: false};
  }
  const [longest] = entitlements
    .filter(entitlement => entitlement.pro)
    .sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
  const verifiedAt = Math.min(...entitlements.map(entitlement => entitlement.verifiedAt));
  return {pro: false, ...longest, verifiedAt};
}
