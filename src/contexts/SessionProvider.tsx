import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {createForegroundState} from '../lib/foregroundState';
import {createSessionController} from '../sync/session/sessionController';
import {ServicesContext, useServices} from './ServicesContext';
import {SessionContext, SyncContext} from './SessionContext';
import {StoreContext} from './StoreContext';

/** Provides the session, and the store of its user. The children remount when the user changes. */
export function SessionProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createSessionController(services, createForegroundState()));
  const session = useSyncExternalStore(
    controller.subscribe,
    () => controller.getSnapshot().session,
  );
  const sessionServices = useMemo(
    () => (session ? {...services, storage: session.storage} : services),
    [services, session],
  );

  useEffect(() => controller.start(), [controller]);

  return (
    <SessionContext value={controller}>
      <ServicesContext key={session?.user.uid} value={sessionServices}>
        <StoreContext value={session?.store ?? null}>
          <SyncContext value={session?.engine ?? null}>{children}</SyncContext>
        </StoreContext>
      </ServicesContext>
    </SessionContext>
  );
}
