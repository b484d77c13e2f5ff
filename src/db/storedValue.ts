import type {z} from 'zod/v3';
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
