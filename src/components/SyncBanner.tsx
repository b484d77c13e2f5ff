import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStoreSelector} from '../hooks/store/useStoreSelector';
import {useSyncStatus} from '../hooks/useSyncStatus';
import {Banner} from './Banner';
import {Card} from './Card';
import {HistoryDownloadProgress} from './HistoryDownloadProgress';

/** Renders only while sync needs the user to act, or while the data on screen is incomplete. */
export function SyncBanner(): ReactElement | null {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const {state, downloadProgress} = useSyncStatus();
  const isRestoring = useStoreSelector(snapshot => snapshot.corruptPartitionKeys.length > 0);

  if (state === 'signInExpired') {
    return (
      <Banner
        tone="warning"
        title={t('signInAgain.title')}
        message={t('sync.messages.signInExpired')}
        action={{label: t('signInAgain.action'), onPress: () => navigation.navigate('Account')}}
      />
    );
  }
  if (state === 'clockAhead' || state === 'storageFailed') {
    return (
      <Banner
        tone="warning"
        title={t(`sync.labels.${state}`)}
        message={t(`sync.messages.${state}`)}
      />
    );
  }
  if (isRestoring) {
    return (
      <Banner tone="warning" title={t('sync.restoreTitle')} message={t('sync.restoreMessage')} />
    );
  }
  return downloadProgress === null ? null : (
    <Card>
      <HistoryDownloadProgress progress={downloadProgress} />
    </Card>
  );
}
