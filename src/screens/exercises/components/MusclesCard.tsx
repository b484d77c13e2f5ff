import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {
  ExerciseMuscleMap,
  SECONDARY_INTENSITY,
} from '../../../components/exercises/ExerciseMuscleMap';
import {Text} from '../../../components/Text';
import type {Exercise, Muscle} from '../../../models/exercise';
import {useTheme} from '../../../themes/useTheme';

interface MuscleGroupProps {
  label: string;
  muscles: readonly Muscle[];
  swatchOpacity: number;
}

function MuscleGroup({label, muscles, swatchOpacity}: MuscleGroupProps): ReactElement | null {
  const {t} = useTranslation('exercises');
  const {colors} = useTheme();
  if (muscles.length === 0) {
    return null;
  }
  return (
    <View accessible className="min-w-[120px] grow">
      <View className="flex-row items-center gap-1.5">
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{backgroundColor: colors.muscle, opacity: swatchOpacity}}
        />
        <Text variant="secondary">{label}</Text>
      </View>
      {muscles.map(muscle => (
        <Text key={muscle}>{t(`muscles.${muscle}`)}</Text>
      ))}
    </View>
  );
}

export function MusclesCard({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('exercises');
  return (
    <Card title={t('detail.muscles')} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <ExerciseMuscleMap exercise={exercise} height={190} />
        <View className="min-w-[120px] flex-1 flex-row flex-wrap gap-3">
          <MuscleGroup
            label={t('detail.primaryMuscles')}
            muscles={exercise.muscles}
            swatchOpacity={1}
          />
          <MuscleGroup
            label={t('detail.secondaryMuscles')}
            muscles={exercise.secondaryMuscles}
            swatchOpacity={SECONDARY_INTENSITY}
          />
        </View>
      </View>
    </Card>
  );
}
