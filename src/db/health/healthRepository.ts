import {compareSamples} from '../../domain/health/samples';
import type {KeyValueStorage} from '../../lib/storage';
import {
  HEALTH_KINDS,
  HEALTH_SOURCES,
  healthConnectionSchema,
  healthSampleSchema,
  type HealthConnection,
  type HealthKind,
  type HealthSample,
  type HealthSource,
  type ManualKind,
  type StoreKind,
} from '../../models/healthSample';
import {getUserKey} from '../storageKeys';

/** Sets the manual sample of `kind` on `date`. A `value` of null deletes it. */
export interface ManualChange {
  kind: ManualKind;
  date: string;
  value: number | null;
}

/**
 * One user's device-only health data. A key holds one year of one kind from one source, so a value
 * has at most 366 samples, and a health store read never rewrites a manual entry. Callers must not
 * overlap two writes to the same source. A failed or corrupt read rejects.
 */
export interface HealthRepository {
  /**
   * Returns, oldest first, the samples from `startDate` on, or all of them. The result also has
   * earlier ones, including the newest of every kind.
   */
  readSamples(startDate?: string): Promise<HealthSample[]>;
  readImportedSamples(kind: StoreKind): Promise<HealthSample[]>;
  hasSamples(source: HealthSource): Promise<boolean>;
  writeManualChanges(changes: readonly ManualChange[]): Promise<void>;
  /** Makes `samples` the only imported samples of `kind`. */
  replaceImportedSamples(kind: StoreKind, samples: readonly HealthSample[]): Promise<void>;
  removeSamples(source: HealthSource): Promise<void>;
  readConnection(): Promise<HealthConnection | null>;
  /** Null removes the connection. */
  writeConnection(connection: HealthConnection | null): Promise<void>;
}

/** Checks only the structure: the schema would take longer than the rest of the Progress tab. */
function parseSamples(key: string, json: string): HealthSample[] {
  const samples: HealthSample[] = JSON.parse(json);
  if (!samples.every(({date, value}) => typeof date === 'string' && typeof value === 'number')) {
    throw new TypeError(`Key ${key} holds a health sample without a date or a value`);
  }
  return samples;
}

export function createHealthRepository(uid: string, storage: KeyValueStorage): HealthRepository {
  const connectionKey = getUserKey(uid, 'health/connection');
  const getSourcePrefix = (source: HealthSource): string => getUserKey(uid, `health/${source}/`);
  const getKindPrefix = (source: HealthSource, kind: HealthKind): string =>
    `${getSourcePrefix(source)}${kind}/`;
  const getPartitionKey = (source: HealthSource, kind: HealthKind, date: string): string =>
    getKindPrefix(source, kind) + date.slice(0, 4);

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix)).sort();
  }

  async function readPartitions(keys: readonly string[]): Promise<HealthSample[]> {
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    return entries.flatMap(([key, json]) => (json === null ? [] : parseSamples(key, json)));
  }

  async function writePartition(key: string, samples: readonly HealthSample[]): Promise<void> {
    if (samples.length === 0) {
      await storage.removeItem(key);
      return;
    }
    const json = JSON.stringify(samples);
    if (json !== (await storage.getItem(key))) {
      await storage.setItem(key, json);
    }
  }

  return {
    async readSamples(startDate = '') {
      const healthKeys = await listKeys(getUserKey(uid, 'health/'));
      const keys = HEALTH_SOURCES.flatMap(source =>
        HEALTH_KINDS.flatMap(kind => {
          const kindKeys = healthKeys.filter(key => key.startsWith(getKindPrefix(source, kind)));
          const startKey = getPartitionKey(source, kind, startDate);
          return kindKeys.filter(key => key >= startKey || key === kindKeys.at(-1));
        }),
      );
      return (await readPartitions(keys)).sort(compareSamples);
    },

    async readImportedSamples(kind) {
      return readPartitions(await listKeys(getKindPrefix('healthStore', kind)));
    },

    async hasSamples(source) {
      return (await listKeys(getSourcePrefix(source))).length > 0;
    },

    async writeManualChanges(changes) {
      for (const {kind, date, value} of changes) {
        const key = getPartitionKey('manual', kind, date);
        const samples = (await readPartitions([key])).filter(sample => sample.date !== date);
        if (value !== null) {
          samples.push(healthSampleSchema.parse({source: 'manual', kind, date, value}));
        }
        await writePartition(key, samples);
      }
    },

    async replaceImportedSamples(kind, samples) {
      const storedKeys = await listKeys(getKindPrefix('healthStore', kind));
      const partitions = new Map<string, HealthSample[]>(storedKeys.map(key => [key, []]));
      for (const sample of samples) {
        const key = getPartitionKey('healthStore', kind, sample.date);
        const partition = partitions.get(key) ?? [];
        partition.push(sample);
        partitions.set(key, partition);
      }
      for (const [key, partition] of partitions) {
        await writePartition(key, partition);
      }
    },

    async removeSamples(source) {
      for (const key of await listKeys(getSourcePrefix(source))) {
        await storage.removeItem(key);
      }
    },

    async readConnection() {
      const json = await storage.getItem(connectionKey);
      return json === null ? null : healthConnectionSchema.parse(JSON.parse(json));
    },

    writeConnection(connection) {
      return connection
        ? storage.setItem(connectionKey, JSON.stringify(connection))
        : storage.removeItem(connectionKey);
    },
  };
}
