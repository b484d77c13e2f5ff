import type {KeyValueStorage} from '../lib/storage';
import {parsePartition} from './partitionFormat';
import {EMPTY_PARTITION, listDependencyIds, type Partition, type PartitionId} from './partitions';
import {getUserKey} from './storageKeys';

/** The number of partitions that are processed without yielding to the event loop. */
export const PARTITION_CHUNK_SIZE = 13;

/** Partitions by id. A null value is a corrupt partition. */
export type PartitionMap = ReadonlyMap<PartitionId, Partition | null>;

export interface PartitionStorage {
  /** The partitions that are kept in memory. */
  readonly loaded: PartitionMap;
  readonly corruptIds: ReadonlySet<PartitionId>;
  read(partitionIds: readonly PartitionId[]): Promise<PartitionMap>;
  /** Keeps partitions and their dependencies in memory. Must not run concurrently with `save`. */
  load(partitionIds: readonly PartitionId[]): Promise<void>;
  /** `text` is the result of `formatPartition(partition)`. */
  save(partitionId: PartitionId, partition: Partition, text: string): Promise<void>;
  /** Copies a corrupt partition's bytes to a key of their own. */
  backUp(partitionId: PartitionId): Promise<void>;
  /** Lists every stored partition in ascending order. Its cost grows with history. */
  listIds(): Promise<PartitionId[]>;
}

export function createPartitionStorage(storage: KeyValueStorage, uid: string): PartitionStorage {
  const keyPrefix = getUserKey(uid, 'records/');
  const loaded = new Map<PartitionId, Partition | null>();
  const corruptIds = new Set<PartitionId>();

  async function readPartitions(partitionIds: readonly PartitionId[]): Promise<PartitionMap> {
    const keys = partitionIds.filter(id => !loaded.has(id)).map(id => keyPrefix + id);
    const texts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    const partitions = new Map<PartitionId, Partition | null>();
    for (const partitionId of partitionIds) {
      let partition = loaded.get(partitionId);
      if (partition === undefined) {
        const text = texts.get(keyPrefix + partitionId) ?? null;
        partition = text === null ? EMPTY_PARTITION : parsePartition(text);
      }
      if (partition === null) {
        corruptIds.add(partitionId);
      } else {
        corruptIds.delete(partitionId);
      }
      partitions.set(partitionId, partition);
    }
    return partitions;
  }

  async function loadPartitions(partitionIds: readonly PartitionId[]): Promise<void> {
    const partitions = await readPartitions(partitionIds);
    const dependencyIds = [...partitions].flatMap(([partitionId, partition]) =>
      listDependencyIds(partitionId, partition ?? EMPTY_PARTITION),
    );
    const dependencies = await readPartitions([...new Set(dependencyIds)]);
    for (const [partitionId, partition] of [...partitions, ...dependencies]) {
      loaded.set(partitionId, partition);
    }
  }

  return {
    loaded,
    corruptIds,
    read: readPartitions,
    load: loadPartitions,
    async save(partitionId, partition, text) {
      if (loaded.has(partitionId)) {
        await loadPartitions(listDependencyIds(partitionId, partition));
      }
      await storage.setItem(keyPrefix + partitionId, text);
      corruptIds.delete(partitionId);
      if (loaded.has(partitionId)) {
        loaded.set(partitionId, partition);
      }
    },
    async backUp(partitionId) {
      const text = await storage.getItem(keyPrefix + partitionId);
      if (text !== null) {
        await storage.setItem(getUserKey(uid, `corrupt/${partitionId}`), text);
      }
    },
    async listIds() {
      const keys = await storage.getAllKeys();
      return keys
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length) as PartitionId)
        .sort();
    },
  };
}
