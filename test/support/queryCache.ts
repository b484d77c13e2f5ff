import type {QueryKey} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {getUserKey} from '../../src/db/storageKeys';
import {createPersistOptions} from '../../src/lib/react-query/persistence';
import {createQueryClient, PERSISTED_QUERY_OPTIONS} from '../../src/lib/react-query/queryClient';
import type {TestDevice} from './TestDevice';

/** Replaces the data of one query in the cache that the app restores at its next launch. */
export async function storeQueryData(
  {storage}: TestDevice,
  uid: string,
  queryKey: QueryKey,
  data: unknown,
) {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(queryKey, PERSISTED_QUERY_OPTIONS);
  const key = getUserKey(uid, 'queryCache');
  const options = {queryClient, ...createPersistOptions({storage, key, isWritable: () => true})};
  await persistQueryClientRestore(options);
  queryClient.setQueryData(queryKey, data);
  await persistQueryClientSave(options);
}
