import {z} from 'zod/v3';
import type {KeyValueStorage} from '../lib/storage';
import {getDeviceKey} from './storageKeys';
import {readStoredValue} from './storedValue';

const lastUserSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** True from the start of a wipe, so that the next launch finishes an interrupted one. */
  isWipePending: z.boolean().optional(),
});
/** The user whose data the app opens at launch, without waiting for Firebase Auth. */
export type LastUser = z.infer<typeof lastUserSchema>;

const KEY_NAME = 'lastUser';

export function readLastUser(storage: KeyValueStorage): Promise<LastUser | undefined> {
  return readStoredValue(storage, getDeviceKey(KEY_NAME), lastUserSchema);
}

export function saveLastUser(storage: KeyValueStorage, user: LastUser): Promise<void> {
  return storage.setItem(getDeviceKey(KEY_NAME), JSON.stringify(user));
}

export function removeLastUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(getDeviceKey(KEY_NAME));
}
