import {createWriteStream, mkdirSync} from 'node:fs';
import {startBackend} from './backend';
import {serveExportedPreview} from './expo';
import {resolveFromRoot} from './paths';
import {findFreePortOffset} from './ports';
import {assertEmulatorPrerequisites} from './prerequisites';
import type {ScriptContext} from './runScript';

/**
 * Starts empty emulators on free ports, and sets `TICKSET_PORT_OFFSET` for this process and its
 * children. The emulators' output goes to out/emulators.log.
 */
export async function startTestServers(
  context: ScriptContext,
  {hasPreview}: {hasPreview: boolean},
): Promise<void> {
  assertEmulatorPrerequisites();
  const portOffset = await findFreePortOffset();
  process.env.TICKSET_PORT_OFFSET = String(portOffset);
  mkdirSync(resolveFromRoot('out'), {recursive: true});
  const logStream = createWriteStream(resolveFromRoot('out/emulators.log'));

  console.log('Starting the emulators (log: out/emulators.log).');
  await Promise.all([
    startBackend(context, {portOffset, onLine: line => logStream.write(`${line}\n`)}),
    hasPreview && serveExportedPreview(context, portOffset),
  ]);
}
