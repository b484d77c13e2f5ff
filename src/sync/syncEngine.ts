import type {OpenedStore} from '../db/openLocalStore';
import type {Clock} from '../lib/clock';
import type {Connectivity} from '../lib/connectivity';
import {applyChanges, createObservable, type Observable} from '../lib/observable';
import {createSerialQueue} from '../lib/serialQueue';
import {hasPulled, pullChanges, restoreCorruptPartitions} from './pullChanges';
import type {PullCursors} from './pullCursors';
import {createPusher, type Refusal} from './pusher';
import {
  AccountDeletedError,
  assertAccountExists,
  RemoteError,
  type RemoteStore,
} from './remoteStore';

/** `unknown` lasts until Firebase Auth has loaded its stored user. */
export type SignInState = 'unknown' | 'active' | 'expired';

export type SyncState =
  'synced' | 'syncing' | 'offline' | 'failed' | 'storageFailed' | 'signInExpired' | Refusal;

export interface SyncStatus {
  state: SyncState;
  pendingCount: number;
  /** Set while refused records are queued, even if `state` reports something more urgent. */
  refusal: Refusal | undefined;
  /** The start of the last complete pull since launch, by the device's clock. */
  lastPulledAt: number | null;
  /** From 0 to 1 while a new device downloads its history. */
  downloadProgress: number | null;
  /** True once this device has downloaded the profile and the recent weeks, if there are any. */
  hasRecentData: boolean;
}

/** `push` uploads; `poll` also pulls; `full` also retries the records that were refused. */
export type SyncScope = 'push' | 'poll' | 'full';

export interface SyncEngine extends Observable<SyncStatus> {
  /** Runs after any earlier run. It never rejects: the status reports a failure. */
  sync(scope: SyncScope): Promise<void>;
  /** Brings the status up to date without a request. */
  refreshStatus(): Promise<void>;
}

export interface SyncDependencies {
  store: OpenedStore;
  remote: RemoteStore;
  cursors: PullCursors;
  clock: Clock;
  connectivity: Connectivity;
  signIn: Observable<SignInState>;
  onAccountDeleted(): void;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const {store, remote, cursors, clock, connectivity, signIn, onAccountDeleted} = dependencies;
  const pusher = createPusher(store.sync, remote, clock);
  const enqueue = createSerialQueue();
  const queuedRuns = new Map<SyncScope, Promise<void>>();
  let failure: 'failed' | 'storageFailed' | undefined;
  const status = createObservable<SyncStatus>({
    state: 'syncing',
    pendingCount: 0,
    refusal: undefined,
    lastPulledAt: null,
    downloadProgress: null,
    hasRecentData: hasPulled(cursors, 'profiles'),
  });

  function getState({pendingCount, refusal, lastPulledAt}: SyncStatus): SyncState {
    if (signIn.getSnapshot() === 'expired') {
      return 'signInExpired';
    }
    if (!connectivity.isOnline()) {
      return 'offline';
    }
    return failure ?? refusal ?? (pendingCount > 0 || lastPulledAt === null ? 'syncing' : 'synced');
  }

  function updateStatus(changes: Partial<SyncStatus> = {}): void {
    const current = status.getSnapshot();
    const state = getState({...current, ...changes});
    const hasRecentData = hasPulled(cursors, 'profiles');
    status.setSnapshot(applyChanges(current, {...changes, state, hasRecentData}));
  }

  async function refreshStatus(): Promise<void> {
    try {
      updateStatus({pendingCount: await store.sync.countPending()});
    } catch {
      failure = 'storageFailed';
      updateStatus();
    }
  }

  async function runPull(): Promise<void> {
    const startedAt = clock.getNow();
    const onProgress = (downloadProgress: number): void => updateStatus({downloadProgress});
    await pullChanges({store, remote, cursors, onProgress});
    failure = undefined;
    updateStatus({lastPulledAt: startedAt, downloadProgress: null});
  }

  async function exchangeRecords(scope: SyncScope): Promise<void> {
    if (signIn.getSnapshot() === 'expired') {
      await assertAccountExists(remote);
      return;
    }
    if (scope === 'full') {
      pusher.forgetRefusals();
    }
    const refusal = await pusher.push();
    updateStatus({refusal, pendingCount: await store.sync.countPending()});
    await restoreCorruptPartitions(store, remote);
    // Only a pull can clear a failure, because a push of nothing makes no request.
    if (scope !== 'push' || failure) {
      await runPull();
    }
  }

  async function runSync(scope: SyncScope): Promise<void> {
    queuedRuns.delete(scope);
    await refreshStatus();
    if (!connectivity.isOnline() || signIn.getSnapshot() === 'unknown') {
      return;
    }
    try {
      await exchangeRecords(scope);
    } catch (error) {
      if (error instanceof AccountDeletedError) {
        onAccountDeleted();
        return;
      }
      failure = error instanceof RemoteError ? 'failed' : 'storageFailed';
    }
    await refreshStatus();
  }

  return {
    getSnapshot: status.getSnapshot,
    subscribe: status.subscribe,
    refreshStatus,
    sync(scope) {
      const run = queuedRuns.get(scope) ?? enqueue(() => runSync(scope));
      queuedRuns.set(scope, run);
      return run;
    },
  };
}
