import {createContext, useState, type PropsWithChildren, type ReactElement} from 'react';
import type {StoredValue} from '../db/storedValue';
import type {LocalStore} from '../db/types';

export type StoredValuesByName = Map<string, StoredValue<unknown>>;

interface OpenStoredValues {
  device: StoredValuesByName;
  /** Keyed by store, so that a user's values are forgotten with their session. */
  users: WeakMap<LocalStore, StoredValuesByName>;
}

export const StoredValuesContext = createContext<OpenStoredValues | null>(null);
StoredValuesContext.displayName = 'StoredValuesContext';

/** Lets every `useStoredValue` caller below it share one copy of each value. */
export function StoredValuesProvider({children}: PropsWithChildren): ReactElement {
  const [values] = useState<OpenStoredValues>(() => ({device: new Map(), users: new WeakMap()}));
  return <StoredValuesContext value={values}>{children}</StoredValuesContext>;
}
