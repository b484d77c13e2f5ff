import {constants} from 'node:os';

/** A failure that the developer can correct. It is printed as one line, with no stack trace. */
export class ScriptError extends Error {}

export interface ScriptContext {
  /** Registers a function to run before the script exits. They run in reverse order. */
  addCleanup(cleanup: () => unknown): void;
  /** Prints `error`, runs the cleanups and exits with code 1. */
  reportFailure(error: unknown): void;
}

/** Runs `main`, then its cleanups, whether it returns, throws or is interrupted by a signal. */
export function runScript(main: (context: ScriptContext) => Promise<void>): void {
  const cleanups: (() => unknown)[] = [];
  let isExiting = false;

  async function exitAfterCleanup(exitCode: number): Promise<void> {
    if (isExiting) {
      return;
    }
    isExiting = true;
    for (const cleanup of cleanups.reverse()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode);
  }

  function reportFailure(error: unknown): void {
    if (!isExiting) {
      console.error(error instanceof ScriptError ? error.message : error);
      void exitAfterCleanup(1);
    }
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitAfterCleanup(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', reportFailure);
  main({addCleanup: cleanup => cleanups.push(cleanup), reportFailure}).then(
    () => exitAfterCleanup(0),
    reportFailure,
  );
}
