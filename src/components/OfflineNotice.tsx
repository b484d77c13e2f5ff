import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/useIsOnline';
import {Banner} from './Banner';
import {WifiOff} from './icons';

/** Renders only while the device is offline. `message` says what that means on this screen. */
export function OfflineNotice({message}: {message?: string}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('offline.title')}
      message={message ?? t('offline.message')}
    />
  );
}
