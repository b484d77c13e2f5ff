import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {ListChecks} from '../../../components/icons';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import type {LoadedWeeks} from '../../../hooks/store/useLoadedWeeks';
import {useFormatters} from '../../../hooks/useFormatters';

/** The placeholder for a task or workout that is loading, is unreadable or has been removed. */
export function UnavailableScreen({
  date,
  status,
  retry,
}: LoadedWeeks & {date: string}): ReactElement {
  const {t} = useTranslation('session');
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  return (
    <Screen title={formatDate(date, 'long')}>
      <Card>
        {status === 'loading' && <Skeleton />}
        {status === 'error' && <ErrorState message={t('loadError')} onRetry={retry} />}
        {status === 'ready' && (
          <EmptyState icon={ListChecks} title={t('missing.title')}>
            <Button label={t('missing.action')} variant="tinted" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </Card>
    </Screen>
  );
}
