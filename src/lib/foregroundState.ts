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
