import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ExerciseMuscleMap} from '../../../components/exercises/ExerciseMuscleMap';
import {Text} from '../../../components/Text';
import {useExerciseLabels} from '../../../hooks/catalog/useExerciseLabels';
import type {Exercise, Muscle} from '../../../models/exercise';

interface MuscleGroupProps {
  label: string;
  muscles: readonly Muscle[];
  swatchClass: string;
}

function MuscleGroup({label, muscles, swatchClass}: MuscleGroupProps): ReactElement | null {
  const {formatMuscles} = useExerciseLabels();
  if (muscles.length === 0) {
    return null;
  }
  return (
    <View accessible>
      <View className="flex-row items-center gap-1.5">
        <View className={`h-2.5 w-2.5 rounded-full ${swatchClass}`} />
        <Text variant="secondary">{label}</Text>
      </View>
      <Text>{formatMuscles(muscles)}</Text>
    </View>
  );
}

export function MusclesCard({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('exercises');
  return (
    <Card title={t('detail.muscles')} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <ExerciseMuscleMap exercise={exercise} height={190} />
        <View className="min-w-[120px] flex-1 gap-3">
          <MuscleGroup
            label={t('detail.primaryMuscles')}
            muscles={exercise.muscles}
            swatchClass="bg-muscle"
          />
          <MuscleGroup
            label={t('detail.secondaryMuscles')}
            muscles={exercise.secondaryMuscles}
            swatchClass="bg-muscle/40"
          />
        </View>
      </View>
    </Card>
  );
}
