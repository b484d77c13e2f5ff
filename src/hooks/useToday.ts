import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../contexts/ServicesContext';

/** Returns the local date, and re-renders when it changes at midnight or in the background. */
export function useToday(): string {
  const {clock} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromClock = clock.subscribe(listener);
      const appStateSubscription = AppState.addEventListener('change', listener);
      return () => {
        unsubscribeFromClock();
        appStateSubscription.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, clock.getToday);
}
