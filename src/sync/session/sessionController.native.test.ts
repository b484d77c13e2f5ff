import {waitFor} from '@testing-library/react-native';
import {signInWithEmailAndPassword, signOut} from 'firebase/auth';
import {doc, setDoc} from 'firebase/firestore/lite';
import {getOwnerFirestore, type Account} from '../../../dev/seed/accounts';
import {seedUser} from '../../../dev/seed/seedUser';
import {readServerTasks} from '../../../test/support/accountActions';
import {addCleanup} from '../../../test/support/cleanup';
import {seedOfflineUser} from '../../../test/support/offlineUser';
import {createTask} from '../../../test/support/records';
import {TestDevice} from '../../../test/support/TestDevice';
import {requestAccountDeletion} from '../../api/auth';
import {saveLastUser} from '../../db/lastUser';
import {getUserKey, getUserKeyPrefix} from '../../db/storageKeys';
import {MS_PER_HOUR} from '../../domain/dates';
import {createObservable} from '../../lib/observable';
import {
  createSessionController,
  type SessionController,
  type SessionState,
} from './sessionController';

let device: TestDevice;

function startController() {
  const controller = createSessionController(device, createObservable(true));
  addCleanup(controller.start());
  return controller;
}

async function waitForState(controller: SessionController, expected: Partial<SessionState>) {
  await waitFor(() => expect(controller.getSnapshot()).toMatchObject(expected));
  return controller.getSnapshot().session!;
}

function signInAs({email, password}: Account, {firebase} = device) {
  return signInWithEmailAndPassword(firebase.auth, email, password);
}

async function startSyncedSession() {
  const account = await seedUser({historyWeekCount: 1});
  await signInAs(account);
  const controller = startController();
  const session = await waitForState(controller, {status: 'ready'});
  await session.engine.sync('full');
  return {account, controller, session};
}

async function deleteOnOtherDevice(account: Account) {
  const otherDevice = new TestDevice();
  await signInAs(account, otherDevice);
  await requestAccountDeletion(otherDevice.firebase.functions, 100_000);
}

function listStoreKeys(uid: string) {
  return [...device.storage.entries.keys()].filter(key => key.startsWith(getUserKeyPrefix(uid)));
}

beforeEach(() => {
  device = new TestDevice();
});
afterEach(() => jest.restoreAllMocks());

describe('opening', () => {
  test("opens the last user's data while Firebase Auth hangs", async () => {
    await seedOfflineUser(device, {});
    let failRequests = () => {};
    const response = new Promise<Response>((_, reject) => {
      failRequests = () => reject(new TypeError('Network request failed'));
    });
    device.connectivity.setOnline(true);
    device.interceptRequests(() => response);
    await device.restartFirebase();

    await waitForState(startController(), {status: 'ready', isSignInExpired: false});

    expect(device.firebase.auth.currentUser).toBeNull();
    response.catch(() => undefined);
    failRequests();
  });

  test('reports a failed read, and opens on a retry', async () => {
    await seedOfflineUser(device, {});
    const multiGet = jest
      .spyOn(device.storage, 'multiGet')
      .mockRejectedValue(new Error('I/O error'));
    const controller = startController();
    await waitForState(controller, {status: 'failed'});
    multiGet.mockRestore();

    await controller.reconcile();

    expect(controller.getSnapshot().status).toBe('ready');
  });

  test('asks for a profile only after the server has confirmed that there is none', async () => {
    await signInAs(await seedUser({profile: null}));
    device.connectivity.setOnline(false);
    const controller = startController();
    await waitForState(controller, {status: 'downloading'});

    device.connectivity.setOnline(true);

    await waitForState(controller, {status: 'needsProfile'});
  });

  test("shows a second account none of the first one's data, and keeps that data", async () => {
    const {account, controller} = await startSyncedSession();
    const otherAccount = await seedUser();
    await signOut(device.firebase.auth);
    await waitForState(controller, {status: 'ready', isSignInExpired: true});

    await signInAs(otherAccount);
    await controller.reconcile();

    const {store} = await waitForState(controller, {status: 'ready', isSignInExpired: false});
    expect(store.uid).toBe(otherAccount.uid);
    expect(await store.readTasks()).toEqual([]);
    expect(listStoreKeys(account.uid)).not.toEqual([]);
  });
});

describe('wiping', () => {
  test('cancels the reminders', async () => {
    const {uid} = await seedOfflineUser(device, {});
    const controller = startController();
    await device.reminders.schedule({
      id: 'a',
      kind: 'reminder',
      timestampMs: Date.now() + MS_PER_HOUR,
      title: '',
      body: '',
      channelName: '',
    });

    await controller.endSession(uid, 'signOut');

    expect(await device.reminders.listPending()).toEqual([]);
  });

  test('discards a write that arrives afterwards', async () => {
    const {uid} = await seedOfflineUser(device, {});
    const controller = startController();
    const {storage} = await waitForState(controller, {status: 'ready'});

    await controller.endSession(uid, 'signOut');
    await storage.setItem(getUserKey(uid, 'queryCache'), '{}');

    expect(listStoreKeys(uid)).toEqual([]);
  });

  test('is finished at the next launch if it was interrupted', async () => {
    const {uid, email} = await seedOfflineUser(device, {});
    await saveLastUser(device.storage, {uid, email, isWipePending: true});

    await waitForState(startController(), {status: 'signedOut'});

    expect(listStoreKeys(uid)).toEqual([]);
    expect(device.firebase.auth.currentUser).toBeNull();
  });
});

describe('an account deleted on another device', () => {
  test('cannot be re-created by queued changes', async () => {
    const {account, controller, session} = await startSyncedSession();
    device.connectivity.setOnline(false);
    await session.store.write(() => ({dailyTasks: [createTask()]}));
    await deleteOnOtherDevice(account);

    device.connectivity.setOnline(true);
    await waitForState(controller, {status: 'signedOut', endReason: 'accountDeleted'});

    expect(await readServerTasks(account.uid)).toEqual([]);
    expect(listStoreKeys(account.uid)).toEqual([]);
  });

  test('is wiped from a device whose token has expired', async () => {
    const {account, controller} = await startSyncedSession();
    device.connectivity.setOnline(false);
    await deleteOnOtherDevice(account);
    const getNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getNow() + 2 * MS_PER_HOUR);

    device.connectivity.setOnline(true);
    await waitForState(controller, {status: 'signedOut', endReason: 'accountDeleted'});

    expect(listStoreKeys(account.uid)).toEqual([]);
  });

  test('is deleted completely at the next sign-in if its deletion was interrupted', async () => {
    const account = await seedUser({historyWeekCount: 1});
    await setDoc(doc(getOwnerFirestore(), 'deletedAccounts', account.uid), {});
    await signInAs(account);

    await waitForState(startController(), {status: 'signedOut', endReason: 'accountDeleted'});

    await waitFor(() =>
      expect(signInAs(account)).rejects.toMatchObject({code: 'auth/user-not-found'}),
    );
    expect(await readServerTasks(account.uid)).toEqual([]);
  });
});
