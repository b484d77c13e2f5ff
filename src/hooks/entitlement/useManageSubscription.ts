import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {showToast} from '../../lib/toast';
import type {StoreId} from '../../models/entitlement';
import {useEntitlement} from './useEntitlement';

const MANAGEMENT_URLS: Record<StoreId, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

/** Returns a function that opens the subscriptions page of the store that bills the user. */
export function useManageSubscription(): () => void {
  const {t} = useTranslation('paywall');
  const {billing} = useServices();
  const store = useEntitlement().entitlement.store ?? billing.store;
  return () => {
    Linking.openURL(MANAGEMENT_URLS[store]).catch(() =>
      showToast({
        tone: 'error',
        message: t('subscription.manageFailed', {store: t(`stores.${store}`)}),
      }),
    );
  };
}
