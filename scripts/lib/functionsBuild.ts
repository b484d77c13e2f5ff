import {copyFile, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, context as createBuildContext, type BuildOptions, type Metafile} from 'esbuild';
import {resolveFromRoot, ROOT_DIRECTORY} from './paths';
import {runCommand} from './processes';
import type {ScriptContext} from './runScript';

/** Inlines src/domain and src/models. Packages stay external and are installed on deployment. */
const COMMON_OPTIONS: BuildOptions = {
  absWorkingDir: ROOT_DIRECTORY,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  logLevel: 'warning',
};

const DEV_OPTIONS: BuildOptions = {
  ...COMMON_OPTIONS,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
};

export async function buildDevFunctions(): Promise<void> {
  await build(DEV_OPTIONS);
}

/** Rebuilds on every source change. The emulator reloads the output by itself. */
export async function watchDevFunctions(context: ScriptContext): Promise<void> {
  const buildContext = await createBuildContext(DEV_OPTIONS);
  context.addCleanup(() => buildContext.dispose());
  await buildContext.watch();
}

/** A workspace has no lockfile, so this derives one that pins the root lockfile's versions. */
async function writeFunctionsLockfile(context: ScriptContext): Promise<void> {
  const stagingDirectory = await mkdtemp(path.join(tmpdir(), 'tickset-lockfile-'));
  context.addCleanup(() => rm(stagingDirectory, {recursive: true, force: true}));
  const lockfilePath = path.join(stagingDirectory, 'package-lock.json');
  await copyFile(
    resolveFromRoot('functions/package.json'),
    path.join(stagingDirectory, 'package.json'),
  );
  await copyFile(resolveFromRoot('package-lock.json'), lockfilePath);
  await runCommand(context, {
    label: 'npm install --package-lock-only',
    file: 'npm',
    args: ['install', '--package-lock-only', '--prefer-offline', '--no-audit', '--no-fund'],
    cwd: stagingDirectory,
  });
  await copyFile(lockfilePath, resolveFromRoot('functions/package-lock.json'));
}

/** Writes functions/lib/index.js and functions/package-lock.json. */
export async function buildProductionFunctions(context: ScriptContext): Promise<Metafile> {
  const {metafile} = await build({
    ...COMMON_OPTIONS,
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
    metafile: true,
  });
  await writeFunctionsLockfile(context);
  return metafile;
}
