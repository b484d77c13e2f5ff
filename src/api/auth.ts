import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';
import type {Functions} from 'firebase/functions';
import {z} from 'zod/v3';
import {
  AuthError,
  type AuthErrorReason,
  type Credentials,
  type PasswordChange,
} from '../models/credentials';
import {callFunction} from './callFunction';

// With email enumeration protection a wrong password and an unknown email share one code, and
// without it they have two. All three map to one reason.
const ERROR_REASONS: Record<string, AuthErrorReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'userDisabled',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
};

export interface AccountUser {
  uid: string;
  email: string;
}

export function getFirebaseErrorCode(error: unknown): string {
  return error instanceof FirebaseError ? error.code : 'unknown';
}

function throwAuthError(error: unknown): never {
  throw new AuthError(ERROR_REASONS[getFirebaseErrorCode(error)] ?? 'unknown', error);
}

export async function signUp(auth: Auth, {email, password}: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email.trim(), password).catch(throwAuthError);
}

export async function signIn(auth: Auth, {email, password}: Credentials): Promise<User> {
  const {user} = await signInWithEmailAndPassword(auth, email.trim(), password).catch(
    throwAuthError,
  );
  return user;
}

/** Resolves for an unknown email too, so that the form does not reveal who has an account. */
export async function resetPassword(auth: Auth, email: string): Promise<void> {
  await sendPasswordResetEmail(auth, email.trim()).catch(error => {
    if (getFirebaseErrorCode(error) !== 'auth/user-not-found') {
      throwAuthError(error);
    }
  });
}

/** Signs in again, which also works when the previous sign-in has expired. */
export async function confirmPassword(
  auth: Auth,
  account: AccountUser,
  password: string,
): Promise<User> {
  const user = await signIn(auth, {email: account.email, password});
  if (user.uid !== account.uid) {
    throw new AuthError('invalidCredentials');
  }
  return user;
}

export async function changePassword(
  auth: Auth,
  account: AccountUser,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const user = await confirmPassword(auth, account, currentPassword);
  await updatePassword(user, newPassword).catch(throwAuthError);
}

/** The server keeps deleting after `timeoutMs` has passed. */
export async function requestAccountDeletion(
  functions: Functions,
  timeoutMs: number,
): Promise<void> {
  await callFunction(functions, 'deleteAccount', null, {resultSchema: z.null(), timeoutMs}).catch(
    error => {
      throw new AuthError(error.reason === 'unreachable' ? 'network' : 'unknown', error);
    },
  );
}
