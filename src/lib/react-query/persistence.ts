import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../storage';

interface PersistenceOptions {
  storage: KeyValueStorage;
  key: string;
  /** Writes are throttled, so without this check one could follow the wipe at sign-out. */
  isWritable(): boolean;
}

function getCacheVersion({clientState}: PersistedClient): string {
  return clientState.queries.map(query => `${query.queryHash}@${query.state.dataUpdatedAt}`).join();
}

/** Persists, with no expiry, only the queries that use `PERSISTED_QUERY_OPTIONS`. */
export function createPersistOptions({
  storage,
  key,
  isWritable,
}: PersistenceOptions): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storagePersister = createAsyncStoragePersister({
    key,
    storage: {
      getItem: itemKey => storage.getItem(itemKey),
      setItem: async (itemKey, value) =>
        isWritable() ? storage.setItem(itemKey, value) : undefined,
      removeItem: itemKey => storage.removeItem(itemKey),
    },
  });
  let persistedVersion = '';

  return {
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose refetch failed, and with it the only offline copy.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: {
      ...storagePersister,
      // Every event of any query calls this; serializing an unchanged catalog would drop frames.
      async persistClient(client) {
        const version = getCacheVersion(client);
        if (version !== persistedVersion) {
          persistedVersion = version;
          await storagePersister.persistClient(client);
        }
      },
    },
  };
}
