import {getServicePorts, METRO_PORT} from '../../dev/emulators';
import {resolveFromRoot} from './paths';
import {runCommand, startServer, type Command} from './processes';
import type {ScriptContext} from './runScript';
import {serveDirectory} from './staticServer';

export function createExpoCommand(args: string[], env: Command['env'] = {}): Command {
  return {
    label: `expo ${args[0]}`,
    file: resolveFromRoot('node_modules/.bin/expo'),
    args,
    env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env},
  };
}

/** Starts one Metro server for the phones and the browser preview. */
export function startMetro(context: ScriptContext): Promise<void> {
  return startServer(context, {
    ...createExpoCommand(['start', '--localhost', '--port', String(METRO_PORT)], {
      // Expo disables file watching when CI is set.
      CI: undefined,
      // Expo binds `localhost`, and `adb reverse` forwards to its IPv4 address.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    }),
    readyPattern: /Waiting on /,
    onLine: console.log,
  });
}

/** Exports the browser preview and serves it on the preview port of `portOffset`. */
export async function serveExportedPreview(
  context: ScriptContext,
  portOffset: number,
): Promise<void> {
  const directory = resolveFromRoot('out/preview');
  await runCommand(
    context,
    createExpoCommand(['export', '--platform', 'web', '--no-minify', '--output-dir', directory]),
  );
  await serveDirectory(context, {directory, port: getServicePorts(portOffset).preview});
}
