import {isAlreadyExistsError} from './dailyQuota';

/** Makes a request safe to repeat. `createResult` must write its documents with `create()`. */
export async function readOrCreate<T>(
  readResult: () => Promise<T | undefined>,
  createResult: () => Promise<T>,
): Promise<T> {
  try {
    return (await readResult()) ?? (await createResult());
  } catch (error) {
    // A retry can overlap the request that it repeats.
    const storedResult = isAlreadyExistsError(error) ? await readResult() : undefined;
    if (storedResult === undefined) {
      throw error;
    }
    return storedResult;
  }
}
