import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function of constant identity that calls the latest `callback`. For event handlers. */
export function useStableCallback<T extends (...args: never[]) => void>(
  callback: T,
): (...args: Parameters<T>) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args) => latestCallback.current(...args), []);
}
