import {
  createContext,
  startTransition,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

const IsBodyMountedContext = createContext(true);

/**
 * Splits the opening of a screen in two commits. The first has only the frame and the header, so the
 * transition starts at once. Each `ScreenBody` follows in a render that yields to input.
 */
export function ScreenBodyScheduler({children}: PropsWithChildren): ReactElement {
  // `useDeferredValue` would also pull every `Deferred` inside the body into that render.
  const [isBodyMounted, setIsBodyMounted] = useState(false);
  useLayoutEffect(() => startTransition(() => setIsBodyMounted(true)), []);
  return <IsBodyMountedContext value={isBodyMounted}>{children}</IsBodyMountedContext>;
}

export function ScreenBody({children}: PropsWithChildren): ReactNode {
  return useContext(IsBodyMountedContext) ? children : null;
}
