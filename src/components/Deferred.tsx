import {useDeferredValue, type PropsWithChildren, type ReactNode} from 'react';

/**
 * Mounts `children` after the first commit, in a render that yields to input. For content
 * whose late arrival moves nothing else, such as the last cards of a screen.
 */
export function Deferred({children}: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
