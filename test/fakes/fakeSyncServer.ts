import {MS_PER_DAY} from '../../src/domain/dates';
import type {AnyRecord, CollectionEntry, CollectionName} from '../../src/models/collections';
import {RemoteError, type RemoteState, type RemoteStore} from '../../src/sync/remoteStore';

const PAGE_SIZE = 3;

interface ServerRow extends CollectionEntry {
  syncedAtMs: number;
}

/**
 * `lostRequest` fails before the server acts, and `lostReply` after. `lateCommit` times a write out
 * and commits it at `commitLateWrites`, with the time of its request.
 */
export type NetworkFault = 'lostRequest' | 'lostReply' | 'lateCommit';

/** One user's documents under the sync rules of firestore.rules, in memory. */
export class FakeSyncServer {
  nowMs = Date.parse('2027-01-07T12:00:00Z');
  hasDeletionMarker = false;
  /** Simulates a rule that the record does not satisfy. */
  isRefused: (record: AnyRecord) => boolean = () => false;
  readonly rows = new Map<string, ServerRow>();
  private state: RemoteState | undefined;
  private readonly lateWrites: (() => void)[] = [];

  listRecords(collection: CollectionName): AnyRecord[] {
    return this.listRows(collection).map(row => row.record);
  }

  commitLateWrites() {
    this.lateWrites.splice(0).forEach(commit => commit());
  }

  /** Returns a client. `getFault` is called before each of its requests, with the method name. */
  connect(
    getFault: (
      method: keyof RemoteStore,
    ) => NetworkFault | undefined | Promise<NetworkFault | undefined>,
  ): RemoteStore {
    const send = async <T>(
      method: keyof RemoteStore,
      respond: () => T,
      commitLate?: () => void,
    ) => {
      const fault = await getFault(method);
      if (fault === 'lateCommit' && commitLate) {
        this.lateWrites.push(commitLate);
      } else if (fault === 'lostReply') {
        respond();
      }
      if (fault) {
        throw new RemoteError(false);
      }
      return respond();
    };

    return {
      readState: () => send('readState', () => this.state),
      writeRecords: entries => {
        const requestTimeMs = this.nowMs;
        const commit = () => this.commitBatch(entries, requestTimeMs);
        const respond = () => {
          if (!commit()) {
            throw new RemoteError(true);
          }
        };
        return send('writeRecords', respond, commit);
      },
      readRecord: (collection, id) =>
        send('readRecord', () => this.rows.get(`${collection}/${id}`)?.record),
      readChanges: async (collection, sinceMs, handlePage) => {
        let last: ServerRow | undefined;
        const isUnread = (row: ServerRow) =>
          last ? compareRows(row, last) > 0 : row.syncedAtMs >= sinceMs;
        do {
          const rows = await send('readChanges', () =>
            this.listRows(collection).filter(isUnread).slice(0, PAGE_SIZE),
          );
          last = rows.at(-1);
          if (last) {
            await handlePage({records: rows.map(row => row.record), syncedAtMs: last.syncedAtMs});
          }
        } while (last);
      },
      readTasks: (startDate, endDate = '9999') =>
        send('readTasks', () =>
          this.listRecords('dailyTasks').filter(
            task => 'date' in task && task.date >= startDate && task.date <= endDate,
          ),
        ),
      countTasks: () => send('countTasks', () => this.listRows('dailyTasks').length),
      readServerTimeMs: () => send('readServerTimeMs', () => this.nowMs),
      isAccountDeleted: () => send('isAccountDeleted', () => this.hasDeletionMarker),
    };
  }

  private listRows(collection: CollectionName) {
    return [...this.rows.values()].filter(row => row.collection === collection).sort(compareRows);
  }

  private isAllowed({collection, record}: CollectionEntry) {
    const stored = this.rows.get(`${collection}/${record.id}`)?.record;
    if (
      this.hasDeletionMarker ||
      this.isRefused(record) ||
      record.updatedAt > this.nowMs + MS_PER_DAY
    ) {
      return false;
    }
    if (stored && 'startedAt' in stored !== 'startedAt' in record) {
      return 'startedAt' in record;
    }
    return !stored || record.updatedAt > stored.updatedAt;
  }

  private commitBatch(entries: readonly CollectionEntry[], syncedAtMs: number) {
    if (!entries.every(entry => this.isAllowed(entry))) {
      return false;
    }
    const versions = {...this.state?.versions};
    for (const {collection, record} of entries) {
      this.rows.set(`${collection}/${record.id}`, {collection, record, syncedAtMs});
      versions[collection] = (this.state?.versions[collection] ?? 0) + 1;
    }
    this.state = {syncedAtMs, versions};
    return true;
  }
}

function compareRows(first: ServerRow, second: ServerRow) {
  return first.syncedAtMs - second.syncedAtMs || first.record.id.localeCompare(second.record.id);
}
