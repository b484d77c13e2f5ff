import {useContext, type Context} from 'react';

/** Returns the value of `context`, and throws if the component has no provider above it. */
export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${context.displayName} has no provider above this component`);
  }
  return value;
}
