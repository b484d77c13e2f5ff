import {planIdSchema, type PlanId} from '../../src/models/entitlement';

/** The fake store keeps no state on the server: a purchase id carries the whole purchase. */
export interface FakePurchase {
  planId: PlanId;
  purchasedAtMs: number;
  accountToken: string;
}

export function formatFakePurchaseId({planId, purchasedAtMs, accountToken}: FakePurchase): string {
  return `fake.${planId}.${purchasedAtMs}.${accountToken}`;
}

export function parseFakePurchaseId(purchaseId: string): FakePurchase | null {
  const [, planText, purchasedAtText, accountToken] =
    /^fake\.(\w+)\.(\d+)\.([\w-]+)$/.exec(purchaseId) ?? [];
  const planId = planIdSchema.safeParse(planText).data;
  return planId && accountToken
    ? {planId, purchasedAtMs: Number(purchasedAtText), accountToken}
    : null;
}
