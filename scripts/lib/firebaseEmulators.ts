import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {EMULATOR_PROJECT_ID} from '../../dev/emulators';
import {createEmulatorConfig} from './emulatorConfig';
import {resolveFromRoot} from './paths';
import {startServer} from './processes';
import {ScriptError, type ScriptContext} from './runScript';

export interface EmulatorOptions {
  portOffset: number;
  /** Imported on start and exported on exit. Without it, the data is discarded. */
  dataDirectory?: string;
  onLine(line: string): void;
}

/** Returns the variables that isolate one CLI instance and stop its background requests. */
async function createCliEnvironment(context: ScriptContext): Promise<Record<string, string>> {
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'tickset-'));
  context.addCleanup(() => rm(stateDirectory, {recursive: true, force: true}));
  await mkdir(path.join(stateDirectory, 'configstore'));
  await writeFile(
    path.join(stateDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}, usage: false}),
  );
  return {
    // The export on exit finds its emulators through a file in TMPDIR that is named by project id.
    TMPDIR: stateDirectory,
    XDG_CONFIG_HOME: stateDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

function getDataArguments(dataDirectory: string | undefined): string[] {
  if (dataDirectory === undefined) {
    return [];
  }
  const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
  return [...(hasExport ? ['--import', dataDirectory] : []), '--export-on-exit', dataDirectory];
}

/** Starts the Auth, Firestore and Functions emulators. dev/functions must be built first. */
export async function startEmulators(
  context: ScriptContext,
  {portOffset, dataDirectory, onLine}: EmulatorOptions,
): Promise<void> {
  // The CLI takes the directory of the configuration file as the project root.
  const configPath = resolveFromRoot(`firebase.${portOffset}.local`);
  await writeFile(configPath, createEmulatorConfig(portOffset).json);
  context.addCleanup(() => rm(configPath, {force: true}));

  let loadError: string | undefined;
  await startServer(context, {
    label: 'The Firebase emulators',
    file: 'firebase',
    args: [
      'emulators:start',
      ...['--config', configPath],
      ...['--project', EMULATOR_PROJECT_ID],
      ...['--only', 'auth,firestore,functions'],
      ...getDataArguments(dataDirectory),
    ],
    env: await createCliEnvironment(context),
    readyPattern: /All emulators ready/,
    onLine(line) {
      if (line.includes('Failed to load function definition')) {
        loadError = line;
      }
      onLine(line);
    },
  });
  // The CLI reports readiness even when the functions failed to load.
  if (loadError !== undefined) {
    throw new ScriptError(loadError);
  }
}
