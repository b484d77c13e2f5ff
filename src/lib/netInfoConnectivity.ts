import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from './connectivity';

/** Reports online until the system says otherwise, so an unknown state never blocks a request. */
export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo polls a Google address on iOS. Only the link state is needed.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(({isConnected}) => {
    isOnline = isConnected !== false;
    listeners.forEach(listener => listener());
  });
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
