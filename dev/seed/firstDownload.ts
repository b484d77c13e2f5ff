import type {KeyValueStorage} from '../../src/lib/storage';
import {hasPulled} from '../../src/sync/pullChanges';
import {openPullCursors} from '../../src/sync/pullCursors';

/** The tabs open before older weeks have arrived, so a test that reads history waits for this. */
export async function isFirstDownloadDone(storage: KeyValueStorage, uid: string): Promise<boolean> {
  return hasPulled(await openPullCursors(storage, uid), 'dailyTasks');
}
