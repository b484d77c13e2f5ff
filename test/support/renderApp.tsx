import {signInWithEmailAndPassword} from 'firebase/auth';
import type {Account} from '../../dev/seed/accounts';
import {seedUser, type UserSeed} from '../../dev/seed/seedUser';
import {seedOfflineUser} from './offlineUser';
import {TestApp} from './TestApp';
import {TestDevice} from './TestDevice';

export type SignedInTestApp = TestApp & {account: Account};

async function mountSignedIn(device: TestDevice, account: Account, {profile}: UserSeed = {}) {
  const app: SignedInTestApp = Object.assign(new TestApp(device), {account});
  if (profile !== null) {
    await app.waitForTabs();
  }
  if (device.connectivity.isOnline()) {
    await app.waitForFirstDownload(account.uid);
  }
  return app;
}

/** Mounts the app as it starts on `device`: signed out on a new one. */
export function renderApp(device = new TestDevice()): TestApp {
  return new TestApp(device);
}

/** Creates a user in the emulators, signs in, and waits for the tabs unless there is no profile. */
export async function renderSignedInApp(seed: UserSeed = {}, device = new TestDevice()) {
  const account = await seedUser(seed, {today: device.clock.getToday()});
  await signInWithEmailAndPassword(device.firebase.auth, account.email, account.password);
  return mountSignedIn(device, account, seed);
}

/** Signs an existing user in on another device, and waits for the tabs. */
export async function renderAppAs(account: Account, device = new TestDevice()) {
  await signInWithEmailAndPassword(device.firebase.auth, account.email, account.password);
  return mountSignedIn(device, account);
}

/** Mounts the app signed in and offline. It needs no emulator, and must stay offline. */
export async function renderOfflineApp(seed: UserSeed = {}, device = new TestDevice()) {
  return mountSignedIn(device, await seedOfflineUser(device, seed), seed);
}
