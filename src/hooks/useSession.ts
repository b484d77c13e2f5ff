import {useSyncExternalStore} from 'react';
import type {AccountUser} from '../api/auth';
import {SessionContext} from '../contexts/SessionContext';
import {useRequiredContext} from '../contexts/useRequiredContext';
import type {SessionEndReason, SessionStatus} from '../sync/session/sessionController';

export interface Session {
  status: SessionStatus;
  /** Non-null while a store is open. */
  user: AccountUser | null;
  /** True if changes cannot sync until the user signs in again. The app stays usable. */
  isSignInExpired: boolean;
  endReason: SessionEndReason | null;
  /** Opens the store again after the status `failed`. */
  retry(): void;
}

export function useSession(): Session {
  const controller = useRequiredContext(SessionContext);
  const {session, ...state} = useSyncExternalStore(controller.subscribe, controller.getSnapshot);
  return {...state, user: session?.user ?? null, retry: controller.reconcile};
}
