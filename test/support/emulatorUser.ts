import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {createEmulatorClients} from '../../dev/emulatorClients';
import type {Account} from '../../dev/seed/accounts';
import {createRandomId} from '../../src/domain/ids';
import {addCleanup} from './cleanup';

/** Returns Firebase clients of their own, signed in if `account` is given, for the current test. */
export async function connectClients(account?: Account) {
  const clients = createEmulatorClients({
    persistence: inMemoryPersistence,
    appName: createRandomId(),
  });
  addCleanup(() => deleteApp(clients.auth.app));
  if (account) {
    await signInWithEmailAndPassword(clients.auth, account.email, account.password);
  }
  return clients;
}
