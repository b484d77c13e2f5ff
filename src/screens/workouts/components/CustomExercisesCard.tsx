import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ExerciseRow} from '../../../components/exercises/ExerciseRow';
import {Dumbbell, Plus} from '../../../components/icons';
import {Sheet} from '../../../components/Sheet';
import {useExerciseLabels} from '../../../hooks/catalog/useExerciseLabels';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {LinkCard} from './LinkCard';

/** Opens the list of the user's own exercises. */
export function CustomExercisesCard(): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {formatEquipment} = useExerciseLabels();
  const customExercises = useExercises().exercises.filter(({isCustom}) => isCustom);
  const [isOpen, setIsOpen] = useState(false);
  const count = customExercises.length;

  function openEditor(exerciseId?: string): void {
    setIsOpen(false);
    navigation.navigate('CustomExerciseEditor', {exerciseId});
  }

  return (
    <>
      <LinkCard
        icon={Dumbbell}
        title={t('customExercises.title')}
        subtitle={count > 0 ? t('exerciseCount', {count}) : t('customExercises.subtitle')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('customExercises.title')}
        size={count > 0 ? 'tall' : 'content'}
        onClose={() => setIsOpen(false)}>
        {count === 0 ? (
          <EmptyState
            icon={Dumbbell}
            title={t('customExercises.emptyTitle')}
            message={t('customExercises.emptyMessage')}
          />
        ) : (
          <View className="flex-1">
            <FlashList
              data={customExercises}
              keyExtractor={({id}) => id}
              renderItem={({item}) => (
                <View className="pb-[7px]">
                  <ExerciseRow
                    exerciseId={item.id}
                    name={item.name}
                    subtitle={formatEquipment(item.equipment)}
                    hasChevron
                    onPress={() => openEditor(item.id)}
                  />
                </View>
              )}
            />
          </View>
        )}
        <Button label={t('customExercises.create')} icon={Plus} onPress={() => openEditor()} />
      </Sheet>
    </>
  );
}
