import {logger} from 'firebase-functions/v2';
import {HttpsError} from 'firebase-functions/v2/https';
import {
  storeIdSchema,
  type VerifyPurchaseRequest,
  type VerifyPurchaseResponse,
} from '../../../src/models/entitlement';
import {createCallableError} from '../callable/callableError';
import {getOrCreateAccountToken} from './purchaseDocuments';
import {recordPurchase} from './recordPurchase';
import {refreshEntitlement} from './refreshEntitlement';
import type {BillingDependencies} from './storeVerifier';

/** Records `purchase`, if given, and returns the caller's entitlement as the stores now see it. */
export async function verifyPurchase(
  dependencies: BillingDependencies,
  uid: string,
  {purchase}: VerifyPurchaseRequest,
): Promise<VerifyPurchaseResponse> {
  const accountToken = await getOrCreateAccountToken(dependencies.firestore, uid);
  const purchaseStatus =
    purchase && (await recordPurchase(dependencies, uid, purchase).catch(throwCallableError));
  const verifiers = dependencies.getStoreVerifiers();
  return {
    entitlement: await refreshEntitlement(dependencies, uid, purchase),
    accountToken,
    configuredStores: storeIdSchema.options.filter(store => verifiers[store]),
    ...(purchaseStatus && {purchaseStatus}),
  };
}

function throwCallableError(error: unknown): never {
  if (error instanceof HttpsError) {
    throw error;
  }
  logger.error('verification of the submitted purchase failed', error);
  throw createCallableError('store_unavailable');
}
