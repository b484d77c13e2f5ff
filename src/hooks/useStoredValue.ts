import {useContext, useMemo, useSyncExternalStore} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {StoreContext} from '../contexts/StoreContext';
import {StoredValuesContext} from '../contexts/StoredValuesProvider';
import {useRequiredContext} from '../contexts/useRequiredContext';
import {getDeviceKey, getUserKey} from '../db/storageKeys';
import {
  openStoredValue,
  type StoredValue,
  type StoredValueSchema,
  type StoredValueState,
} from '../db/storedValue';

export interface StoredValueDefinition<T> {
  name: string;
  /** A `user` value is wiped at sign-out; a `device` value outlives it. Neither syncs. */
  scope: 'user' | 'device';
  schema: StoredValueSchema<T>;
  defaultValue: T;
}

/** Returns a small persisted value. `definition` must be a module constant. */
export function useStoredValue<T>(
  definition: StoredValueDefinition<T>,
): StoredValueState<T> & Pick<StoredValue<T>, 'setValue'> {
  const {storage} = useServices();
  const {device, users} = useRequiredContext(StoredValuesContext);
  const store = useContext(StoreContext);

  const storedValue = useMemo(() => {
    const {name, scope} = definition;
    let values = device;
    let key = getDeviceKey(name);
    if (scope === 'user') {
      if (!store) {
        throw new Error(`The stored value ${name} has scope user, and no store is open`);
      }
      values = users.get(store) ?? new Map();
      users.set(store, values);
      key = getUserKey(store.uid, name);
    }
    const value = values.get(name) ?? openStoredValue(storage, key, definition);
    values.set(name, value);
    return value as StoredValue<T>;
  }, [definition, device, users, store, storage]);

  const state = useSyncExternalStore(storedValue.subscribe, storedValue.getSnapshot);
  return {...state, setValue: storedValue.setValue};
}
