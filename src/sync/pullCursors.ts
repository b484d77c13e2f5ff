import {z} from 'zod/v3';
import {getUserKey} from '../db/storageKeys';
import {readStoredValue} from '../db/storedValue';
import {createSerialQueue} from '../lib/serialQueue';
import type {KeyValueStorage} from '../lib/storage';
import type {CollectionName} from '../models/collections';

const pullCursorSchema = z.object({
  /** Every record with an earlier `syncedAt` has been merged. */
  sinceMs: z.number(),
  /** The collection's version before its last complete pull; absent until the first one. */
  version: z.number().optional(),
});
export type PullCursor = z.infer<typeof pullCursorSchema>;

export interface PullCursors {
  get(collection: CollectionName): PullCursor;
  save(collection: CollectionName, cursor: PullCursor): Promise<void>;
}

/** Corrupt cursors read as absent, which downloads everything again. */
export async function openPullCursors(storage: KeyValueStorage, uid: string): Promise<PullCursors> {
  const key = getUserKey(uid, 'pullCursors');
  const enqueue = createSerialQueue();
  let cursors = (await readStoredValue(storage, key, z.record(pullCursorSchema))) ?? {};
  return {
    get: collection => cursors[collection] ?? {sinceMs: 0},
    save: (collection, cursor) =>
      enqueue(async () => {
        const nextCursors = {...cursors, [collection]: cursor};
        await storage.setItem(key, JSON.stringify(nextCursors));
        cursors = nextCursors;
      }),
  };
}
