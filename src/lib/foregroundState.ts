import {AppState} from 'react-native';
import type {Observable} from './observable';

/** True unless the app is in the background. */
export function createForegroundState(): Observable<boolean> {
  return {
    getSnapshot: () => AppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}

/** Calls `listener` each time the app becomes active. Returns the function that unsubscribes. */
export function subscribeToActivation(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
