import {z} from 'zod/v3';
import type {KeyValueStorage} from '../lib/storage';
import type {PartitionId} from './partitions';
import type {PartitionStorage} from './partitionStorage';
import {getUserKey} from './storageKeys';
import {parseStoredValue} from './storedValue';

/**
 * A stored superset of the partitions that have pending records. An id is added before its
 * partition is written and removed afterwards, so a restart between the two loses nothing.
 * Calls must not overlap.
 */
export interface PendingIndex {
  list(): Promise<readonly PartitionId[]>;
  add(partitionIds: readonly PartitionId[]): Promise<void>;
  remove(partitionIds: readonly PartitionId[]): Promise<void>;
}

export function createPendingIndex(
  storage: KeyValueStorage,
  uid: string,
  partitions: PartitionStorage,
): PendingIndex {
  const key = getUserKey(uid, 'pendingPartitions');
  let cachedIds: readonly PartitionId[] | undefined;

  async function listIds(): Promise<readonly PartitionId[]> {
    if (!cachedIds) {
      const text = (await storage.getItem(key)) ?? '[]';
      const storedIds = parseStoredValue(text, z.array(z.string())) as PartitionId[] | undefined;
      // Every partition is a valid superset if the index is corrupt.
      cachedIds = storedIds ?? (await partitions.listIds());
    }
    return cachedIds;
  }

  async function updateIds(change: (ids: Set<PartitionId>) => void): Promise<void> {
    const previousIds = await listIds();
    const ids = new Set(previousIds);
    change(ids);
    if (ids.size !== previousIds.length) {
      await storage.setItem(key, JSON.stringify([...ids]));
      cachedIds = [...ids];
    }
  }

  return {
    list: listIds,
    async add(partitionIds) {
      if (partitionIds.length > 0) {
        await updateIds(ids => partitionIds.forEach(id => ids.add(id)));
      }
    },
    async remove(partitionIds) {
      if (partitionIds.length > 0) {
        await updateIds(ids => partitionIds.forEach(id => ids.delete(id)));
      }
    },
  };
}
