import type {Firestore} from 'firebase-admin/firestore';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/v2/https';
import type {z} from 'zod/v3';
import {deleteAccountData, isAccountDeleted} from '../account/accountData';
import {createCallableError} from './callableError';

/** Caps each function at 20 × 80 concurrent requests, which bounds the cost of a traffic spike. */
export const INSTANCE_LIMITS: CallableOptions = {maxInstances: 20, concurrency: 80};

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

interface CallableDefinition<Input> {
  firestore: Firestore;
  inputSchema: z.ZodType<Input, z.ZodTypeDef, unknown>;
  options?: CallableOptions;
}

export function requireAuth(request: CallableRequest): NonNullable<CallableRequest['auth']> {
  if (!request.auth) {
    throw createCallableError('signed_out');
  }
  return request.auth;
}

/** Returns a callable that runs `handleCall` for a signed-in, undeleted account and valid input. */
export function createCallable<Input, Result>(
  {firestore, inputSchema, options}: CallableDefinition<Input>,
  handleCall: (call: {uid: string; input: Input}) => Promise<Result>,
): Callable<Result> {
  return onCall({...INSTANCE_LIMITS, ...options}, async request => {
    const {uid} = requireAuth(request);
    const parsed = inputSchema.safeParse(request.data);
    if (!parsed.success) {
      const fields = parsed.error.issues.map(issue => issue.path.join('.'));
      throw createCallableError('invalid_input', {fields});
    }
    // An ID token stays valid for up to an hour after its user is deleted.
    if (await isAccountDeleted(firestore, uid)) {
      throw createCallableError('account_deleted');
    }
    try {
      return await handleCall({uid, input: parsed.data});
    } finally {
      // A deletion that ran during the call has missed the documents that the handler wrote.
      if (await isAccountDeleted(firestore, uid)) {
        await deleteAccountData(firestore, uid);
      }
    }
  });
}
