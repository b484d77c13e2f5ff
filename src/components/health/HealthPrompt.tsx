import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHealthActions} from '../../hooks/health/useHealthActions';
import {useHealthConnection} from '../../hooks/health/useHealthConnection';
import {Button} from '../Button';
import {Card} from '../Card';
import {EmptyState} from '../EmptyState';
import {FieldError} from '../Field';
import {HeartPulse} from '../icons';
import {Screen} from '../Screen';
import {HealthPrivacyList} from './HealthPrivacyList';

/** The optional last screen of onboarding. It skips itself on a phone without a health store. */
export function HealthPrompt({onDone}: {onDone(): void}): ReactElement {
  const {t} = useTranslation('health');
  const {status, provider} = useHealthConnection();
  const {connect, isConnecting} = useHealthActions();
  const [hasFailed, setHasFailed] = useState(false);
  const providerName = t(`providers.${provider}`);
  const hasNoStore = status === 'unavailable' || status === 'installRequired';

  const skipPrompt = useEffectEvent(onDone);
  useEffect(() => {
    if (hasNoStore) {
      skipPrompt();
    }
  }, [hasNoStore]);

  function handleConnect(): void {
    setHasFailed(false);
    connect().then(onDone, () => setHasFailed(true));
  }

  return (
    <Screen
      background="gradient"
      footer={
        <>
          <Button
            label={t('connection.actions.connect')}
            isLoading={isConnecting}
            onPress={handleConnect}
          />
          <Button label={t('prompt.skip')} variant="plain" size="medium" onPress={onDone} />
        </>
      }>
      <View className="grow justify-center">
        <Card className="gap-4">
          <EmptyState
            icon={HeartPulse}
            title={t('prompt.title')}
            message={t('prompt.message', {provider: providerName})}
          />
          {hasFailed && (
            <FieldError message={t('connection.actionFailed', {provider: providerName})} />
          )}
          <HealthPrivacyList provider={provider} />
        </Card>
      </View>
    </Screen>
  );
}
