import {FunctionsError, httpsCallable, type Functions} from 'firebase/functions';
import type {z} from 'zod/v3';
import {callableErrorDetailsSchema, type CallableErrorReason} from '../models/callableError';

const DEFAULT_TIMEOUT_MS = 30_000;

/** `unreachable` is a network failure, a timeout or a server crash: the SDK reports them alike. */
export type FunctionErrorReason = CallableErrorReason | 'unreachable' | 'invalid_result';

export class FunctionError extends Error {
  readonly reason: FunctionErrorReason;
  readonly details: Record<string, unknown>;

  constructor(functionName: string, reason: FunctionErrorReason, details = {}) {
    super(`Callable function ${functionName} failed with reason ${reason}`);
    this.name = 'FunctionError';
    this.reason = reason;
    this.details = details;
  }
}

interface CallOptions<Result> {
  resultSchema: z.ZodType<Result, z.ZodTypeDef, unknown>;
  timeoutMs?: number;
}

function convertCallError(functionName: string, error: unknown): FunctionError {
  const details = callableErrorDetailsSchema.safeParse(
    error instanceof FunctionsError ? error.details : undefined,
  );
  return details.success
    ? new FunctionError(functionName, details.data.reason, details.data)
    : new FunctionError(functionName, 'unreachable', {cause: error});
}

/** Calls a Cloud Function and validates its result. Rejects with a `FunctionError`. */
export async function callFunction<Result>(
  functions: Functions,
  functionName: string,
  input: unknown,
  {resultSchema, timeoutMs = DEFAULT_TIMEOUT_MS}: CallOptions<Result>,
): Promise<Result> {
  const call = httpsCallable(functions, functionName, {timeout: timeoutMs});
  // The SDK would send an undefined field as null, which optional fields of a schema refuse.
  const response = await call(JSON.parse(JSON.stringify(input ?? null))).catch(error => {
    throw convertCallError(functionName, error);
  });
  const result = resultSchema.safeParse(response.data);
  if (!result.success) {
    throw new FunctionError(functionName, 'invalid_result', {issues: result.error.issues});
  }
  return result.data;
}
