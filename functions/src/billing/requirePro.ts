import {isEntitlementActive, isVerificationDue} from '../../../src/domain/entitlement';
import {createCallableError} from '../callable/callableError';
import {readEntitlement} from './entitlementDocument';
import {refreshEntitlement} from './refreshEntitlement';
import type {BillingDependencies} from './storeVerifier';

/** Throws `pro_required` unless `uid` has PRO. Asks the store first if verification is due. */
export async function requirePro(dependencies: BillingDependencies, uid: string): Promise<void> {
  const stored = await readEntitlement(dependencies.firestore, uid);
  const entitlement = isVerificationDue(stored, dependencies.getNow())
    ? await refreshEntitlement(dependencies, uid)
    : stored;
  if (!isEntitlementActive(entitlement, dependencies.getNow())) {
    throw createCallableError('pro_required');
  }
}
