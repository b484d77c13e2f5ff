const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Rejects if `request` has not settled within `timeoutMs`. Firestore Lite has no timeout and cannot
 * cancel, so a timed-out request may still complete on the server.
 */
export function withTimeout<T>(request: Promise<T>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Request exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
