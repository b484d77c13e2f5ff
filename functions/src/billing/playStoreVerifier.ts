import {z} from 'zod/v3';
import {PLAY_PRODUCT_ID} from '../../../src/domain/storeProducts';
import {planIdSchema} from '../../../src/models/entitlement';
import {STORE_TIMEOUT_MS, type StoreSubscription, type StoreVerifier} from './storeVerifier';

export interface PlayStoreSettings {
  packageName: string;
  /** Returns an OAuth token with the `androidpublisher` scope. */
  getAccessToken(): Promise<string>;
  baseUrl?: string;
  timeoutMs?: number;
}

/** A malformed token, another app's token, and a token that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

/** Every other state (on hold, paused, expired, revoked) is inactive. */
const STATUS_BY_STATE: Record<string, StoreSubscription['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // A cancelled subscription stays paid for until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const accountIdentifiersSchema = z.object({obfuscatedExternalAccountId: z.string().optional()});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional()})
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().datetime().transform(Date.parse).optional(),
      autoRenewingPlan: z.object({autoRenewEnabled: z.boolean().optional()}).optional(),
      offerDetails: z.object({basePlanId: z.string()}).optional(),
    }),
  ),
});
type PlayPurchase = z.infer<typeof purchaseSchema>;

/** Returns a verifier on the Google Play Developer API's `purchases.subscriptionsv2` resource. */
export function createPlayStoreVerifier({
  packageName,
  getAccessToken,
  baseUrl = 'https://androidpublisher.googleapis.com',
  timeoutMs = STORE_TIMEOUT_MS,
}: PlayStoreSettings): StoreVerifier {
  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: {Authorization: `Bearer ${await getAccessToken()}`},
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  async function acknowledgePurchase(purchaseToken: string): Promise<void> {
    const path = `subscriptions/${PLAY_PRODUCT_ID}/tokens/${encodeURIComponent(purchaseToken)}`;
    assertSuccess(await sendRequest('POST', `${path}:acknowledge`));
  }

  return {
    async getSubscription(purchaseToken) {
      const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest('GET', path);
      if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) {
        return null;
      }
      assertSuccess(response);
      const purchase = purchaseSchema.parse(await response.json());
      const subscription = convertPurchase(purchaseToken, purchase);
      const needsAcknowledgement =
        subscription?.status === 'active' &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return needsAcknowledgement
        ? {...subscription, acknowledge: () => acknowledgePurchase(purchaseToken)}
        : subscription;
    },
  };
}

function assertSuccess(response: Response): void {
  if (!response.ok) {
    throw new Error(`Google Play returned status ${response.status}`);
  }
}

function convertPurchase(purchaseToken: string, purchase: PlayPurchase): StoreSubscription | null {
  const lineItem = purchase.lineItems.find(item => item.productId === PLAY_PRODUCT_ID);
  const plan = planIdSchema.safeParse(lineItem?.offerDetails?.basePlanId).data;
  if (!lineItem || !plan) {
    return null;
  }
  const status = STATUS_BY_STATE[purchase.subscriptionState] ?? 'inactive';
  const isInGracePeriod = purchase.subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
  const renewal = lineItem.autoRenewingPlan?.autoRenewEnabled ? 'automatic' : 'cancelled';
  // A subscription bought again in the Play Store carries the identifiers of the expired one.
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    purchaseId: purchaseToken,
    plan,
    status,
    expiresAt: lineItem.expiryTime,
    renewal: isInGracePeriod ? 'payment_failed' : renewal,
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId?.toLowerCase(),
    // A plan change that was never paid for leaves the linked subscription in force.
    replacedPurchaseId: status === 'active' ? purchase.linkedPurchaseToken : undefined,
  };
}
