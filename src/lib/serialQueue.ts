/** Runs `operation` after every earlier operation has settled. */
export type Enqueue = <T>(operation: () => Promise<T> | T) => Promise<T>;

export function createSerialQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    // The caller receives the rejection through `result`; it must not stop later operations.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
