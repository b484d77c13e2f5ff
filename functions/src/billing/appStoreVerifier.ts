import {decodeJwt, importPKCS8, SignJWT} from 'jose';
import {z} from 'zod/v3';
import {APP_STORE_PRODUCT_IDS} from '../../../src/domain/storeProducts';
import {PLAN_IDS} from '../../../src/models/entitlement';
import {STORE_TIMEOUT_MS, type StoreSubscription, type StoreVerifier} from './storeVerifier';

export interface AppStoreSettings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The in-app purchase key's `.p8` file. */
  privateKeyPem: string;
  productionUrl?: string;
  sandboxUrl?: string;
  timeoutMs?: number;
}

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
/** Invalid transaction id, original transaction id not found, transaction id not found. */
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4040005, 4040010];

// The payloads arrive over TLS from Apple, never from the client, so their signatures add nothing.
const jwsPayloadSchema = z.string().transform(jws => decodeJwt(jws));

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional()}),
  ),
});
type LastTransaction = z.infer<typeof lastTransactionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});
const errorResponseSchema = z.object({errorCode: z.number()});

/** Returns a verifier on the App Store Server API's Get All Subscription Statuses endpoint. */
export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const {
    productionUrl = 'https://api.storekit.apple.com',
    sandboxUrl = 'https://api.storekit-sandbox.apple.com',
    timeoutMs = STORE_TIMEOUT_MS,
  } = settings;

  async function requestStatuses(baseUrl: string, transactionId: string): Promise<Response> {
    return fetch(`${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
      headers: {Authorization: `Bearer ${await createBearerToken(settings)}`},
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  /** App Review and TestFlight buy in the sandbox, so it is asked when production has no record. */
  async function fetchTransactions(transactionId: string): Promise<LastTransaction[] | null> {
    const response = await requestStatuses(productionUrl, transactionId);
    // Production answers 401 until the app's first release, which is when App Review buys.
    const isUnauthorized = response.status === 401;
    const transactions =
      (isUnauthorized ? null : await readTransactions(response)) ??
      (await readTransactions(await requestStatuses(sandboxUrl, transactionId)));
    if (!transactions && isUnauthorized) {
      throw new Error('App Store production endpoint returned status 401');
    }
    return transactions;
  }

  return {
    async getSubscription(transactionId) {
      const subscriptions = ((await fetchTransactions(transactionId)) ?? [])
        .filter(transaction => transaction.signedTransactionInfo.bundleId === settings.bundleId)
        .flatMap(transaction => convertTransaction(transaction) ?? []);
      return subscriptions.find(({status}) => status === 'active') ?? subscriptions[0] ?? null;
    },
  };
}

async function createBearerToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({bid: settings.bundleId})
    .setProtectedHeader({alg: 'ES256', kid: settings.keyId, typ: 'JWT'})
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKeyPem, 'ES256'));
}

/** Resolves to null if the environment has no such transaction. */
async function readTransactions(response: Response): Promise<LastTransaction[] | null> {
  if (response.ok) {
    const {data} = statusResponseSchema.parse(await response.json());
    return data.flatMap(group => group.lastTransactions);
  }
  if (response.status === 400 || response.status === 404) {
    const {errorCode} = errorResponseSchema.parse(await response.json());
    if (UNKNOWN_TRANSACTION_ERROR_CODES.includes(errorCode)) {
      return null;
    }
  }
  throw new Error(`App Store returned status ${response.status}`);
}

function convertTransaction(transaction: LastTransaction): StoreSubscription | null {
  const {status, signedTransactionInfo: info, signedRenewalInfo: renewalInfo} = transaction;
  const plan = PLAN_IDS.find(planId => APP_STORE_PRODUCT_IDS[planId] === info.productId);
  if (!plan) {
    return null;
  }
  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  const renewal = renewalInfo.autoRenewStatus === AUTO_RENEW_ON ? 'automatic' : 'cancelled';
  return {
    purchaseId: transaction.originalTransactionId,
    plan,
    status: status === STATUS_ACTIVE || isInGracePeriod ? 'active' : 'inactive',
    expiresAt: isInGracePeriod ? renewalInfo.gracePeriodExpiresDate : info.expiresDate,
    renewal: isInGracePeriod ? 'payment_failed' : renewal,
    accountToken: info.appAccountToken?.toLowerCase(),
  };
}
