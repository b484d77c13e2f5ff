import type {OpenedStore} from '../db/openLocalStore';
import {getPartitionCollection, getPartitionWeek, type PartitionId} from '../db/partitions';
import {addDays} from '../domain/dates';
import {COLLECTION_NAMES, type AnyRecord, type CollectionName} from '../models/collections';
import type {PullCursors} from './pullCursors';
import {assertAccountExists, type RemoteState, type RemoteStore} from './remoteStore';

/**
 * `syncedAt` is the time of a request and not of its commit, so a record can appear behind one
 * that was already pulled. A cursor therefore stays this far behind the server time.
 */
export const COMMIT_LAG_MS = 60_000;

const PLAN_COLLECTIONS = COLLECTION_NAMES.filter(
  name => name !== 'profiles' && name !== 'dailyTasks',
);

export interface PullContext {
  store: OpenedStore;
  remote: RemoteStore;
  cursors: PullCursors;
  /** Reports the downloaded fraction of the history, during a device's first download only. */
  onProgress(fraction: number): void;
}

export function hasPulled(cursors: PullCursors, collection: CollectionName): boolean {
  return cursors.get(collection).version !== undefined;
}

function mergeRecords(
  store: OpenedStore,
  collection: CollectionName,
  records: AnyRecord[],
): Promise<void> {
  return store.sync.mergePulled(records.map(record => ({collection, record})));
}

async function pullCollection(
  {store, remote, cursors}: PullContext,
  collection: CollectionName,
  state: RemoteState | undefined,
  onPage?: (recordCount: number) => void,
): Promise<void> {
  const cursor = cursors.get(collection);
  const version = state?.versions[collection] ?? 0;
  if (version === cursor.version) {
    return;
  }
  // `state` was read first, so everything before this time had committed when the pull began.
  const settledMs = Math.max(cursor.sinceMs, (state?.syncedAtMs ?? 0) - COMMIT_LAG_MS);
  await remote.readChanges(collection, cursor.sinceMs, async page => {
    await mergeRecords(store, collection, page.records);
    await cursors.save(collection, {...cursor, sinceMs: Math.min(page.syncedAtMs, settledMs)});
    onPage?.(page.records.length);
  });
  await cursors.save(collection, {sinceMs: settledMs, version});
}

async function downloadHistory(
  context: PullContext,
  state: RemoteState | undefined,
): Promise<void> {
  const taskCount = await context.remote.countTasks();
  if (taskCount > 0) {
    context.onProgress(0);
  }
  let downloadedCount = 0;
  await pullCollection(context, 'dailyTasks', state, recordCount => {
    downloadedCount += recordCount;
    context.onProgress(Math.min(1, downloadedCount / Math.max(1, taskCount)));
  });
}

/** Waits for every promise, so that none outlives the pull, and then throws the first failure. */
async function waitForAll(promises: Promise<void>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** Merges the server's changes. It costs one document read if there are none. */
export async function pullChanges(context: PullContext): Promise<void> {
  const {store, remote, cursors} = context;
  const isFirstPull = !hasPulled(cursors, 'profiles');
  const state = await remote.readState();
  if (!state || isFirstPull) {
    await assertAccountExists(remote);
  }
  if (isFirstPull) {
    await mergeRecords(
      store,
      'dailyTasks',
      await remote.readTasks(store.getSnapshot().recentStartDate),
    );
  }
  await waitForAll(PLAN_COLLECTIONS.map(collection => pullCollection(context, collection, state)));
  // Today opens as soon as there is a profile, so the profile follows everything that Today shows.
  await pullCollection(context, 'profiles', state);
  if (hasPulled(cursors, 'dailyTasks')) {
    await pullCollection(context, 'dailyTasks', state);
  } else {
    await downloadHistory(context, state);
  }
}

async function readPartitionRecords(
  remote: RemoteStore,
  partitionId: PartitionId,
): Promise<AnyRecord[]> {
  const weekStart = getPartitionWeek(partitionId);
  if (weekStart) {
    return remote.readTasks(weekStart, addDays(weekStart, 6));
  }
  const records: AnyRecord[] = [];
  await remote.readChanges(getPartitionCollection(partitionId), 0, async page => {
    records.push(...page.records);
  });
  return records;
}

export async function restoreCorruptPartitions(
  store: OpenedStore,
  remote: RemoteStore,
): Promise<void> {
  for (const partitionId of store.getSnapshot().corruptPartitionKeys as PartitionId[]) {
    await store.sync.restorePartition(partitionId, await readPartitionRecords(remote, partitionId));
  }
}
