import {createConnectivityStandIn} from '../../dev/standIns/connectivity';
import {createObservable} from '../lib/observable';
import type {SignInState, SyncEngine, SyncScope, SyncStatus} from './syncEngine';
import {
  FIRST_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  PUSH_DELAY_MS,
  startSyncScheduler,
} from './syncScheduler';

async function startScheduler(state: SyncStatus['state'] = 'synced') {
  const scopes: SyncScope[] = [];
  const engine: SyncEngine = {
    ...createObservable({state} as SyncStatus),
    refreshStatus: async () => {},
    sync: async scope => {
      scopes.push(scope);
    },
  };
  const triggers = {
    store: createObservable(0),
    connectivity: createConnectivityStandIn(),
    signIn: createObservable<SignInState>('active'),
    isForeground: createObservable(true),
  };
  const stopScheduler = startSyncScheduler(engine, triggers);
  await jest.advanceTimersByTimeAsync(0);
  return {scopes, stopScheduler, ...triggers};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('syncs at launch and then polls every 30 seconds', async () => {
  const {scopes} = await startScheduler();

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(scopes).toEqual(['full', 'poll', 'poll']);
});

test('pushes once for a burst of writes', async () => {
  const {scopes, store} = await startScheduler();

  [1, 2, 3].forEach(store.setSnapshot);
  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);

  expect(scopes).toEqual(['full', 'push']);
});

test('pushes on entering the background, and does not poll there', async () => {
  const {scopes, isForeground} = await startScheduler();

  isForeground.setSnapshot(false);
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(scopes).toEqual(['full', 'push']);
});

test('syncs on returning to the foreground', async () => {
  const {scopes, isForeground} = await startScheduler();
  isForeground.setSnapshot(false);

  isForeground.setSnapshot(true);

  expect(scopes.at(-1)).toBe('full');
});

test('syncs on reconnection', async () => {
  const {scopes, connectivity} = await startScheduler();

  connectivity.setOnline(true);

  expect(scopes).toEqual(['full', 'full']);
});

test('doubles the delay between failing runs', async () => {
  const {scopes} = await startScheduler('failed');

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS * (1 + 2 + 4) - 1);
  expect(scopes).toHaveLength(3);

  await jest.advanceTimersByTimeAsync(1);
  expect(scopes).toHaveLength(4);
});

test('leaves no timer after it is stopped', async () => {
  const {store, stopScheduler} = await startScheduler();
  store.setSnapshot(1);

  stopScheduler();

  expect(jest.getTimerCount()).toBe(0);
});
