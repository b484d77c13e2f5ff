import type {AccountUser} from '../../api/auth';
import type {OpenedStore} from '../../db/openLocalStore';
import {createSessionStorage} from '../../db/userStorage';
import type {Observable} from '../../lib/observable';
import type {AppServices} from '../../lib/services';
import type {KeyValueStorage} from '../../lib/storage';
import {createFirestoreRemote} from '../firestoreRemote';
import {openSyncedStore} from '../openSyncedStore';
import type {SignInState, SyncEngine} from '../syncEngine';
import {startSyncScheduler} from '../syncScheduler';

export type SessionServices = Pick<
  AppServices,
  'firebase' | 'storage' | 'clock' | 'connectivity' | 'reminders'
>;

/** One user's open store, and the sync engine that runs for it. */
export interface UserSession {
  user: AccountUser;
  storage: KeyValueStorage;
  store: OpenedStore;
  engine: SyncEngine;
  close(): Promise<void>;
}

interface UserSessionOptions {
  user: AccountUser;
  services: SessionServices;
  signIn: Observable<SignInState>;
  isForeground: Observable<boolean>;
  onAccountDeleted(): void;
}

export async function openUserSession(options: UserSessionOptions): Promise<UserSession> {
  const {user, services, signIn, isForeground, onAccountDeleted} = options;
  const {clock, connectivity, firebase} = services;
  const storage = createSessionStorage(services.storage, user.uid);
  const {store, engine} = await openSyncedStore({
    uid: user.uid,
    storage,
    remote: createFirestoreRemote(firebase, user.uid),
    clock,
    connectivity,
    signIn,
    onAccountDeleted,
  });
  const stopScheduler = startSyncScheduler(engine, {store, connectivity, signIn, isForeground});
  return {
    user,
    storage,
    store,
    engine,
    async close() {
      stopScheduler();
      await store.close();
      storage.close();
    },
  };
}

/** A profile that is absent may be undownloaded or corrupt; only otherwise is setup needed. */
export function getProfileStatus({
  store,
  engine,
}: UserSession): 'downloading' | 'needsProfile' | 'ready' {
  const {profile, corruptPartitionKeys} = store.getSnapshot();
  if (profile) {
    return 'ready';
  }
  return engine.getSnapshot().hasRecentData && corruptPartitionKeys.length === 0
    ? 'needsProfile'
    : 'downloading';
}
