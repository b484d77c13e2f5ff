import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix makes the Firebase CLI refuse to contact a real project. */
export const EMULATOR_PROJECT_ID = 'demo-tickset';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * Added to every port. `npm test` sets it, so that it can run beside `npm run dev`. Expo inlines
 * `EXPO_PUBLIC_` variables into the preview bundle.
 */
export function getPortOffset(): number {
  return Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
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
    media: 9105 + portOffset,
    preview: 8081 + portOffset,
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
