import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

/** Call it before the app mounts. Returns the function that moves the app to another state. */
export function controlAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return (state: AppStateStatus) =>
    act(async () => [...listeners].forEach(listener => listener(state)));
}
