import {createHash, randomUUID} from 'node:crypto';
import type {DocumentReference, Firestore, Query} from 'firebase-admin/firestore';
import type {Entitlement, PurchaseReference} from '../../../src/models/entitlement';

// `purchases` holds two kinds of document. Both have a `uid`, by which account deletion finds them.

/** Binds one store subscription to one account. */
export interface PurchaseBinding {
  kind: 'binding';
  uid: string;
  purchase: PurchaseReference;
  /** What the subscription granted when the store last answered. */
  entitlement: Entitlement & {verifiedAt: number};
  /** True once a later subscription supersedes this one. */
  isReplaced: boolean;
}

/** Maps the UUID that a store keeps with a purchase back to its account. */
interface AccountToken {
  kind: 'account_token';
  uid: string;
  accountToken: string;
}

export function getBindingDocument(
  firestore: Firestore,
  {store, purchaseId}: PurchaseReference,
): DocumentReference<PurchaseBinding> {
  // A Play token can exceed the length limit of a document id.
  const documentId = createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
  return firestore.collection('purchases').doc(documentId) as DocumentReference<PurchaseBinding>;
}

export function queryBindings(firestore: Firestore, uid: string): Query<PurchaseBinding> {
  return firestore
    .collection('purchases')
    .where('kind', '==', 'binding')
    .where('uid', '==', uid)
    .where('isReplaced', '==', false) as Query<PurchaseBinding>;
}

export function queryAccountTokens(
  firestore: Firestore,
  field: 'uid' | 'accountToken',
  value: string,
): Query<AccountToken> {
  return firestore
    .collection('purchases')
    .where('kind', '==', 'account_token')
    .where(field, '==', value)
    .limit(1) as Query<AccountToken>;
}

/** Concurrent first calls may issue two tokens. Both map to `uid`, so either one works. */
export async function getOrCreateAccountToken(firestore: Firestore, uid: string): Promise<string> {
  const [existingToken] = (await queryAccountTokens(firestore, 'uid', uid).get()).docs;
  if (existingToken) {
    return existingToken.data().accountToken;
  }
  const token: AccountToken = {kind: 'account_token', uid, accountToken: randomUUID()};
  await firestore.collection('purchases').add(token);
  return token.accountToken;
}
