import type {LocalStore} from '../db/types';
import type {Connectivity} from '../lib/connectivity';
import type {Observable} from '../lib/observable';
import type {SignInState, SyncEngine, SyncScope} from './syncEngine';

export const POLL_INTERVAL_MS = 30_000;
/** Writes within this delay share a batch. */
export const PUSH_DELAY_MS = 1500;
export const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;
/** Refused records are retried on every tenth poll. */
const FULL_SYNC_PERIOD = 10;

interface SyncTriggers {
  store: Pick<LocalStore, 'subscribe'>;
  connectivity: Connectivity;
  signIn: Observable<SignInState>;
  isForeground: Observable<boolean>;
}

/** Runs `engine` at once, on each trigger, and on a timer in the foreground. Returns a stop function. */
export function startSyncScheduler(
  engine: SyncEngine,
  {store, connectivity, signIn, isForeground}: SyncTriggers,
): () => void {
  let pollTimerId: ReturnType<typeof setTimeout> | undefined;
  let pushTimerId: ReturnType<typeof setTimeout> | undefined;
  let pollCount = 0;
  let failureCount = 0;
  let isStopped = false;

  function schedulePoll(delayMs: number): void {
    clearTimeout(pollTimerId);
    if (!isStopped && isForeground.getSnapshot()) {
      pollTimerId = setTimeout(() => {
        pollCount += 1;
        void runSync(pollCount % FULL_SYNC_PERIOD === 0 ? 'full' : 'poll');
      }, delayMs);
    }
  }

  async function runSync(scope: SyncScope): Promise<void> {
    await engine.sync(scope);
    const {state} = engine.getSnapshot();
    if (state === 'failed' || state === 'storageFailed') {
      schedulePoll(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    } else if (scope !== 'push') {
      schedulePoll(POLL_INTERVAL_MS);
      failureCount = 0;
    }
  }

  function handleStoreChange(): void {
    if (isStopped) {
      return;
    }
    void engine.refreshStatus();
    pushTimerId ??= setTimeout(() => {
      pushTimerId = undefined;
      void runSync('push');
    }, PUSH_DELAY_MS);
  }

  function handleForegroundChange(): void {
    clearTimeout(pollTimerId);
    void runSync(isForeground.getSnapshot() ? 'full' : 'push');
  }

  const unsubscribes = [
    store.subscribe(handleStoreChange),
    connectivity.subscribe(() => runSync('full')),
    signIn.subscribe(() => runSync('full')),
    isForeground.subscribe(handleForegroundChange),
  ];
  // Deferred, so that reading the queue does not delay the first screen.
  pollTimerId = setTimeout(() => runSync('full'), 0);

  return () => {
    isStopped = true;
    clearTimeout(pollTimerId);
    clearTimeout(pushTimerId);
    unsubscribes.forEach(unsubscribe => unsubscribe());
  };
}
