import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ExercisePicture} from '../../../components/exercises/ExercisePicture';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {useTabBarClearance} from '../../../components/TabScreen';
import {createWorkoutDraft} from '../../../domain/workoutRecords';
import {useStoreSelector} from '../../../hooks/store/useStoreSelector';
import {useStableValue} from '../../../hooks/useStableValue';
import {CustomExercisesCard} from './CustomExercisesCard';
import {ScheduleSheet} from './ScheduleSheet';
import {WorkoutCard, type WorkoutSheet} from './WorkoutCard';
import {WorkoutMenu} from './WorkoutMenu';

const PICTURE_SIZE = 130;
const VISIBLE_CARD_COUNT = 4;
const BATCH_CARD_COUNT = 2;

export function MyWorkoutsPage({onBrowseLibrary}: {onBrowseLibrary(): void}): ReactElement {
  const clearance = useTabBarClearance();
  const workouts = useStoreSelector(snapshot => snapshot.workouts);
  const workoutTasks = useStoreSelector(snapshot => snapshot.workoutTasks);
  const [openSheet, setOpenSheet] = useState<WorkoutSheet>();
  const drafts = useStableValue(
    useMemo(
      () =>
        workouts
          .filter(({source}) => source === 'custom' || source === 'library')
          .sort((first, second) => first.name.localeCompare(second.name))
          .map(workout => createWorkoutDraft({workouts, workoutTasks}, workout)),
      [workouts, workoutTasks],
    ),
  );
  const selectedDraft = drafts.find(({id}) => id === openSheet?.workoutId);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      {/* FlashList renders its first cards in a layout effect, which cannot yield to input. */}
      <FlatList
        data={drafts}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <WorkoutCard draft={item} onOpenSheet={setOpenSheet} />}
        ListEmptyComponent={<NoWorkoutsCard onBrowseLibrary={onBrowseLibrary} />}
        ListFooterComponent={
          <View className="gap-2.5" style={{paddingBottom: clearance}}>
            <CustomExercisesCard />
            <OfflineNotice />
          </View>
        }
        initialNumToRender={VISIBLE_CARD_COUNT}
        maxToRenderPerBatch={BATCH_CARD_COUNT}
        showsVerticalScrollIndicator={false}
      />
      {selectedDraft && openSheet?.kind === 'menu' && (
        <WorkoutMenu draft={selectedDraft} onClose={closeSheet} />
      )}
      {selectedDraft && openSheet?.kind === 'schedule' && (
        <ScheduleSheet draft={selectedDraft} onClose={closeSheet} />
      )}
    </>
  );
}

function NoWorkoutsCard({onBrowseLibrary}: {onBrowseLibrary(): void}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <Card className="mb-2.5">
      <EmptyState
        title={t('mine.emptyTitle')}
        message={t('mine.emptyMessage')}
        picture={<ExercisePicture exerciseId="dumbbell_curl" size={PICTURE_SIZE} />}>
        <Button label={t('mine.create')} onPress={() => navigation.navigate('WorkoutEditor')} />
        <Button label={t('actions.browseLibrary')} variant="tinted" onPress={onBrowseLibrary} />
      </EmptyState>
    </Card>
  );
}
