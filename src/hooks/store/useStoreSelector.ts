import {useSyncExternalStore} from 'react';
import {useStore} from '../../contexts/StoreContext';
import type {StoreSnapshot} from '../../db/types';

/** `selector` must return a primitive or a part of the snapshot, never a new object. */
export function useStoreSelector<T>(selector: (snapshot: StoreSnapshot) => T): T {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => selector(store.getSnapshot()));
}
