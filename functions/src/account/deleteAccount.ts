import {FirebaseAuthError, type Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/v2/https';
import {createCallableError} from '../callable/callableError';
import {INSTANCE_LIMITS, requireAuth, type Callable} from '../callable/createCallable';
import {deleteAccountData, isAccountDeleted, markAccountDeleted} from './accountData';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;
const TIMEOUT_SECONDS = 540;

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/** Starting a deletion requires a recent password entry; resuming an interrupted one does not. */
export function createDeleteAccount(firestore: Firestore, auth: Auth): Callable<null> {
  return onCall({...INSTANCE_LIMITS, timeoutSeconds: TIMEOUT_SECONDS}, async request => {
    const {uid, token} = requireAuth(request);
    const isSignInRecent = Date.now() / 1000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
    if (!isSignInRecent && !(await isAccountDeleted(firestore, uid))) {
      throw createCallableError('recent_sign_in_required');
    }
    await markAccountDeleted(firestore, uid);
    await deleteAccountData(firestore, uid);
    await deleteAuthUser(auth, uid);
    return null;
  });
}
