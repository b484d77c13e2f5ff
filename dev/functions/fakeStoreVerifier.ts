import dayjs from 'dayjs';
import type {StoreVerifier} from '../../functions/src/billing/storeVerifier';
import {PLAN_MONTH_COUNTS} from '../../src/domain/storeProducts';
import {parseFakePurchaseId} from '../standIns/fakePurchaseId';

/** Accepts the purchases of the fake billing adapter. Each lasts one billing period. */
export function createFakeStoreVerifier(): StoreVerifier {
  return {
    async getSubscription(purchaseId) {
      const purchase = parseFakePurchaseId(purchaseId);
      if (!purchase) {
        return null;
      }
      const {planId, purchasedAtMs, accountToken} = purchase;
      const expiresAt = dayjs(purchasedAtMs).add(PLAN_MONTH_COUNTS[planId], 'month').valueOf();
      const status = Date.now() < expiresAt ? 'active' : 'inactive';
      return {purchaseId, plan: planId, status, expiresAt, renewal: 'automatic', accountToken};
    },
  };
}
