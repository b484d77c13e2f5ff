import {createAppStoreBilling, createPlayStoreBilling} from './storeBilling';

const ACCOUNT_TOKEN = '6f1c0f0e-5b7a-4c53-9a55-0d6f4f0c2a11';
const PRICE = {displayPrice: '9,99 €', priceMicros: 9_990_000, currencyCode: 'EUR'};

function createNativeModule() {
  return {
    getProducts: jest.fn(async () => [
      {...PRICE, id: 'tickset.pro.monthly'},
      {...PRICE, id: 'tickset.pro.annual'},
    ]),
    getBasePlans: jest.fn(async () => [
      {...PRICE, id: 'weekly'},
      {...PRICE, id: 'monthly'},
    ]),
    purchase: jest.fn(async () => ({
      status: 'purchased' as const,
      purchaseId: '17',
      isAcknowledged: false,
    })),
    getCurrentPurchase: jest.fn(async () => ({purchaseId: '17', isAcknowledged: true})),
    syncPurchases: jest.fn(async () => {}),
    finishTransactions: jest.fn(async () => {}),
    addListener: jest.fn(),
  };
}

test('lists the App Store products on sale in paywall order', async () => {
  const plans = await createAppStoreBilling(createNativeModule()).getPlans();

  expect(plans).toEqual([
    {...PRICE, id: 'annual'},
    {...PRICE, id: 'monthly'},
  ]);
});

test('omits a Play base plan that the app does not sell', async () => {
  const plans = await createPlayStoreBilling(createNativeModule()).getPlans();

  expect(plans.map(plan => plan.id)).toEqual(['monthly']);
});

test('passes the product id and the account token to the App Store', async () => {
  const nativeModule = createNativeModule();

  const result = await createAppStoreBilling(nativeModule).purchase('annual', ACCOUNT_TOKEN);

  expect(nativeModule.purchase).toHaveBeenCalledWith('tickset.pro.annual', ACCOUNT_TOKEN);
  expect(result).toEqual({
    status: 'purchased',
    purchase: {store: 'app_store', purchaseId: '17', isAcknowledged: false},
  });
});

test('passes the base plan id and the account token to Play', async () => {
  const nativeModule = createNativeModule();

  await createPlayStoreBilling(nativeModule).purchase('annual', ACCOUNT_TOKEN);

  expect(nativeModule.purchase).toHaveBeenCalledWith('tickset.pro', 'annual', ACCOUNT_TOKEN);
});

test('prompts for the App Store password only on restore', async () => {
  const nativeModule = createNativeModule();
  const billing = createAppStoreBilling(nativeModule);

  await billing.getEntitlement();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  await billing.restore();
  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(1);
});
