import {spawnSync} from 'node:child_process';
import {accessSync, constants} from 'node:fs';
import path from 'node:path';
import {ScriptError} from './runScript';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function listPathCandidates(command: string): string[] {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map(directory => path.join(directory, command));
}

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` stub that exits with an error when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java was not found. Install a JDK; the Firestore emulator needs it.');
  }
  if (!listPathCandidates('firebase').some(isExecutable)) {
    throw new ScriptError('The Firebase CLI was not found. Run: npm install -g firebase-tools@14');
  }
}

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome that is installed. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...CHROMIUM_COMMANDS.flatMap(listPathCandidates), MACOS_CHROME_PATH];
  const executablePath = candidates.find(isExecutable);
  if (!executablePath) {
    throw new ScriptError('Chromium was not found. Install it, or set CHROMIUM_PATH to its path.');
  }
  return executablePath;
}
