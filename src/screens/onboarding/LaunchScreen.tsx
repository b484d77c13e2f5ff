import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {Logo} from '../../components/Logo';
import {ScreenFrame} from '../../components/ScreenFrame';

/** Shown while the session opens. With `onRetry`, it reports that opening failed. */
export function LaunchScreen({onRetry}: {onRetry?(): void}): ReactElement {
  const {t} = useTranslation('onboarding');
  return (
    <ScreenFrame background="gradient">
      <ScrollView contentContainerClassName="grow justify-center gap-6 px-2.5 pb-16">
        <Logo />
        {onRetry && (
          <Card>
            <ErrorState message={t('openFailed')} onRetry={onRetry} />
          </Card>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}
