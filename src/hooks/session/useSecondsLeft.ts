import {useSyncExternalStore} from 'react';
import {useServices} from '../../contexts/ServicesContext';

const POLL_INTERVAL_MS = 200;

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds until `endsAt`, and re-renders its caller once a second. */
export function useSecondsLeft(endsAt: number): number {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(Math.ceil((endsAt - clock.getNow()) / 1000), 0),
  );
}
