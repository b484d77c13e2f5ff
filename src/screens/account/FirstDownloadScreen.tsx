import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Download, WifiOff} from '../../components/icons';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import {useTheme} from '../../themes/useTheme';
import {SignInAgainCard} from './components/SignInAgainCard';
import {SignOutDialog} from './components/SignOutDialog';

function DownloadState(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {colors} = useTheme();
  const {state, syncNow} = useSyncStatus();
  if (state === 'offline') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common:offline.title')}
        message={t('firstDownload.offlineMessage')}
      />
    );
  }
  if (state === 'failed') {
    return <ErrorState message={t('firstDownload.failedMessage')} onRetry={syncNow} />;
  }
  if (state === 'storageFailed') {
    return <ErrorState message={t('sync.messages.storageFailed')} onRetry={syncNow} />;
  }
  return (
    <EmptyState
      icon={Download}
      title={t('firstDownload.title')}
      message={t('firstDownload.message')}>
      <ActivityIndicator color={colors.accent} aria-label={t('common:loading')} />
    </EmptyState>
  );
}

/** Shown after sign-in until the profile and the recent weeks are on this device. */
export function FirstDownloadScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {state} = useSyncStatus();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScreenFrame background="gradient">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-2.5 px-2.5 pb-16">
        {state === 'signInExpired' ? (
          <SignInAgainCard />
        ) : (
          <Card>
            <DownloadState />
          </Card>
        )}
        <Button
          label={t('signOut.action')}
          variant="plain"
          size="medium"
          onPress={() => setIsSigningOut(true)}
        />
      </ScrollView>
      {isSigningOut && <SignOutDialog onCancel={() => setIsSigningOut(false)} />}
    </ScreenFrame>
  );
}
