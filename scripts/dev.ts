import {getServicePorts, LOOPBACK_HOST} from '../dev/emulators';
import {startBackend} from './lib/backend';
import {startMetro} from './lib/expo';
import {watchDevFunctions} from './lib/functionsBuild';
import {resolveFromRoot} from './lib/paths';
import {assertPortsFree} from './lib/ports';
import {assertEmulatorPrerequisites} from './lib/prerequisites';
import {runScript} from './lib/runScript';

function printInstructions(): void {
  const ports = getServicePorts(0);
  console.log(`
Tickset is running.

  Browser preview   http://${LOOPBACK_HOST}:${ports.preview}
  iOS simulator     npm run ios
  Android           npm run android
  Test logins       the DEV tab on the right edge of the app

Ctrl+C stops everything and saves the emulators' data in .dev-data/.
`);
}

runScript(async context => {
  assertEmulatorPrerequisites();
  await assertPortsFree(0);
  await Promise.all([
    startBackend(context, {
      portOffset: 0,
      dataDirectory: resolveFromRoot('.dev-data'),
      onLine: console.log,
    }),
    startMetro(context),
  ]);
  await watchDevFunctions(context);
  printInstructions();
  // The servers run until a signal ends the script.
  await new Promise(() => {});
});
