import {useMemo} from 'react';
import * as authApi from '../api/auth';
import {useServices} from '../contexts/ServicesContext';
import {SessionContext} from '../contexts/SessionContext';
import {useRequiredContext} from '../contexts/useRequiredContext';
import type {Credentials, PasswordChange} from '../models/credentials';

/** Deleting ten years of records takes the server about half a minute. */
const DELETION_TIMEOUT_MS = 180_000;

/** Each action that reaches the server rejects with an `AuthError`. */
export interface AuthActions {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  resetPassword(email: string): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  /** Wipes the user's data from this device, including changes that have not been pushed. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then wipes this device. */
  deleteAccount(password: string): Promise<void>;
}

export function useAuthActions(): AuthActions {
  const {auth, functions} = useServices().firebase;
  const controller = useRequiredContext(SessionContext);

  return useMemo(() => {
    function getUser(): authApi.AccountUser {
      const {session} = controller.getSnapshot();
      if (!session) {
        throw new Error('This action requires an open session');
      }
      return session.user;
    }

    return {
      async signUp(credentials) {
        await authApi.signUp(auth, credentials);
        await controller.reconcile();
      },
      async signIn(credentials) {
        await authApi.signIn(auth, credentials);
        await controller.reconcile();
      },
      resetPassword: email => authApi.resetPassword(auth, email),
      changePassword: change => authApi.changePassword(auth, getUser(), change),
      signOut: () => controller.endSession(getUser().uid, 'signOut'),
      async deleteAccount(password) {
        const user = getUser();
        await authApi.confirmPassword(auth, user, password);
        await authApi.requestAccountDeletion(functions, DELETION_TIMEOUT_MS);
        await controller.endSession(user.uid, 'accountDeleted');
      },
    };
  }, [auth, functions, controller]);
}
