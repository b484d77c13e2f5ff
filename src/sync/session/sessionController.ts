import {onAuthStateChanged, signOut} from 'firebase/auth';
import {requestAccountDeletion, type AccountUser} from '../../api/auth';
import {readLastUser, removeLastUser, saveLastUser} from '../../db/lastUser';
import {removeUserKeys} from '../../db/userStorage';
import {applyChanges, createObservable, type Observable} from '../../lib/observable';
import {createSerialQueue} from '../../lib/serialQueue';
import type {SignInState} from '../syncEngine';
import {
  getProfileStatus,
  openUserSession,
  type SessionServices,
  type UserSession,
} from './userSession';

const DELETION_RESUME_TIMEOUT_MS = 10_000;

export type SessionStatus =
  'loading' | 'failed' | 'signedOut' | 'downloading' | 'needsProfile' | 'ready';
export type SessionEndReason = 'signOut' | 'accountDeleted';

export interface SessionState {
  status: SessionStatus;
  session: UserSession | null;
  isSignInExpired: boolean;
  /** Why the previous session of this launch ended. Null while one is open. */
  endReason: SessionEndReason | null;
}

export interface SessionController extends Observable<SessionState> {
  /** Opens the last user's data, then follows Firebase Auth. Returns the stop function. */
  start(): () => void;
  /** Opens the session that the stored user and Firebase Auth call for, if it is not open. */
  reconcile(): Promise<void>;
  /** Wipes the data of `uid` from this device and signs out, if that user's session is open. */
  endSession(uid: string, reason: SessionEndReason): Promise<void>;
}

export function createSessionController(
  services: SessionServices,
  isForeground: Observable<boolean>,
): SessionController {
  const {storage, reminders} = services;
  const {auth, functions} = services.firebase;
  const enqueue = createSerialQueue();
  const signIn = createObservable<SignInState>('unknown');
  const state = createObservable<SessionState>({
    status: 'loading',
    session: null,
    isSignInExpired: false,
    endReason: null,
  });
  let hasAuthLoaded = false;

  function updateState(changes: Partial<SessionState>): void {
    state.setSnapshot(applyChanges(state.getSnapshot(), changes));
  }

  function updateSignIn(uid: string): void {
    if (hasAuthLoaded) {
      signIn.setSnapshot(auth.currentUser?.uid === uid ? 'active' : 'expired');
    }
    updateState({isSignInExpired: signIn.getSnapshot() === 'expired'});
  }

  async function closeSession(): Promise<void> {
    const {session} = state.getSnapshot();
    if (session) {
      updateState({status: 'loading', session: null, isSignInExpired: false});
      await session.close();
    }
  }

  async function openSession(user: AccountUser): Promise<void> {
    const onAccountDeleted = (): Promise<void> => handleAccountDeletion(user.uid);
    const session = await openUserSession({user, services, signIn, isForeground, onAccountDeleted});
    const updateStatus = (): void => {
      if (state.getSnapshot().session === session) {
        updateState({status: getProfileStatus(session)});
      }
    };
    session.store.subscribe(updateStatus);
    session.engine.subscribe(updateStatus);
    updateState({status: getProfileStatus(session), session, endReason: null});
  }

  // A notification that cannot be cancelled must not keep the user from signing out.
  async function cancelReminders(): Promise<void> {
    const occurrences = await reminders.listPending().catch(() => []);
    await Promise.allSettled(occurrences.map(occurrence => reminders.cancel(occurrence.id)));
  }

  async function wipeDevice(uid: string): Promise<void> {
    await removeUserKeys(storage, uid);
    await cancelReminders();
    await signOut(auth);
    await removeLastUser(storage);
  }

  // A null Auth user never closes a session: an outage at launch also signs the SDK out.
  async function openCurrentUser(): Promise<void> {
    let lastUser = await readLastUser(storage);
    if (lastUser?.isWipePending) {
      await wipeDevice(lastUser.uid);
      lastUser = undefined;
    }
    const {currentUser} = auth;
    const openUser = state.getSnapshot().session?.user;
    const user = currentUser
      ? {uid: currentUser.uid, email: currentUser.email ?? ''}
      : (openUser ?? lastUser);
    if (!user) {
      updateState({status: 'signedOut'});
      return;
    }
    if (user.uid !== openUser?.uid) {
      await closeSession();
      if (user.uid !== lastUser?.uid) {
        await saveLastUser(storage, user);
      }
      await openSession(user);
    }
    updateSignIn(user.uid);
  }

  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    return enqueue(() =>
      transition().catch(async () => {
        await closeSession();
        updateState({status: 'failed'});
      }),
    );
  }

  const reconcile = (): Promise<void> => enqueueTransition(openCurrentUser);

  function endSession(uid: string, endReason: SessionEndReason): Promise<void> {
    return enqueueTransition(async () => {
      const user = state.getSnapshot().session?.user;
      if (user?.uid === uid) {
        // On a full disk the flag cannot be stored, and the wipe must still run.
        await saveLastUser(storage, {...user, isWipePending: true}).catch(() => undefined);
        await closeSession();
        await wipeDevice(uid);
        updateState({status: 'signedOut', endReason});
      }
    });
  }

  async function handleAccountDeletion(uid: string): Promise<void> {
    if (auth.currentUser?.uid === uid) {
      // The deletion may have been interrupted. If this call fails too, the next sign-in repeats it.
      await requestAccountDeletion(functions, DELETION_RESUME_TIMEOUT_MS).catch(() => undefined);
    }
    await endSession(uid, 'accountDeleted');
  }

  return {
    getSnapshot: state.getSnapshot,
    subscribe: state.subscribe,
    reconcile,
    endSession,
    start() {
      void reconcile();
      const unsubscribe = onAuthStateChanged(auth, () => {
        hasAuthLoaded = true;
        void reconcile();
      });
      return () => {
        unsubscribe();
        void enqueue(closeSession);
      };
    },
  };
}
