import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {publishContent} from '../content/publishContent';
import {
  EMULATOR_PROJECT_ID,
  getEmulatorVariables,
  getServicePorts,
  LOOPBACK_HOST,
} from '../dev/emulators';
import {AccountExistsError} from '../dev/seed/accounts';
import {seedUser} from '../dev/seed/seedUser';
import {TEST_LOGINS} from '../dev/testLogins';
import {isPortFree} from './lib/ports';
import {runScript, ScriptError} from './lib/runScript';

async function createMissingTestLogins(): Promise<void> {
  for (const {email, isPro} of TEST_LOGINS) {
    try {
      await seedUser({isPro, historyWeekCount: 52}, {email});
    } catch (error) {
      if (!(error instanceof AccountExistsError)) {
        throw error;
      }
    }
  }
}

runScript(async () => {
  const ports = getServicePorts();
  if (await isPortFree(ports.firestore)) {
    throw new ScriptError(`No emulator listens on port ${ports.firestore}. Run npm run dev first.`);
  }
  Object.assign(process.env, getEmulatorVariables(ports));
  await publishContent({
    firestore: getFirestore(initializeApp({projectId: EMULATOR_PROJECT_ID})),
    mediaBaseUrl: `http://${LOOPBACK_HOST}:${ports.media}`,
  });
  await createMissingTestLogins();
  console.log('Published the starter content and the test logins.');
});
