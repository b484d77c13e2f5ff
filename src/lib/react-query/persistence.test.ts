import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {MS_PER_DAY} from '../../domain/dates';
import {createPersistOptions} from './persistence';
import {createQueryClient, PERSISTED_QUERY_OPTIONS} from './queryClient';

const CATALOG_QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['catalog'],
  queryFn: async () => 'exercises',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createCache({isWritable = true} = {}) {
  const storage = createMemoryStorage();
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions({
    storage,
    key: 'cache',
    isWritable: () => isWritable,
  });
  await queryClient.fetchQuery(CATALOG_QUERY);
  return {
    storage,
    queryClient,
    saveCache: () =>
      Promise.all([
        persistQueryClientSave({queryClient, ...persistOptions}),
        jest.advanceTimersByTimeAsync(2000),
      ]),
    async restoreClient() {
      const restoredClient = createQueryClient();
      await persistQueryClientRestore({queryClient: restoredClient, ...persistOptions});
      return restoredClient;
    },
  };
}

test('restores a persisted query a year later', async () => {
  const cache = await createCache();
  await cache.saveCache();

  jest.setSystemTime(Date.now() + 365 * MS_PER_DAY);

  expect((await cache.restoreClient()).getQueryData(['catalog'])).toBe('exercises');
});

test('keeps the data of a query whose refetch failed', async () => {
  const cache = await createCache();
  await cache.queryClient.prefetchQuery({
    ...CATALOG_QUERY,
    retry: false,
    queryFn: () => Promise.reject(new Error('Unreachable')),
  });

  await cache.saveCache();

  expect((await cache.restoreClient()).getQueryData(['catalog'])).toBe('exercises');
});

test('does not store a query without the persistence options', async () => {
  const cache = await createCache();
  await cache.queryClient.fetchQuery({queryKey: ['health'], queryFn: async () => 80});

  await cache.saveCache();

  expect(await cache.storage.getItem('cache')).not.toContain('health');
});

test('does not write an unchanged cache again', async () => {
  const cache = await createCache();
  const setItem = jest.spyOn(cache.storage, 'setItem');

  await cache.saveCache();
  await cache.saveCache();

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('writes nothing once it is not writable', async () => {
  const cache = await createCache({isWritable: false});

  await cache.saveCache();

  expect(await cache.storage.getAllKeys()).toEqual([]);
});
