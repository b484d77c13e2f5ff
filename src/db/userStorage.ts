import type {KeyValueStorage} from '../lib/storage';
import {forEachChunk} from './chunks';
import {getUserKeyPrefix} from './storageKeys';

/** SQLite on older Android versions binds at most 999 parameters. */
const REMOVAL_CHUNK_SIZE = 500;

export interface SessionStorage extends KeyValueStorage {
  /** Discards later writes to the user's keys, so that a late write cannot outlive a wipe. */
  close(): void;
}

export function createSessionStorage(storage: KeyValueStorage, uid: string): SessionStorage {
  const keyPrefix = getUserKeyPrefix(uid);
  let isClosed = false;
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) =>
      isClosed && key.startsWith(keyPrefix) ? Promise.resolve() : storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: keys => storage.multiGet(keys),
    multiRemove: keys => storage.multiRemove(keys),
    close() {
      isClosed = true;
    },
  };
}

/** Removes the user's records, health samples and caches. */
export async function removeUserKeys(storage: KeyValueStorage, uid: string): Promise<void> {
  const keyPrefix = getUserKeyPrefix(uid);
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  await forEachChunk(keys, REMOVAL_CHUNK_SIZE, chunk => storage.multiRemove(chunk));
}
