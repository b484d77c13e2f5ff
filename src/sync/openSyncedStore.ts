import {openLocalStore, type OpenedStore} from '../db/openLocalStore';
import type {KeyValueStorage} from '../lib/storage';
import {openPullCursors} from './pullCursors';
import {createSyncEngine, type SyncDependencies, type SyncEngine} from './syncEngine';

interface SyncedStoreOptions extends Omit<SyncDependencies, 'store' | 'cursors'> {
  uid: string;
  storage: KeyValueStorage;
}

/** Opens the store of `uid` and creates its sync engine, which runs only when it is called. */
export async function openSyncedStore({
  uid,
  storage,
  ...dependencies
}: SyncedStoreOptions): Promise<{store: OpenedStore; engine: SyncEngine}> {
  const cursors = await openPullCursors(storage, uid);
  const store = await openLocalStore({uid, storage, clock: dependencies.clock});
  return {store, engine: createSyncEngine({...dependencies, store, cursors})};
}
