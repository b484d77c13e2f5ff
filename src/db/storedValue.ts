import type {z} from 'zod/v3';
import {createObservable, type Observable} from '../lib/observable';
import {createSerialQueue} from '../lib/serialQueue';
import type {KeyValueStorage} from '../lib/storage';

export type StoredValueSchema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Returns undefined if `text` is not JSON that matches `schema`. */
export function parseStoredValue<T>(text: string, schema: StoredValueSchema<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Returns undefined for an absent or invalid value, so it suits only values that have a default
 * or can be rebuilt. Rejects if storage fails.
 */
export async function readStoredValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: StoredValueSchema<T>,
): Promise<T | undefined> {
  const text = await storage.getItem(key);
  return text === null ? undefined : parseStoredValue(text, schema);
}

export interface StoredValueState<T> {
  /** The default until `isLoaded`, and if nothing valid is stored. */
  value: T;
  isLoaded: boolean;
}

export interface StoredValue<T> extends Observable<StoredValueState<T>> {
  /** Validates and stores `value`, then publishes it. Rejects if either step fails. */
  setValue(value: T): Promise<void>;
}

/** Starts reading `key`. If the read fails, the value is `defaultValue`. */
export function openStoredValue<T>(
  storage: KeyValueStorage,
  key: string,
  {schema, defaultValue}: {schema: StoredValueSchema<T>; defaultValue: T},
): StoredValue<T> {
  const state = createObservable({value: defaultValue, isLoaded: false});
  const enqueue = createSerialQueue();
  void enqueue(async () => {
    const value = await readStoredValue(storage, key, schema).catch(() => undefined);
    state.setSnapshot({value: value === undefined ? defaultValue : value, isLoaded: true});
  });
  return {
    getSnapshot: state.getSnapshot,
    subscribe: state.subscribe,
    setValue: input =>
      enqueue(async () => {
        const value = schema.parse(input);
        await storage.setItem(key, JSON.stringify(value));
        state.setSnapshot({value, isLoaded: true});
      }),
  };
}
