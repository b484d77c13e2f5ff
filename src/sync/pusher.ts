import {isNewerCopy} from '../db/mergeOrder';
import type {SyncAccess} from '../db/syncAccess';
import {MS_PER_DAY} from '../domain/dates';
import type {Clock} from '../lib/clock';
import type {CollectionEntry} from '../models/collections';
import {assertAccountExists, RemoteError, type RemoteStore} from './remoteStore';

const BATCH_SIZE = 100;
/** The rules refuse an `updatedAt` that is further than this ahead of the server time. */
const MAX_CLOCK_LEAD_MS = MS_PER_DAY;

/** Why records remain queued after a push that reached the server. */
export type Refusal = 'refused' | 'clockAhead';

export interface Pusher {
  /** Pushes every pending record, except the versions that were refused since `forgetRefusals`. */
  push(): Promise<Refusal | undefined>;
  forgetRefusals(): void;
}

function getVersionKey({collection, record}: CollectionEntry): string {
  return `${collection}/${record.id}/${record.updatedAt}`;
}

export function createPusher(local: SyncAccess, remote: RemoteStore, clock: Clock): Pusher {
  const refusedVersions = new Set<string>();
  const isRefused = (entry: CollectionEntry): boolean => refusedVersions.has(getVersionKey(entry));
  let isClockAhead = false;

  /** Returns false if the server refused the batch. */
  async function writeBatch(entries: readonly CollectionEntry[]): Promise<boolean> {
    try {
      await remote.writeRecords(entries);
    } catch (error) {
      if (error instanceof RemoteError && error.isRefusal) {
        return false;
      }
      throw error;
    }
    await local.markPushed(entries);
    return true;
  }

  // Stale, replayed, future-dated and invalid records all get the same error code from the rules.
  async function resolveRefusal(
    entry: CollectionEntry,
    getServerTimeMs: () => Promise<number>,
  ): Promise<void> {
    const {collection, record} = entry;
    const serverRecord = await remote.readRecord(collection, record.id);
    if (serverRecord && !isNewerCopy(record, serverRecord)) {
      await local.mergePulled([{collection, record: serverRecord}]);
      return;
    }
    const serverTimeMs = await getServerTimeMs();
    const maxUpdatedAt = serverTimeMs + MAX_CLOCK_LEAD_MS;
    const correctedUpdatedAt = Math.max(serverTimeMs, (serverRecord?.updatedAt ?? 0) + 1);
    isClockAhead = clock.getNow() > maxUpdatedAt;
    if (!isClockAhead && record.updatedAt > maxUpdatedAt && correctedUpdatedAt <= maxUpdatedAt) {
      await local.replaceTimestamp(entry, correctedUpdatedAt);
    } else {
      refusedVersions.add(getVersionKey(entry));
    }
  }

  async function pushSingly(entries: readonly CollectionEntry[]): Promise<void> {
    await assertAccountExists(remote);
    let serverTimeMs: Promise<number> | undefined;
    const getServerTimeMs = (): Promise<number> => (serverTimeMs ??= remote.readServerTimeMs());
    for (const entry of entries) {
      if (entries.length === 1 || !(await writeBatch([entry]))) {
        await resolveRefusal(entry, getServerTimeMs);
      }
    }
  }

  const readBatch = (): Promise<CollectionEntry[]> =>
    local.readPending(BATCH_SIZE, entry => !isRefused(entry));

  return {
    async push() {
      for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
        if (!(await writeBatch(batch))) {
          await pushSingly(batch);
        }
      }
      if (refusedVersions.size === 0 || (await local.readPending(1, isRefused)).length === 0) {
        return undefined;
      }
      return isClockAhead ? 'clockAhead' : 'refused';
    },
    forgetRefusals: () => refusedVersions.clear(),
  };
}
