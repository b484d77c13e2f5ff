import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {FIREBASE_SETTING_NAMES} from '../requireFirebaseSettings';
import {assertProductionSources} from './bundleSources';
import {createExpoCommand} from './expo';
import {resolveFromRoot} from './paths';
import {runCommand} from './processes';
import {ScriptError, type ScriptContext} from './runScript';

export const PLATFORMS = ['ios', 'android'] as const;
/** `npm run bench -- --check` enforces it. */
export const MAX_BYTECODE_BYTES = 6_500_000;

/** A key of NativeWind's compiled style table, which can be left empty with no build error. */
const COMPILED_STYLE_KEY = '"bg-surface":';

/** These bundles are checked and never installed, so a setting that is absent gets a dummy value. */
function getFirebaseSettings(): Record<string, string> {
  return Object.fromEntries(
    FIREBASE_SETTING_NAMES.map(name => [name, process.env[name] || 'bundle-check']),
  );
}

function getHermesCompilerPath(): string {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return resolveFromRoot('node_modules/hermes-compiler/hermesc', binaryDirectory, 'hermesc');
}

/** Builds the release bundle as Xcode and Gradle do, checks it, and compiles it to bytecode. */
export async function buildPhoneBundle(
  context: ScriptContext,
  platform: (typeof PLATFORMS)[number],
  outputDirectory: string,
): Promise<void> {
  const platformDirectory = path.join(outputDirectory, platform);
  const bundlePath = path.join(platformDirectory, 'index.js');
  const bytecodePath = path.join(platformDirectory, 'index.hbc');
  await mkdir(platformDirectory, {recursive: true});

  const exportArguments = [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', resolveFromRoot('index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', platformDirectory],
  ];
  await runCommand(context, createExpoCommand(exportArguments, getFirebaseSettings()));

  const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  assertProductionSources(sources, 'src/App.tsx');
  if (!(await readFile(bundlePath, 'utf8')).includes(COMPILED_STYLE_KEY)) {
    throw new ScriptError(
      `The ${platform} bundle has no NativeWind styles. Stop other Metro processes.`,
    );
  }

  await runCommand(context, {
    label: 'hermesc',
    file: getHermesCompilerPath(),
    args: ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
  });
  const {size} = await stat(bytecodePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode ` +
      `(budget ${MAX_BYTECODE_BYTES / 1e6} MB), ${sources.length} modules`,
  );
}
