import {getApps, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  increment,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore/lite';
import {MS_PER_DAY} from '../../src/domain/dates';
import type {RecordChanges} from '../../src/models/collections';
import type {Entitlement} from '../../src/models/entitlement';
import {EMULATOR_SETTINGS, getServicePorts, LOOPBACK_HOST} from '../emulators';
import {createUniqueEmail, TEST_PASSWORD} from '../testLogins';

const OWNER_APP_NAME = 'emulator-owner';
const BATCH_SIZE = 500;
const YEAR_MS = 365 * MS_PER_DAY;

export interface Account {
  uid: string;
  email: string;
  password: string;
}

export class AccountExistsError extends Error {}

/** Returns a client that the emulator exempts from the rules. It runs in every Jest project. */
export function getOwnerFirestore(): Firestore {
  const existingApp = getApps().find(app => app.name === OWNER_APP_NAME);
  if (existingApp) {
    return getFirestore(existingApp);
  }
  const firestore = getFirestore(initializeApp(EMULATOR_SETTINGS, OWNER_APP_NAME));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getServicePorts().firestore, {
    mockUserToken: 'owner',
  });
  return firestore;
}

/** Creates a user in the Auth emulator without signing any client in. */
export async function createAccount(email: string = createUniqueEmail()): Promise<Account> {
  const origin = `http://${LOOPBACK_HOST}:${getServicePorts().auth}`;
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_SETTINGS.apiKey}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email, password: TEST_PASSWORD}),
    },
  );
  const {localId, error} = await response.json();
  if (error?.message === 'EMAIL_EXISTS') {
    throw new AccountExistsError(`An account with email ${email} exists`);
  }
  if (!response.ok) {
    throw new Error(`Sign-up of ${email} failed with status ${response.status}: ${error?.message}`);
  }
  return {uid: localId, email, password: TEST_PASSWORD};
}

/** Writes records to the server as if another device had synced them. */
export async function writeServerRecords(uid: string, changes: RecordChanges): Promise<void> {
  const firestore = getOwnerFirestore();
  const syncFields = {updatedAt: Date.now(), syncedAt: serverTimestamp()};
  const writes = Object.entries(changes).flatMap(([name, records]) =>
    records.map(record => ({
      name,
      path: name === 'profiles' ? `users/${uid}` : `users/${uid}/${name}/${record.id}`,
      // The JSON round trip drops undefined fields, which Firestore refuses.
      data: {deleted: false, ...JSON.parse(JSON.stringify(record)), ...syncFields},
    })),
  );
  for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
    const batch = writeBatch(firestore);
    const syncState: DocumentData = {syncedAt: serverTimestamp()};
    for (const {name, path, data} of writes.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(doc(firestore, path), data);
      syncState[name] = increment(1);
    }
    await batch
      .set(doc(firestore, `users/${uid}/syncState/latest`), syncState, {merge: true})
      .commit();
  }
}

export function createProEntitlement(): Required<Pick<Entitlement, 'pro' | 'plan' | 'expiresAt'>> {
  return {pro: true, plan: 'annual', expiresAt: Date.now() + YEAR_MS};
}

/** Gives the user an annual PRO entitlement that no store purchase backs. */
export async function grantPro(uid: string): Promise<void> {
  const entitlement = createProEntitlement();
  await setDoc(doc(getOwnerFirestore(), 'entitlements', uid), {
    ...entitlement,
    expiresAt: Timestamp.fromMillis(entitlement.expiresAt),
  });
}
