import type {Auth} from 'firebase-admin/auth';
import type {CallableOptions} from 'firebase-functions/v2/https';
import {
  verifyPurchaseRequestSchema,
  type VerifyPurchaseResponse,
} from '../../src/models/entitlement';
import {createDeleteAccount} from './account/deleteAccount';
import type {BillingDependencies} from './billing/storeVerifier';
import {verifyPurchase} from './billing/verifyPurchase';
import {createCallable, type Callable} from './callable/createCallable';

/** What an entry point hands in. Configured adapters are getters, read at request time. */
export interface FunctionDependencies extends BillingDependencies {
  auth: Auth;
  /** What `getStoreVerifiers` reads. Bind them to every function that checks the entitlement. */
  storeSecrets: NonNullable<CallableOptions['secrets']>;
}

export interface CloudFunctions {
  deleteAccount: Callable<null>;
  verifyPurchase: Callable<VerifyPurchaseResponse>;
}

export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  const {firestore, auth} = dependencies;
  return {
    deleteAccount: createDeleteAccount(firestore, auth),
    verifyPurchase: createCallable(
      {
        firestore,
        inputSchema: verifyPurchaseRequestSchema,
        options: {secrets: dependencies.storeSecrets},
      },
      ({uid, input}) => verifyPurchase(dependencies, uid, input),
    ),
  };
}
