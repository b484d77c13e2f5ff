import {generateKeyPairSync} from 'node:crypto';
import express, {type Express} from 'express';
import {jwtVerify, UnsecuredJWT} from 'jose';
import {createAppStoreVerifier} from '../../functions/src/billing/appStoreVerifier';
import {createPlayStoreVerifier} from '../../functions/src/billing/playStoreVerifier';
import type {StoreVerifier} from '../../functions/src/billing/storeVerifier';
import {MS_PER_DAY} from '../../src/domain/dates';
import {startLoopbackServer} from './loopbackServer';

const APP_ID = 'app.tickset';

export const GRACE_PERIOD_MS = 6 * MS_PER_DAY;

/** A subscription in terms that both stubs translate into their store's wire format. */
export interface StubSubscription {
  state: 'active' | 'cancelled' | 'grace' | 'on_hold' | 'expired' | 'refunded' | 'pending';
  /** The end of the paid period. A grace period lasts `GRACE_PERIOD_MS` longer. */
  periodEndMs: number;
  accountToken?: string;
  appId?: string;
  productId?: string;
  /** App Store only. */
  isSandbox?: boolean;
  /** Play only. */
  linkedPurchaseToken?: string;
}

export interface StoreStub {
  subscriptions: Map<string, StubSubscription>;
  /** While set, the stub answers with this status code, or never answers. */
  failure?: number | 'timeout';
  acknowledgedIds: string[];
  /** Returns the production verifier, pointed at this stub. */
  createVerifier(timeoutMs?: number): StoreVerifier;
  close(): void;
}

async function startStub(
  addRoutes: (app: Express, stub: StoreStub) => void,
  createVerifier: (baseUrl: string, timeoutMs?: number) => StoreVerifier,
): Promise<StoreStub> {
  const app = express();
  const {baseUrl, close} = await startLoopbackServer(app);
  const stub: StoreStub = {
    subscriptions: new Map(),
    acknowledgedIds: [],
    createVerifier: timeoutMs => createVerifier(baseUrl, timeoutMs),
    close,
  };
  app.use((_request, response, next) => {
    if (stub.failure === undefined) {
      next();
    } else if (stub.failure !== 'timeout') {
      response.sendStatus(stub.failure);
    }
  });
  addRoutes(app, stub);
  return stub;
}

const APP_STORE_STATUS_CODES = {
  active: 1,
  cancelled: 1,
  expired: 2,
  on_hold: 3,
  grace: 4,
  refunded: 5,
};

/** Serves Get All Subscription Statuses. An unreleased app gets 401 from production. */
export function startAppStoreStub({isReleased = true} = {}): Promise<StoreStub> {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const settings = {
    bundleId: APP_ID,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKeyPem: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
  };

  async function isAuthorized(header = ''): Promise<boolean> {
    const claims = {issuer: settings.issuerId, audience: 'appstoreconnect-v1', maxTokenAge: '1h'};
    const token = await jwtVerify(header.replace('Bearer ', ''), publicKey, claims).catch(
      () => null,
    );
    return token?.payload.bid === APP_ID && token.protectedHeader.kid === settings.keyId;
  }

  function addRoutes(app: Express, stub: StoreStub): void {
    app.get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
      const {environment, id} = request.params;
      const isSandbox = environment === 'sandbox';
      if (!(await isAuthorized(request.headers.authorization)) || (!isReleased && !isSandbox)) {
        return response.sendStatus(401);
      }
      const subscription = stub.subscriptions.get(id);
      // The App Store creates no transaction until a pending purchase is approved.
      if (
        !subscription ||
        subscription.state === 'pending' ||
        !!subscription.isSandbox !== isSandbox
      ) {
        return response.status(404).json({errorCode: 4040010});
      }
      const {state, periodEndMs} = subscription;
      const transaction = {
        status: APP_STORE_STATUS_CODES[state],
        originalTransactionId: id,
        signedTransactionInfo: new UnsecuredJWT({
          bundleId: subscription.appId ?? APP_ID,
          productId: subscription.productId ?? 'tickset.pro.monthly',
          expiresDate: periodEndMs,
          appAccountToken: subscription.accountToken?.toUpperCase(),
        }).encode(),
        signedRenewalInfo: new UnsecuredJWT({
          autoRenewStatus: state === 'cancelled' ? 0 : 1,
          gracePeriodExpiresDate: state === 'grace' ? periodEndMs + GRACE_PERIOD_MS : undefined,
        }).encode(),
      };
      return response.json({data: [{lastTransactions: [transaction]}]});
    });
  }

  return startStub(addRoutes, (baseUrl, timeoutMs) =>
    createAppStoreVerifier({
      ...settings,
      productionUrl: `${baseUrl}/production`,
      sandboxUrl: `${baseUrl}/sandbox`,
      timeoutMs,
    }),
  );
}

const PLAY_STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  on_hold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

/** Serves `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge`. */
export function startPlayStoreStub(): Promise<StoreStub> {
  const purchasesPath = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

  function addRoutes(app: Express, stub: StoreStub): void {
    app.use((request, response, next) =>
      request.headers.authorization === 'Bearer access-token' ? next() : response.sendStatus(401),
    );
    app.post(`${purchasesPath}/subscriptions/tickset.pro/tokens/:action`, (request, response) => {
      const [id = '', method] = request.params.action.split(':');
      if (method !== 'acknowledge') {
        return response.sendStatus(404);
      }
      stub.acknowledgedIds.push(id);
      return response.sendStatus(204);
    });
    app.get(`${purchasesPath}/subscriptionsv2/tokens/:id`, (request, response) => {
      const {id} = request.params;
      const subscription = stub.subscriptions.get(id);
      if (!subscription || (subscription.appId ?? APP_ID) !== APP_ID) {
        return response.status(400).json({error: {code: 400, message: 'Invalid Value'}});
      }
      const {state, periodEndMs, accountToken} = subscription;
      const expiryMs = state === 'grace' ? periodEndMs + GRACE_PERIOD_MS : periodEndMs;
      return response.json({
        subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATES[state]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${stub.acknowledgedIds.includes(id) ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: subscription.linkedPurchaseToken,
        externalAccountIdentifiers: accountToken && {obfuscatedExternalAccountId: accountToken},
        lineItems: [
          {
            productId: subscription.productId ?? 'tickset.pro',
            expiryTime: state === 'pending' ? undefined : new Date(expiryMs).toISOString(),
            // The API omits a boolean field that is false.
            autoRenewingPlan: state === 'cancelled' ? {} : {autoRenewEnabled: true},
            offerDetails: {basePlanId: 'monthly'},
          },
        ],
      });
    });
  }

  return startStub(addRoutes, (baseUrl, timeoutMs) =>
    createPlayStoreVerifier({
      packageName: APP_ID,
      getAccessToken: async () => 'access-token',
      baseUrl,
      timeoutMs,
    }),
  );
}
