import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseClients} from '../src/lib/firebaseClients';
import type {FirebaseClients} from '../src/lib/services';
import {EMULATOR_SETTINGS, getServicePorts, LOOPBACK_HOST, type ServicePorts} from './emulators';

interface EmulatorClientOptions {
  persistence: Persistence;
  appName?: string;
  host?: string;
  ports?: ServicePorts;
}

export function createEmulatorClients({
  persistence,
  appName,
  host = LOOPBACK_HOST,
  ports = getServicePorts(),
}: EmulatorClientOptions): FirebaseClients {
  const clients = createFirebaseClients({settings: EMULATOR_SETTINGS, persistence, appName});
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
