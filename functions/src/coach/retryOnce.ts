import {logger} from 'firebase-functions/v2';
import {createCallableError} from '../callable/callableError';

const ATTEMPT_COUNT = 2;

/** Runs an engine call with its validation. Throws `coach_unavailable` after a second failure. */
export async function retryOnce<T>(runAttempt: () => Promise<T>): Promise<T> {
  for (let attempt = 1; attempt <= ATTEMPT_COUNT; attempt++) {
    try {
      return await runAttempt();
    } catch (error) {
      // The message of a SyntaxError quotes the output, which can repeat the user's text.
      const cause = error instanceof SyntaxError ? 'output is not JSON' : String(error);
      logger.warn('Coach engine attempt failed', {attempt, cause});
    }
  }
  throw createCallableError('coach_unavailable');
}
