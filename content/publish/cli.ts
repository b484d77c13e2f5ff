import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {publishContent} from '../publishContent';
import {parsePublishArguments} from './parsePublishArguments';

async function runPublishCommand(): Promise<void> {
  const {projectId, emulatorHost, ...options} = parsePublishArguments(process.argv.slice(2));
  if (emulatorHost) {
    // The Admin SDK reads the first; the second stops its probe for a Compute Engine server.
    process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;
    process.env.METADATA_SERVER_DETECTION = 'none';
  }

  const destination = process.env.FIRESTORE_EMULATOR_HOST ?? 'Cloud Firestore';
  console.log(`Publishing to project ${projectId} at ${destination}`);
  const firestore = getFirestore(initializeApp({projectId}));
  const {written, unchanged, kept} = await publishContent({firestore, ...options});

  console.log(`${written.length} written, ${unchanged.length} unchanged, ${kept.length} kept`);
  for (const path of kept) {
    console.log(`Kept the editor's change to ${path}; --overwrite replaces it`);
  }
}

runPublishCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
