import type {PlanId, PurchaseReference, StoreId} from '../../models/entitlement';

export interface BillingPlan {
  id: PlanId;
  /** The price of one billing period, formatted by the store. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface StorePurchase extends PurchaseReference {
  /** False until the server has recorded the purchase and the store has been told so. */
  isAcknowledged: boolean;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: StorePurchase}
  | {status: 'cancelled'}
  /** Awaits approval or payment. `subscribe` reports when it completes. */
  | {status: 'pending'};

/** The device's store. Nothing that it returns grants PRO: the server verifies each purchase. */
export interface Billing {
  readonly store: StoreId;
  getPlans(): Promise<BillingPlan[]>;
  /** Opens the store's payment sheet. Rejects if the store fails. */
  purchase(planId: PlanId, accountToken: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after a refresh from the store that may ask for a password. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the store account's current or unacknowledged subscription, without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** Tells the store to stop redelivering `purchase`. Call it after the server has recorded it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when a purchase changes outside `purchase`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
