import type {Firestore} from 'firebase-admin/firestore';

export async function isAccountDeleted(firestore: Firestore, uid: string): Promise<boolean> {
  const marker = await firestore.doc(`deletedAccounts/${uid}`).get();
  return marker.exists;
}

/** Writes the permanent marker that makes the rules and the callables refuse the account. */
export async function markAccountDeleted(firestore: Firestore, uid: string): Promise<void> {
  await firestore.doc(`deletedAccounts/${uid}`).set({});
}

/** Deletes every document of the account except its deletion marker. Idempotent. */
export async function deleteAccountData(firestore: Firestore, uid: string): Promise<void> {
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await firestore.doc(`entitlements/${uid}`).delete();
  const purchases = await firestore.collection('purchases').where('uid', '==', uid).get();
  await Promise.all(purchases.docs.map(purchase => purchase.ref.delete()));
}
