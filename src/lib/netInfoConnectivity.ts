import NetInfo from '@react-native-community/netinfo';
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

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
