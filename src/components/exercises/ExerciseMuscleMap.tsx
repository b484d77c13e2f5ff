import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useExerciseLabels} from '../../hooks/catalog/useExerciseLabels';
import type {Exercise} from '../../models/exercise';
import {MuscleMap} from './MuscleMap';

export const SECONDARY_INTENSITY = 0.4;

interface ExerciseMuscleMapProps {
  exercise: Pick<Exercise, 'muscles' | 'secondaryMuscles'>;
  height?: number;
}

export function ExerciseMuscleMap({exercise, height}: ExerciseMuscleMapProps): ReactElement {
  const {t} = useTranslation('exercises');
  const {formatMuscles} = useExerciseLabels();
  const {muscles, secondaryMuscles} = exercise;
  const intensities = Object.fromEntries([
    ...secondaryMuscles.map(muscle => [muscle, SECONDARY_INTENSITY] as const),
    ...muscles.map(muscle => [muscle, 1] as const),
  ]);
  const label =
    muscles.length > 0
      ? t('demo.muscleMap', {muscles: formatMuscles(muscles)})
      : t('demo.emptyMuscleMap');
  return <MuscleMap intensities={intensities} height={height} accessibilityLabel={label} />;
}
