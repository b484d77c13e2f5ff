import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useExercises} from '../../hooks/catalog/useExercises';
import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {WifiOff} from '../icons';
import {Skeleton} from '../Skeleton';

/** Shows why the exercise catalog is not on the phone yet. Renders nothing once it is. */
export function ExerciseLoadState(): ReactElement | null {
  const {t} = useTranslation(['exercises', 'common']);
  const {status, retry} = useExercises();
  switch (status) {
    case 'loading':
      return <Skeleton rowCount={5} />;
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          title={t('common:offline.title')}
          message={t('catalog.offline')}
        />
      );
    case 'error':
      return <ErrorState message={t('catalog.error')} onRetry={retry} />;
    case 'ready':
      return null;
  }
}
