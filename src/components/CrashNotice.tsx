import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from './Button';
import {Card} from './Card';
import {ErrorState} from './ErrorState';
import {ScreenFrame} from './ScreenFrame';

/** The fallback of an error boundary. */
export function CrashNotice({
  resetErrorBoundary,
  onBack,
}: FallbackProps & {onBack?(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame background="gradient">
      <ScrollView contentContainerClassName="grow justify-center px-2.5 pb-28">
        <Card>
          <ErrorState message={t('errors.crash')} onRetry={resetErrorBoundary} />
          {onBack && <Button label={t('actions.back')} variant="plain" onPress={onBack} />}
        </Card>
      </ScrollView>
    </ScreenFrame>
  );
}
