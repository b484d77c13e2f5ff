import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {CalendarDays, Copy, Pencil} from '../../../components/icons';
import {useStore} from '../../../contexts/StoreContext';
import {getRoutineDraft} from '../../../domain/routineRecords';
import {getWorkoutChanges, type WorkoutDraft} from '../../../domain/workoutRecords';
import {useStoreSelector} from '../../../hooks/store/useStoreSelector';
import {useDoToday} from '../../../hooks/workouts/useDoToday';
import {useWorkoutActions} from '../../../hooks/workouts/useWorkoutActions';
import {showToast} from '../../../lib/toast';
import type {Routine} from '../../../models/program';
import {ScheduleSheet} from './ScheduleSheet';

/** Every action works on the user's one copy of `routine`, and creates it if necessary. */
export function RoutineActions({routine}: {routine: Routine}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const store = useStore();
  const doToday = useDoToday();
  const {changeWorkouts} = useWorkoutActions();
  const copyId = useStoreSelector(
    ({workouts}) => workouts.find(({routineId}) => routineId === routine.id)?.id,
  );
  const [scheduledDraft, setScheduledDraft] = useState<WorkoutDraft>();

  async function saveCopy(): Promise<void> {
    if (
      await changeWorkouts(context =>
        getWorkoutChanges(getRoutineDraft(routine, context.data), context),
      )
    ) {
      showToast({message: t('mine.duplicated'), tone: 'success'});
    }
  }

  const copyAction = copyId
    ? {
        label: t('routine.editCopy'),
        icon: Pencil,
        onPress: () => navigation.navigate('WorkoutEditor', {workoutId: copyId}),
      }
    : {label: t('routine.saveCopy'), icon: Copy, onPress: saveCopy};

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('actions.schedule')}
          icon={CalendarDays}
          variant="surface"
          size="medium"
          className="grow"
          onPress={() => setScheduledDraft(getRoutineDraft(routine, store.getSnapshot()))}
        />
        <Button variant="surface" size="medium" className="grow" {...copyAction} />
      </View>
      <Button
        label={t('actions.doToday')}
        onPress={() => doToday(data => getRoutineDraft(routine, data))}
      />
      {scheduledDraft && (
        <ScheduleSheet draft={scheduledDraft} onClose={() => setScheduledDraft(undefined)} />
      )}
    </>
  );
}
