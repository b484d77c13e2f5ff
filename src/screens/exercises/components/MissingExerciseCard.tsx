import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ExerciseLoadState} from '../../../components/exercises/ExerciseLoadState';
import {Archive} from '../../../components/icons';
import {useExercises} from '../../../hooks/catalog/useExercises';

/** The placeholder for an exercise that has not been downloaded yet, or that no longer exists. */
export function MissingExerciseCard(): ReactElement {
  const {t} = useTranslation('exercises');
  const {status} = useExercises();
  return (
    <Card>
      {status === 'ready' ? (
        <EmptyState
          icon={Archive}
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        />
      ) : (
        <ExerciseLoadState />
      )}
    </Card>
  );
}
