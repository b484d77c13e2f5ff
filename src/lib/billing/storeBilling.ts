import {Platform} from 'react-native';
import {
  loadStoreBillingModule,
  type AppStoreModule,
  type NativeProduct,
  type NativePurchase,
  type NativePurchaseResult,
  type PlayStoreModule,
} from '../../../modules/store-billing';
import {APP_STORE_PRODUCT_IDS, PLAY_PRODUCT_ID} from '../../domain/storeProducts';
import {PLAN_IDS, type PlanId, type StoreId} from '../../models/entitlement';
import type {Billing, BillingPlan, PurchaseResult, StorePurchase} from './billing';

/** Returns the adapter for this phone's store. */
export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(loadStoreBillingModule<AppStoreModule>())
    : createPlayStoreBilling(loadStoreBillingModule<PlayStoreModule>());
}

export function createAppStoreBilling(nativeModule: AppStoreModule): Billing {
  const common = createCommonMethods('app_store', nativeModule);
  return {
    ...common,
    async getPlans() {
      const products = await nativeModule.getProducts(Object.values(APP_STORE_PRODUCT_IDS));
      return convertProducts(products, planId => APP_STORE_PRODUCT_IDS[planId]);
    },
    async purchase(planId, accountToken) {
      const result = await nativeModule.purchase(APP_STORE_PRODUCT_IDS[planId], accountToken);
      return convertPurchaseResult('app_store', result);
    },
    async restore() {
      await nativeModule.syncPurchases();
      return common.getEntitlement();
    },
    finishPurchase: purchase => nativeModule.finishTransactions(purchase.purchaseId),
  };
}

export function createPlayStoreBilling(nativeModule: PlayStoreModule): Billing {
  const common = createCommonMethods('play_store', nativeModule);
  return {
    ...common,
    async getPlans() {
      return convertProducts(await nativeModule.getBasePlans(PLAY_PRODUCT_ID), planId => planId);
    },
    async purchase(planId, accountToken) {
      const result = await nativeModule.purchase(PLAY_PRODUCT_ID, planId, accountToken);
      return convertPurchaseResult('play_store', result);
    },
    restore: common.getEntitlement,
    // The server acknowledges a Play purchase, so the device has nothing left to finish.
    finishPurchase: () => Promise.resolve(),
  };
}

function createCommonMethods(
  store: StoreId,
  nativeModule: AppStoreModule | PlayStoreModule,
): Pick<Billing, 'store' | 'getEntitlement' | 'subscribe'> {
  return {
    store,
    async getEntitlement() {
      const purchase = await nativeModule.getCurrentPurchase();
      return purchase ? convertPurchase(store, purchase) : null;
    },
    subscribe(listener) {
      const subscription = nativeModule.addListener('onPurchaseUpdate', listener);
      return () => subscription.remove();
    },
  };
}

/** A store omits a product that is not on sale, so the result may have fewer than three plans. */
function convertProducts(
  products: NativeProduct[],
  getProductId: (planId: PlanId) => string,
): BillingPlan[] {
  return PLAN_IDS.flatMap(planId => {
    const product = products.find(candidate => candidate.id === getProductId(planId));
    return product ? [{...product, id: planId}] : [];
  });
}

function convertPurchase(store: StoreId, purchase: NativePurchase): StorePurchase {
  return {store, purchaseId: purchase.purchaseId, isAcknowledged: purchase.isAcknowledged};
}

function convertPurchaseResult(store: StoreId, result: NativePurchaseResult): PurchaseResult {
  return result.status === 'purchased'
    ? {status: 'purchased', purchase: convertPurchase(store, result)}
    : {status: result.status};
}
