import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {createDeleteAccount} from './account/deleteAccount';
import type {Callable} from './callable/createCallable';

/** What an entry point hands in. Configured adapters are getters, read at request time. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
}

export interface CloudFunctions {
  deleteAccount: Callable<null>;
}

export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  const {firestore, auth} = dependencies;
  return {
    deleteAccount: createDeleteAccount(firestore, auth),
  };
}
