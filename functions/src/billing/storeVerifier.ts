import type {Firestore} from 'firebase-admin/firestore';
import type {Entitlement, PlanId, StoreId} from '../../../src/models/entitlement';

export const STORE_TIMEOUT_MS = 8_000;

/** What a store reports about one subscription to this app. */
export interface StoreSubscription {
  /** The id that stays the same across renewals. */
  purchaseId: string;
  plan: PlanId;
  status: 'active' | 'inactive' | 'pending';
  /** The end of access, in epoch milliseconds. In a grace period, the end of that period. */
  expiresAt?: number;
  renewal: NonNullable<Entitlement['renewal']>;
  /** The token that the app attached to the purchase, in lower case. */
  accountToken?: string;
  /** The earlier subscription that this one supersedes. */
  replacedPurchaseId?: string;
  /** Present while the store would refund the purchase for lack of an acknowledgement. */
  acknowledge?(): Promise<void>;
}

export interface StoreVerifier {
  /**
   * Resolves to null if the store has no subscription to this app under `purchaseId`. Rejects if
   * the store gives no answer.
   */
  getSubscription(purchaseId: string): Promise<StoreSubscription | null>;
}

/** A store without credentials has no entry. */
export type StoreVerifiers = Partial<Record<StoreId, StoreVerifier>>;

export interface BillingDependencies {
  firestore: Firestore;
  getNow(): number;
  getStoreVerifiers(): StoreVerifiers;
}
