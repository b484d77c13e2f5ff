import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {deleteAccountData} from '../../functions/src/account/accountData';
import {createStoreVerifiers} from '../../functions/src/billing/createStoreVerifiers';
import {readEntitlement} from '../../functions/src/billing/entitlementDocument';
import {requirePro} from '../../functions/src/billing/requirePro';
import type {BillingDependencies} from '../../functions/src/billing/storeVerifier';
import {verifyPurchase} from '../../functions/src/billing/verifyPurchase';
import {MS_PER_DAY} from '../../src/domain/dates';
import type {StoreId} from '../../src/models/entitlement';
import {
  GRACE_PERIOD_MS,
  startAppStoreStub,
  startPlayStoreStub,
  type StoreStub,
  type StubSubscription,
} from '../fakes/storeStubs';

// The store failures that these tests cause would fill the output with stack traces.
jest.mock('firebase-functions/v2', () => ({logger: {error: jest.fn()}}));

const START_MS = Date.UTC(2027, 2, 1);
const PERIOD_END_MS = START_MS + 30 * MS_PER_DAY;
const PRO_REQUIRED = {details: {reason: 'pro_required'}};

const app = initializeApp({projectId: process.env.GCLOUD_PROJECT}, 'verifyPurchase');
const firestore = getFirestore(app);

let stub: StoreStub;
let dependencies: BillingDependencies;
let nowMs: number;
let uid: string;
let purchase: {store: StoreId; purchaseId: string};

async function setUpStore(store: StoreId, startStub: () => Promise<StoreStub>) {
  stub = await startStub();
  nowMs = START_MS;
  uid = randomUUID();
  purchase = {store, purchaseId: randomUUID()};
  dependencies = {
    firestore,
    getNow: () => nowMs,
    getStoreVerifiers: () => ({
      [store]: stub.createVerifier(stub.failure === 'timeout' ? 50 : 20_000),
    }),
  };
}

function setSubscription(fields: Partial<StubSubscription> = {}, purchaseId = purchase.purchaseId) {
  stub.subscriptions.set(purchaseId, {state: 'active', periodEndMs: PERIOD_END_MS, ...fields});
}

function submitPurchase(callerUid = uid) {
  return verifyPurchase(dependencies, callerUid, {purchase});
}

async function subscribeUser() {
  setSubscription();
  await submitPurchase();
}

async function getAccountToken(ownerUid: string) {
  return (await verifyPurchase(dependencies, ownerUid, {})).accountToken;
}

async function readIsPro(ownerUid = uid) {
  return (await readEntitlement(firestore, ownerUid)).pro;
}

afterEach(() => stub.close());
afterAll(() => deleteApp(app));

describe.each([
  ['app_store', startAppStoreStub],
  ['play_store', startPlayStoreStub],
] as const)('%s', (store, startStub) => {
  beforeEach(() => setUpStore(store, startStub));

  test('writes the entitlement of an active subscription', async () => {
    setSubscription();

    const {purchaseStatus} = await submitPurchase();

    expect(purchaseStatus).toBe('active');
    expect((await firestore.doc(`entitlements/${uid}`).get()).data()).toEqual({
      pro: true,
      plan: 'monthly',
      store,
      renewal: 'automatic',
      expiresAt: Timestamp.fromMillis(PERIOD_END_MS),
      verifiedAt: Timestamp.fromMillis(START_MS),
    });
  });

  test('keeps PRO until the end of a cancelled subscription', async () => {
    setSubscription({state: 'cancelled'});

    const {entitlement} = await submitPurchase();

    expect(entitlement).toMatchObject({pro: true, renewal: 'cancelled', expiresAt: PERIOD_END_MS});
  });

  test('keeps PRO until the end of a grace period', async () => {
    const periodEndMs = START_MS - MS_PER_DAY;
    setSubscription({state: 'grace', periodEndMs});

    const {entitlement} = await submitPurchase();

    expect(entitlement).toMatchObject({
      pro: true,
      renewal: 'payment_failed',
      expiresAt: periodEndMs + GRACE_PERIOD_MS,
    });
  });

  test.each<[string, Partial<StubSubscription>, string]>([
    ['an expired subscription', {state: 'expired', periodEndMs: START_MS - MS_PER_DAY}, 'inactive'],
    ['a refunded subscription', {state: 'refunded'}, 'inactive'],
    ['a subscription on hold', {state: 'on_hold'}, 'inactive'],
    ['a pending purchase', {state: 'pending'}, store === 'play_store' ? 'pending' : 'unknown'],
    ["another app's purchase", {appId: 'com.example.other'}, 'unknown'],
    ['another product', {productId: 'other.monthly'}, 'unknown'],
  ])('grants nothing for %s', async (_name, fields, expectedStatus) => {
    setSubscription(fields);

    const {purchaseStatus} = await submitPurchase();

    expect(purchaseStatus).toBe(expectedStatus);
    expect(await readIsPro()).toBe(false);
    expect(stub.acknowledgedIds).toEqual([]);
  });

  test('grants nothing for a purchaseId that the store does not have', async () => {
    expect(await submitPurchase()).toMatchObject({
      purchaseStatus: 'unknown',
      entitlement: {pro: false},
    });
  });

  test('refuses a purchase bound to another account', async () => {
    await subscribeUser();

    const response = await submitPurchase(randomUUID());

    expect(response).toMatchObject({purchaseStatus: 'other_account', entitlement: {pro: false}});
    expect(await readIsPro()).toBe(true);
  });

  test('grants a purchase to the account that paid, whichever account submits it first', async () => {
    setSubscription({accountToken: await getAccountToken(uid)});

    const {purchaseStatus} = await submitPurchase(randomUUID());

    expect(purchaseStatus).toBe('other_account');
    expect(await readIsPro()).toBe(true);
  });

  test('binds a purchase that two accounts submit concurrently to one of them', async () => {
    setSubscription();

    const responses = await Promise.all([submitPurchase(), submitPurchase(randomUUID())]);

    expect(responses.map(response => response.entitlement.pro).sort()).toEqual([false, true]);
  });

  test('moves a subscription to the account that bought it again', async () => {
    await subscribeUser();
    const buyerUid = randomUUID();
    setSubscription({accountToken: await getAccountToken(buyerUid)});

    await submitPurchase(buyerUid);

    expect([await readIsPro(uid), await readIsPro(buyerUid)]).toEqual([false, true]);
  });

  test('restores the purchase of a deleted account in a new account', async () => {
    setSubscription({accountToken: await getAccountToken(uid)});
    await submitPurchase();
    await deleteAccountData(firestore, uid);

    expect((await submitPurchase(randomUUID())).purchaseStatus).toBe('active');
  });

  test.each(['timeout', 500, 401] as const)('grants nothing on store failure %s', async failure => {
    setSubscription();
    stub.failure = failure;

    await expect(submitPurchase()).rejects.toMatchObject({details: {reason: 'store_unavailable'}});
    expect(await readIsPro()).toBe(false);
  });

  test('grants nothing when the store is not configured', async () => {
    const appStore = {bundleId: 'app.tickset', issuerId: '', keyId: '', privateKeyPem: ''};
    dependencies.getStoreVerifiers = () => createStoreVerifiers({appStore, playPackageName: ''});

    await expect(submitPurchase()).rejects.toMatchObject({details: {reason: 'store_unconfigured'}});
    expect(await verifyPurchase(dependencies, uid, {})).toMatchObject({
      entitlement: {pro: false},
      configuredStores: [],
    });
  });

  test('picks up a renewal without a purchase in the request', async () => {
    await subscribeUser();
    nowMs = PERIOD_END_MS;
    setSubscription({periodEndMs: PERIOD_END_MS + 30 * MS_PER_DAY});

    const {entitlement} = await verifyPurchase(dependencies, uid, {});

    expect(entitlement).toMatchObject({pro: true, expiresAt: PERIOD_END_MS + 30 * MS_PER_DAY});
  });

  test('requirePro picks up a refund 24 hours after the last verification', async () => {
    await subscribeUser();
    setSubscription({state: 'refunded'});

    nowMs += MS_PER_DAY - 1;
    await expect(requirePro(dependencies, uid)).resolves.toBeUndefined();
    nowMs += 1;
    await expect(requirePro(dependencies, uid)).rejects.toMatchObject(PRO_REQUIRED);
  });

  test('requirePro uses the last answer until expiresAt while the store times out', async () => {
    await subscribeUser();
    stub.failure = 'timeout';

    nowMs = PERIOD_END_MS - 1;
    await expect(requirePro(dependencies, uid)).resolves.toBeUndefined();
    nowMs = PERIOD_END_MS;
    await expect(requirePro(dependencies, uid)).rejects.toMatchObject(PRO_REQUIRED);
  });
});

describe('App Store environments', () => {
  test.each([true, false])('accepts a sandbox purchase when isReleased is %s', async isReleased => {
    await setUpStore('app_store', () => startAppStoreStub({isReleased}));
    setSubscription({isSandbox: true});

    expect((await submitPurchase()).purchaseStatus).toBe('active');
  });
});

describe('Play purchases', () => {
  beforeEach(() => setUpStore('play_store', startPlayStoreStub));

  test('acknowledges a purchase once', async () => {
    await subscribeUser();
    await submitPurchase();

    expect(stub.acknowledgedIds).toEqual([purchase.purchaseId]);
  });

  test('retires the token that a plan change replaces', async () => {
    await subscribeUser();
    const purchaseId = randomUUID();
    setSubscription({linkedPurchaseToken: purchase.purchaseId}, purchaseId);

    await verifyPurchase(dependencies, uid, {purchase: {...purchase, purchaseId}});

    expect(await submitPurchase()).toMatchObject({
      purchaseStatus: 'inactive',
      entitlement: {pro: true},
    });
  });
});

describe('an account without purchases', () => {
  beforeEach(() => setUpStore('app_store', startAppStoreStub));

  test('is refused by requirePro', async () => {
    await expect(requirePro(dependencies, uid)).rejects.toMatchObject(PRO_REQUIRED);
  });

  test('keeps an entitlement that an operator granted', async () => {
    await firestore
      .doc(`entitlements/${uid}`)
      .set({pro: true, expiresAt: Timestamp.fromMillis(PERIOD_END_MS)});

    const {entitlement} = await verifyPurchase(dependencies, uid, {});

    expect(entitlement).toEqual({pro: true, expiresAt: PERIOD_END_MS});
  });
});
