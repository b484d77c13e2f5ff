import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/v2/https';
import type {CallableErrorReason} from '../../../src/models/callableError';

// No reason maps to `internal`, which the client SDK also reports for a network failure.
const ERROR_CODES: Record<CallableErrorReason, FunctionsErrorCode> = {
  signed_out: 'unauthenticated',
  recent_sign_in_required: 'unauthenticated',
  account_deleted: 'permission-denied',
  invalid_input: 'invalid-argument',
  pro_required: 'permission-denied',
  store_unconfigured: 'failed-precondition',
  store_unavailable: 'unavailable',
  quota_exceeded: 'resource-exhausted',
  coach_unavailable: 'unavailable',
};

/** Returns an error whose `reason` and `details` reach the app's `callFunction`. */
export function createCallableError(
  reason: CallableErrorReason,
  details: Record<string, unknown> = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], reason, {...details, reason});
}
