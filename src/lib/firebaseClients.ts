import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {initializeFirestore, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import type {FirebaseClients} from './services';

export interface FirebaseClientOptions {
  settings: FirebaseOptions;
  persistence: Persistence;
  /** Needed only when one process holds several sets of clients. */
  appName?: string;
}

export function createFirebaseClients({
  settings,
  persistence,
  appName,
}: FirebaseClientOptions): FirebaseClients {
  // Firestore writes the body of each failed request to the device log. The call rejects anyway.
  setLogLevel('silent');
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: initializeFirestore(app, {ignoreUndefinedProperties: true}),
    functions: getFunctions(app),
  };
}
