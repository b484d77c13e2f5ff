import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '../i18n/formatters';
import {useStoreSelector} from './store/useStoreSelector';

/** Returns the formatters for the user's units. */
export function useFormatters(): Formatters {
  const {t} = useTranslation('training');
  const unitSystem = useStoreSelector(({profile}) => profile?.unit ?? 'metric');
  return useMemo(() => createFormatters(t, unitSystem), [t, unitSystem]);
}
