import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix makes the Firebase CLI refuse to contact a real project. */
export const EMULATOR_PROJECT_ID = 'demo-tickset';

export const EMULATOR_SETTINGS = {projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key'};

export const LOOPBACK_HOST = '127.0.0.1';

export const METRO_PORT = 8081;
const MEDIA_PORT = 9105;

/** Returns the number added to every port. `npm test` sets it to run beside `npm run dev`. */
function getPortOffset(): number {
  return Number(process.env.TICKSET_PORT_OFFSET ?? 0);
}

export interface ServicePorts {
  auth: number;
  firestore: number;
  functions: number;
  media: number;
  /** Metro under `npm run dev`; a static server under `npm test`. */
  preview: number;
}

export function getServicePorts(portOffset: number = getPortOffset()): ServicePorts {
  const {auth, firestore, functions} = firebaseConfig.emulators;
  return {
    auth: auth.port + portOffset,
    firestore: firestore.port + portOffset,
    functions: functions.port + portOffset,
    media: MEDIA_PORT + portOffset,
    preview: METRO_PORT + portOffset,
  };
}

/** Returns the environment variables that point the Admin SDK at the emulators. */
export function getEmulatorVariables(
  ports: ServicePorts = getServicePorts(),
): Record<string, string> {
  return {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    // Without this, google-auth-library probes for a Compute Engine metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function listEmulatorOrigins({auth, firestore, functions}: ServicePorts): string[] {
  return [auth, firestore, functions].map(port => `http://${LOOPBACK_HOST}:${port}`);
}
