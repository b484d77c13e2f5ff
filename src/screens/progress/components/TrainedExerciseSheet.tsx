import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RadioRow} from '../../../components/RadioRow';
import {Sheet} from '../../../components/Sheet';
import type {TrainedExercise} from '../../../domain/progress/strength';

interface TrainedExerciseSheetProps {
  isOpen: boolean;
  exercises: readonly TrainedExercise[];
  selectedId: string;
  onSelect(exerciseId: string): void;
  onClose(): void;
}

export function TrainedExerciseSheet({
  isOpen,
  exercises,
  selectedId,
  onSelect,
  onClose,
}: TrainedExerciseSheetProps): ReactElement {
  const {t} = useTranslation('progress');
  return (
    <Sheet isOpen={isOpen} size="tall" title={t('strength.chooseExercise')} onClose={onClose}>
      <View className="flex-1">
        <FlashList
          data={exercises}
          keyExtractor={({exerciseId}) => exerciseId}
          renderItem={({item: {exerciseId, name, tasks}}) => (
            <View className="pb-[7px]">
              <RadioRow
                title={name}
                subtitle={t('strength.sessions', {count: tasks.length})}
                isSelected={exerciseId === selectedId}
                onPress={() => {
                  onSelect(exerciseId);
                  onClose();
                }}
              />
            </View>
          )}
        />
      </View>
    </Sheet>
  );
}
