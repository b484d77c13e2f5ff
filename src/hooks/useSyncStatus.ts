import {useCallback, useSyncExternalStore} from 'react';
import {SyncContext} from '../contexts/SessionContext';
import {useRequiredContext} from '../contexts/useRequiredContext';
import type {SyncStatus} from '../sync/syncEngine';

export interface SyncControls extends SyncStatus {
  /** Pushes and pulls. It never rejects: the status reports a failure. */
  syncNow(): Promise<void>;
}

/** Re-renders on every poll, because `lastPulledAt` changes. */
export function useSyncStatus(): SyncControls {
  const engine = useRequiredContext(SyncContext);
  const status = useSyncExternalStore(engine.subscribe, engine.getSnapshot);
  const syncNow = useCallback(() => engine.sync('full'), [engine]);
  return {...status, syncNow};
}
