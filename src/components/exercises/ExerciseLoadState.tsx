import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useExercises} from '../../hooks/catalog/useExercises';
import {CatalogLoadState} from '../CatalogLoadState';

/** Shows why the exercise catalog is not on the phone yet. Renders nothing once it is. */
export function ExerciseLoadState(): ReactElement {
  const {t} = useTranslation('exercises');
  return (
    <CatalogLoadState
      state={useExercises()}
      offlineMessage={t('catalog.offline')}
      errorMessage={t('catalog.error')}
    />
  );
}
