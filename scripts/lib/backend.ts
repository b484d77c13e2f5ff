import {getServicePorts} from '../../dev/emulators';
import {startEmulators, type EmulatorOptions} from './firebaseEmulators';
import {buildDevFunctions} from './functionsBuild';
import {resolveFromRoot} from './paths';
import {runCommand} from './processes';
import type {ScriptContext} from './runScript';
import {serveDirectory} from './staticServer';

/** Starts the emulators and the media server, and publishes the content and the test logins. */
export async function startBackend(
  context: ScriptContext,
  options: EmulatorOptions,
): Promise<void> {
  await buildDevFunctions();
  await serveDirectory(context, {
    directory: resolveFromRoot('content/audio'),
    urlPath: '/audio',
    port: getServicePorts(options.portOffset).media,
  });
  await startEmulators(context, options);
  await runCommand(context, {
    label: 'Seeding the emulators',
    file: resolveFromRoot('node_modules/.bin/tsx'),
    args: ['scripts/seed.ts'],
    env: {TICKSET_PORT_OFFSET: String(options.portOffset)},
  });
}
