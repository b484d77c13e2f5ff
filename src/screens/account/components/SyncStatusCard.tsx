import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {HistoryDownloadProgress} from '../../../components/HistoryDownloadProgress';
import {Icon} from '../../../components/Icon';
import {
  CircleAlert,
  CircleCheck,
  Clock,
  RefreshCw,
  WifiOff,
  type IconComponent,
} from '../../../components/icons';
import {InsetRow} from '../../../components/InsetRow';
import {Text} from '../../../components/Text';
import {TONES, type Tone} from '../../../components/tones';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import type {SyncState} from '../../../sync/syncEngine';

const STATE_STYLES: Record<SyncState, {icon: IconComponent; tone: Tone}> = {
  synced: {icon: CircleCheck, tone: 'success'},
  syncing: {icon: RefreshCw, tone: 'accent'},
  offline: {icon: WifiOff, tone: 'surface'},
  failed: {icon: CircleAlert, tone: 'warning'},
  refused: {icon: CircleAlert, tone: 'warning'},
  signInExpired: {icon: CircleAlert, tone: 'warning'},
  clockAhead: {icon: Clock, tone: 'warning'},
  storageFailed: {icon: CircleAlert, tone: 'danger'},
};

export function SyncStatusCard(): ReactElement {
  const {t} = useTranslation('account');
  const {state, pendingCount, downloadProgress, syncNow} = useSyncStatus();
  const [isSyncRequested, setIsSyncRequested] = useState(false);
  const {icon, tone} = STATE_STYLES[state];

  async function requestSync(): Promise<void> {
    setIsSyncRequested(true);
    await syncNow();
    setIsSyncRequested(false);
  }

  return (
    <Card
      title={t('sync.title')}
      className="gap-2.5"
      action={
        <Button
          label={t('sync.syncNow')}
          icon={RefreshCw}
          variant="tinted"
          size="small"
          className="-my-1.5"
          isLoading={isSyncRequested}
          isDisabled={state === 'offline'}
          onPress={requestSync}
        />
      }>
      <InsetRow
        title={t(`sync.labels.${state}`)}
        subtitle={pendingCount > 0 ? t('sync.waiting', {count: pendingCount}) : undefined}
        leading={
          <View
            className={`h-[50px] w-[50px] items-center justify-center rounded-thumbnail ${TONES[tone].backgroundClass}`}>
            <Icon icon={icon} color={TONES[tone].color} />
          </View>
        }
      />
      {downloadProgress !== null && <HistoryDownloadProgress progress={downloadProgress} />}
      <Text variant="secondary">{t(`sync.messages.${state}`)}</Text>
    </Card>
  );
}
