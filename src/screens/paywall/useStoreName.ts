import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';

/** Returns the name of this device's store, for use inside a sentence. */
export function useStoreName(): string {
  const {t} = useTranslation('paywall');
  return t(`stores.${useServices().billing.store}`);
}
