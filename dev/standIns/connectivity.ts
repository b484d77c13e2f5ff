import type {Connectivity} from '../../src/lib/connectivity';

export interface ConnectivityStandIn extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** An offline switch. If `deviceConnectivity` is given, it must report online too. */
export function createConnectivityStandIn(deviceConnectivity?: Connectivity): ConnectivityStandIn {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach(listener => listener());
  let isSwitchedOn = true;
  deviceConnectivity?.subscribe(notifyListeners);

  return {
    isOnline: () => isSwitchedOn && (deviceConnectivity?.isOnline() ?? true),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isSwitchedOn = isOnline;
      notifyListeners();
    },
  };
}

/**
 * Makes `fetch` fail for URLs that start with one of `origins` while `connectivity` is offline.
 * The Firebase SDKs take no transport and call the global `fetch`, so it has to be wrapped.
 */
export function blockRequestsWhileOffline(connectivity: Connectivity, origins: string[]): void {
  const networkFetch = globalThis.fetch;
  globalThis.fetch = (input, init) =>
    !connectivity.isOnline() && origins.some(origin => String(input).startsWith(origin))
      ? Promise.reject(new TypeError('Network request failed'))
      : networkFetch(input as RequestInfo, init);
}
