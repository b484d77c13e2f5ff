const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test. The last one added runs first. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});
