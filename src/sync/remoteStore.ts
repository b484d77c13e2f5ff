import type {AnyRecord, CollectionEntry, CollectionName} from '../models/collections';

/** `syncState/latest`, which every accepted batch updates. */
export interface RemoteState {
  /** The server time of the latest batch. */
  syncedAtMs: number;
  /** The number of batches that have changed each collection. */
  versions: Partial<Record<CollectionName, number>>;
}

export interface RecordPage {
  /** Without the documents that fail their schema. */
  records: AnyRecord[];
  /** The server time of the page's last document. */
  syncedAtMs: number;
}

/** One user's records on the server. Every method rejects with a `RemoteError`. */
export interface RemoteStore {
  readState(): Promise<RemoteState | undefined>;
  /** Writes all of `entries` or none. A write that times out may still commit. */
  writeRecords(entries: readonly CollectionEntry[]): Promise<void>;
  readRecord(collection: CollectionName, id: string): Promise<AnyRecord | undefined>;
  /** Passes on, in pages and in server time order, the records written at or after `sinceMs`. */
  readChanges(
    collection: CollectionName,
    sinceMs: number,
    handlePage: (page: RecordPage) => Promise<void>,
  ): Promise<void>;
  /** Returns the daily tasks from `startDate` on, up to and including `endDate` if it is given. */
  readTasks(startDate: string, endDate?: string): Promise<AnyRecord[]>;
  countTasks(): Promise<number>;
  readServerTimeMs(): Promise<number>;
  /** Works without a sign-in. */
  isAccountDeleted(): Promise<boolean>;
}

export class RemoteError extends Error {
  /** True if the server refused the request, and false if no answer arrived. */
  readonly isRefusal: boolean;

  constructor(isRefusal: boolean, cause?: unknown) {
    super(isRefusal ? 'The server refused the request' : 'The server did not answer', {cause});
    this.name = 'RemoteError';
    this.isRefusal = isRefusal;
  }
}

export class AccountDeletedError extends Error {
  constructor() {
    super('The account has a deletion marker');
    this.name = 'AccountDeletedError';
  }
}

export async function assertAccountExists(remote: RemoteStore): Promise<void> {
  if (await remote.isAccountDeleted()) {
    throw new AccountDeletedError();
  }
}
