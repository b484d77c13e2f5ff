import type {Auth} from 'firebase-admin/auth';
import type {CallableOptions} from 'firebase-functions/v2/https';
import {z} from 'zod/v3';
import {
  coachRequestSchema,
  generationRequestSchema,
  type CoachResponse,
  type CoachStatus,
  type GenerationResponse,
} from '../../src/models/coach';
import {
  verifyPurchaseRequestSchema,
  type VerifyPurchaseResponse,
} from '../../src/models/entitlement';
import {createDeleteAccount} from './account/deleteAccount';
import type {BillingDependencies} from './billing/storeVerifier';
import {verifyPurchase} from './billing/verifyPurchase';
import {createCallable, type Callable} from './callable/createCallable';
import {createCatalogReader} from './coach/catalogReader';
import type {CoachEngine} from './coach/coachEngine';
import {createCoachReply} from './coach/coachReply';
import {getCoachStatus} from './coach/coachStatus';
import {generateProgram} from './coach/generateProgram';

const COACH_TIMEOUT_SECONDS = 120;

/** What an entry point hands in. Configured adapters are getters, read at request time. */
export interface FunctionDependencies extends BillingDependencies {
  auth: Auth;
  /** What `getStoreVerifiers` reads. Bind them to every function that checks the entitlement. */
  storeSecrets: NonNullable<CallableOptions['secrets']>;
  getCoachEngine(): CoachEngine;
  /** What `getCoachEngine` reads. */
  coachSecrets: NonNullable<CallableOptions['secrets']>;
}

export interface CloudFunctions {
  deleteAccount: Callable<null>;
  verifyPurchase: Callable<VerifyPurchaseResponse>;
  coachStatus: Callable<CoachStatus>;
  coachReply: Callable<CoachResponse>;
  generateProgram: Callable<GenerationResponse>;
}

export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  const {firestore, auth, getNow, storeSecrets, coachSecrets} = dependencies;
  const coachDependencies = {...dependencies, readCatalog: createCatalogReader(firestore, getNow)};
  const coachOptions = {
    secrets: [...storeSecrets, ...coachSecrets],
    timeoutSeconds: COACH_TIMEOUT_SECONDS,
  };
  return {
    deleteAccount: createDeleteAccount(firestore, auth),
    verifyPurchase: createCallable(
      {
        firestore,
        inputSchema: verifyPurchaseRequestSchema,
        options: {secrets: storeSecrets},
      },
      ({uid, input}) => verifyPurchase(dependencies, uid, input),
    ),
    coachStatus: createCallable(
      {firestore, inputSchema: z.null(), options: {secrets: coachSecrets}},
      ({uid}) => getCoachStatus(coachDependencies, uid),
    ),
    coachReply: createCallable(
      {firestore, inputSchema: coachRequestSchema, options: coachOptions},
      ({uid, input}) => createCoachReply(coachDependencies, uid, input),
    ),
    generateProgram: createCallable(
      {firestore, inputSchema: generationRequestSchema, options: coachOptions},
      ({uid, input}) => generateProgram(coachDependencies, uid, input),
    ),
  };
}
