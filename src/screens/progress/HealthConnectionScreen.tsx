import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {GradientTile} from '../../components/gradients';
import {HealthPrivacyList} from '../../components/health/HealthPrivacyList';
import {Icon} from '../../components/Icon';
import {HeartPulse, Pencil} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {SettingsRow} from '../../components/SettingsRow';
import {Skeleton} from '../../components/Skeleton';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {Tone} from '../../components/tones';
import {useHealthConnection, type HealthStatus} from '../../hooks/health/useHealthConnection';
import {useHealthNextStep} from '../../hooks/health/useHealthNextStep';
import {DisconnectButton} from './components/DisconnectButton';
import {LatestReadingsCard} from './components/LatestReadingsCard';

/** The tone of each status that follows the user's choice to connect. */
const CONNECTED_TONES: Partial<Record<HealthStatus, Tone>> = {
  connected: 'success',
  noData: 'warning',
  denied: 'warning',
  failed: 'danger',
};

export function HealthConnectionScreen(): ReactElement {
  const {t} = useTranslation('health');
  const navigation = useNavigation();
  const {provider} = useHealthConnection();
  const {status, providerName, message, action} = useHealthNextStep();
  const tone = CONNECTED_TONES[status];
  const hasConnected = tone !== undefined;

  return (
    <Screen title={t('connection.title')}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <GradientTile className="h-14 w-14 rounded-card">
            <Icon icon={HeartPulse} size={28} color="surface" />
          </GradientTile>
          <View className="flex-1 items-start gap-1">
            <Text variant="headline" role="heading">
              {providerName}
            </Text>
            <Tag tone={tone} label={t(`connection.status.${status}`)} />
          </View>
        </View>
        {status === 'loading' ? (
          <Skeleton rowCount={1} />
        ) : (
          <Text variant="bodySmall">{message}</Text>
        )}
        {hasConnected && <Text variant="secondary">{t(`connection.directions.${provider}`)}</Text>}
        {action && <Button {...action} variant={status === 'connected' ? 'tinted' : 'filled'} />}
      </Card>
      {hasConnected && <LatestReadingsCard />}
      <Card padding="list">
        <SettingsRow
          icon={Pencil}
          label={t('entries.title')}
          onPress={() => navigation.navigate('HealthEntries')}
        />
      </Card>
      <Card title={t('connection.privacy')} className="gap-2">
        <HealthPrivacyList provider={provider} />
      </Card>
      {hasConnected && <DisconnectButton providerName={providerName} />}
    </Screen>
  );
}
