import {useCallback, useSyncExternalStore} from 'react';
import {SyncContext} from '../contexts/SessionContext';
import {useRequiredContext} from '../contexts/useRequiredContext';
import type {SyncStatus} from '../sync/syncEngine';

export interface SyncControls extends SyncStatus {
  /** Pushes and pulls. It never rejects: the status reports a failure. */
  syncNow(): Promise<void>;
  /** Pushes any pending records, and returns the number that remain. It never rejects. */
  pushNow(): Promise<number>;
}

/** Re-renders on every poll, because `lastPulledAt` changes. */
export function useSyncStatus(): SyncControls {
  const engine = useRequiredContext(SyncContext);
  const status = useSyncExternalStore(engine.subscribe, engine.getSnapshot);
  const syncNow = useCallback(() => engine.sync('full'), [engine]);
  const pushNow = useCallback(async () => {
    await engine.refreshStatus();
    if (engine.getSnapshot().pendingCount > 0) {
      await engine.sync('push');
    }
    return engine.getSnapshot().pendingCount;
  }, [engine]);
  return {...status, syncNow, pushNow};
}
