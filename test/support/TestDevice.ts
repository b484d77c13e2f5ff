import {deleteApp} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {createEmulatorClients} from '../../dev/emulatorClients';
import {LOOPBACK_HOST} from '../../dev/emulators';
import {createClockStandIn} from '../../dev/standIns/clock';
import {createConnectivityStandIn} from '../../dev/standIns/connectivity';
import {createFakeBilling} from '../../dev/standIns/fakeBilling';
import {createHealthStoreStandIn} from '../../dev/standIns/healthStore';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {formatLocalDate} from '../../src/domain/dates';
import {createRandomId} from '../../src/domain/ids';
import type {AppServices, FirebaseClients} from '../../src/lib/services';
import {createFakeFileAccess} from '../fakes/fakeFileAccess';
import {createFakeReminders} from '../fakes/fakeReminders';
import {FakePager, FakeTimePicker} from '../fakes/fakeViews';
import {addCleanup} from './cleanup';
import {describeRequest, wrapFetch, type RecordedRequest} from './network';

/** Returns a response to answer `request` itself, or undefined to let it through. */
export type RequestHandler = (request: RecordedRequest) => Promise<Response> | undefined;

/** One phone: its storage, clock, network and Firebase clients. It is `<App>`'s `services`. */
export class TestDevice implements AppServices {
  readonly storage = createMemoryStorage();
  readonly clock;
  readonly connectivity = createConnectivityStandIn();
  readonly healthStore = createHealthStoreStandIn();
  readonly reminders = createFakeReminders();
  readonly billing = createFakeBilling();
  readonly fileAccess = createFakeFileAccess();
  readonly Pager = FakePager;
  readonly TimePicker = FakeTimePicker;
  /** Every Firebase request that this device attempted, online or not. */
  readonly requests: RecordedRequest[] = [];
  firebase: FirebaseClients;

  /** Never resolved: it identifies this device's requests, which are then sent to loopback. */
  private readonly host = `${createRandomId()}.localhost`;
  private readonly requestHandlers = new Set<RequestHandler>();

  /** The date stays at `today` until `clock.advanceDay`, so midnight cannot fail a test. */
  constructor({today = formatLocalDate(new Date())}: {today?: string} = {}) {
    this.clock = createClockStandIn(today);
    this.routeRequests();
    this.firebase = this.createFirebaseClients();
    addCleanup(async () => {
      this.connectivity.setOnline(false);
      await deleteApp(this.firebase.auth.app);
    });
  }

  /** Adds a handler that sees each request first. Returns the function that removes it. */
  interceptRequests(handler: RequestHandler): () => void {
    this.requestHandlers.add(handler);
    return () => this.requestHandlers.delete(handler);
  }

  /** Replaces the clients, as a new process would. The sign-in is read back from storage. */
  async restartFirebase(): Promise<void> {
    await deleteApp(this.firebase.auth.app);
    this.firebase = this.createFirebaseClients();
  }

  private createFirebaseClients(): FirebaseClients {
    const persistence = getReactNativePersistence(this.storage);
    return createEmulatorClients({persistence, appName: this.host, host: this.host});
  }

  private routeRequests(): void {
    wrapFetch((input, init, next) => {
      const request = describeRequest(input, init);
      if (!request.url.startsWith(`http://${this.host}:`)) {
        return next(input, init);
      }
      this.requests.push(request);
      if (!this.connectivity.isOnline()) {
        return Promise.reject(new TypeError('Network request failed'));
      }
      for (const handler of this.requestHandlers) {
        const response = handler(request);
        if (response) {
          return response;
        }
      }
      return next(request.url.replace(this.host, LOOPBACK_HOST), init);
    });
  }
}
