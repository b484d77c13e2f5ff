import {createContext} from 'react';
import type {LocalStore} from '../db/types';
import {useRequiredContext} from './useRequiredContext';

export const StoreContext = createContext<LocalStore | null>(null);
StoreContext.displayName = 'StoreContext';

/** Returns the signed-in user's store. */
export function useStore(): LocalStore {
  return useRequiredContext(StoreContext);
}
