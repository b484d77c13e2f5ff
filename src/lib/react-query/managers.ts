import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Connectivity} from '../connectivity';

/** Feeds TanStack Query's online and focus state. Returns the unsubscribe function. */
export function subscribeQueryManagers(connectivity: Connectivity): () => void {
  const updateOnlineState = (): void => onlineManager.setOnline(connectivity.isOnline());
  updateOnlineState();
  const unsubscribeFromConnectivity = connectivity.subscribe(updateOnlineState);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}
