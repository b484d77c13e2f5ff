import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {ROOT_DIRECTORY} from './paths';
import {ScriptError, type ScriptContext} from './runScript';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 60_000;
const OUTPUT_TAIL_LINE_COUNT = 30;

export interface Command {
  /** Names the process in error messages. */
  label: string;
  file: string;
  args: string[];
  env?: Record<string, string | undefined>;
  cwd?: string;
}

function signalProcessGroup(child: ChildProcess, signal: NodeJS.Signals): void {
  try {
    process.kill(-child.pid!, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

async function stopProcessGroup(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) {
    return;
  }
  const exited = once(child, 'exit');
  signalProcessGroup(child, 'SIGINT');
  await Promise.race([exited, sleep(STOP_TIMEOUT_MS)]);
  signalProcessGroup(child, 'SIGKILL');
}

/**
 * Each child leads its own process group, so Ctrl+C reaches only the script, which then sends
 * exactly one SIGINT. A second one would make the Firebase CLI quit without exporting its data.
 */
function spawnProcessGroup(
  context: ScriptContext,
  {file, args, env, cwd = ROOT_DIRECTORY}: Command,
  output: 'pipe' | 'inherit',
): ChildProcess {
  const child = spawn(file, args, {
    cwd,
    env: {...process.env, ...env} as NodeJS.ProcessEnv,
    detached: true,
    stdio: ['ignore', output, output],
  });
  context.addCleanup(() => stopProcessGroup(child));
  return child;
}

/** Runs `command` to completion, and rejects unless it exits with code 0. */
export async function runCommand(context: ScriptContext, command: Command): Promise<void> {
  const [exitCode, signal] = await once(spawnProcessGroup(context, command, 'inherit'), 'exit');
  if (exitCode !== 0) {
    throw new ScriptError(`${command.label} exited with ${exitCode ?? signal}.`);
  }
}

interface ServerCommand extends Command {
  /** Matches the output line that reports readiness. */
  readyPattern: RegExp;
  onLine(line: string): void;
}

/** Starts a server and resolves when it is ready. If it exits later, the script fails. */
export function startServer(context: ScriptContext, command: ServerCommand): Promise<void> {
  const child = spawnProcessGroup(context, command, 'pipe');
  let outputTail: string[] = [];
  const failWithOutput = (reason: string): void =>
    context.reportFailure(
      new ScriptError([...outputTail, `${command.label} ${reason}.`].join('\n')),
    );

  child.on('exit', (exitCode, signal) => failWithOutput(`exited with ${exitCode ?? signal}`));
  const timeoutId = setTimeout(
    () => failWithOutput(`did not start within ${START_TIMEOUT_MS} ms`),
    START_TIMEOUT_MS,
  );

  return new Promise(resolve => {
    for (const input of [child.stdout!, child.stderr!]) {
      createInterface({input}).on('line', line => {
        outputTail = [...outputTail, line].slice(-OUTPUT_TAIL_LINE_COUNT);
        command.onLine(line);
        if (command.readyPattern.test(line)) {
          clearTimeout(timeoutId);
          resolve();
        }
      });
    }
  });
}
