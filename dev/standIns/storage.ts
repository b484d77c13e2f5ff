import type {KeyValueStorage} from '../../src/lib/storage';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored values, for inspection and for planting corrupt data. */
  readonly entries: Map<string, string>;
  /** Makes `setItem` reject while `isFailing` is true, as on a full disk. */
  setWritesFailing(isFailing: boolean): void;
}

export function createMemoryStorage(): MemoryStorage {
  const entries = new Map<string, string>();
  let areWritesFailing = false;

  return {
    entries,
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      if (areWritesFailing) {
        throw new Error(`Cannot write key ${key}: the disk is full`);
      }
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null] as const),
    async multiRemove(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}
