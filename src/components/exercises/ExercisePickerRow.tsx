import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useExerciseLabels} from '../../hooks/catalog/useExerciseLabels';
import type {Exercise} from '../../models/exercise';
import {IconButton} from '../IconButton';
import type {IconComponent} from '../icons';
import {Tag} from '../Tag';
import {ExerciseRow} from './ExerciseRow';

interface ExercisePickerRowProps {
  exercise: Exercise;
  /** Defaults to the muscles. */
  subtitle: string | undefined;
  icon: IconComponent;
  onSelect(exercise: Exercise): void;
}

export const ExercisePickerRow = memo(function ExercisePickerRowView({
  exercise,
  subtitle,
  icon,
  onSelect,
}: ExercisePickerRowProps): ReactElement {
  const {t} = useTranslation('exercises');
  const {formatMuscles} = useExerciseLabels();
  const selectExercise = (): void => onSelect(exercise);
  return (
    <View className="pb-[7px]">
      <ExerciseRow
        exerciseId={exercise.id}
        name={exercise.name}
        subtitle={subtitle ?? (formatMuscles(exercise.muscles) || undefined)}
        tag={exercise.isCustom && <Tag label={t('custom')} tone="accent" />}
        onPress={selectExercise}
        trailing={
          // Hidden from screen readers, because the row has the same action.
          <View aria-hidden>
            <IconButton
              icon={icon}
              variant="tinted"
              shape="small"
              accessibilityLabel={exercise.name}
              onPress={selectExercise}
            />
          </View>
        }
      />
    </View>
  );
});
