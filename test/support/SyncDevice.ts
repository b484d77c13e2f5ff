import {createConnectivityStandIn} from '../../dev/standIns/connectivity';
import {createMemoryStorage} from '../../dev/standIns/storage';
import type {OpenedStore} from '../../src/db/openLocalStore';
import type {Clock} from '../../src/lib/clock';
import {createObservable} from '../../src/lib/observable';
import type {RecordChanges} from '../../src/models/collections';
import {openSyncedStore} from '../../src/sync/openSyncedStore';
import type {RemoteStore} from '../../src/sync/remoteStore';
import type {SignInState, SyncEngine} from '../../src/sync/syncEngine';
import {TEST_DATE} from './records';

interface SyncDeviceOptions {
  remote: RemoteStore;
  uid?: string;
  getTrueTimeMs?(): number;
}

/** A store and its sync engine without React and without timers: the test calls `sync`. */
export class SyncDevice {
  readonly storage = createMemoryStorage();
  readonly connectivity = createConnectivityStandIn();
  readonly signIn = createObservable<SignInState>('active');
  clockOffsetMs = 0;
  hasSeenDeletion = false;
  store!: OpenedStore;
  engine!: SyncEngine;

  constructor(private readonly options: SyncDeviceOptions) {}

  get status() {
    return this.engine.getSnapshot();
  }

  /** Opens the store and the engine from storage, as a new process would. */
  async restart() {
    await this.store?.close();
    const {storage, connectivity, signIn} = this;
    const {remote, uid = 'user', getTrueTimeMs = Date.now} = this.options;
    const clock: Clock = {
      getNow: () => getTrueTimeMs() + this.clockOffsetMs,
      getToday: () => TEST_DATE,
      subscribe: () => () => {},
    };
    const onAccountDeleted = () => {
      this.hasSeenDeletion = true;
    };
    const options = {uid, storage, remote, clock, connectivity, signIn, onAccountDeleted};
    ({store: this.store, engine: this.engine} = await openSyncedStore(options));
    return this;
  }

  write(changes: RecordChanges) {
    return this.store.write(() => changes);
  }

  sync() {
    return this.engine.sync('full');
  }

  async listTaskIds() {
    return (await this.store.readTasks()).map(task => task.id).sort();
  }
}
