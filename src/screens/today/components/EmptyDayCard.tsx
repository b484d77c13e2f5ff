import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ExercisePicture} from '../../../components/exercises/ExercisePicture';
import type {PlanContext} from '../../../domain/dayPlan';
import {
  getDoTodayChanges,
  getRoutineDraft,
  REST_DAY_ROUTINE_ID,
} from '../../../domain/routineRecords';
import {isScheduledOn} from '../../../domain/schedule';
import {useRoutines} from '../../../hooks/catalog/useRoutines';
import {useWorkoutActions} from '../../../hooks/workouts/useWorkoutActions';
import {useNextWorkoutText} from './useNextWorkoutText';

const PICTURE_SIZE = 130;

interface EmptyDayCardProps {
  date: string;
  context: PlanContext;
  onAddTask(): void;
}

/** A day without tasks. Today counts as a rest day if a workout is coming up. */
export function EmptyDayCard({date, context, onAddTask}: EmptyDayCardProps): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {changeWorkouts} = useWorkoutActions();
  const mobilityRoutine = useRoutines().routines.find(({id}) => id === REST_DAY_ROUTINE_ID);
  const nextWorkout = useNextWorkoutText(context);
  const isToday = date === context.today;
  // Once its tasks have been removed from today, adding the routine again would show nothing.
  const isMobilityScheduled = context.data.workouts.some(
    ({routineId, schedule}) => routineId === REST_DAY_ROUTINE_ID && isScheduledOn(schedule, date),
  );

  if (isToday && nextWorkout && mobilityRoutine && !isMobilityScheduled) {
    return (
      <Card>
        <EmptyState
          title={t('restDay.title')}
          message={t('restDay.message', {nextWorkout})}
          picture={
            <ExercisePicture exerciseId={mobilityRoutine.coverExerciseId} size={PICTURE_SIZE} />
          }>
          <Button
            label={t('restDay.addMobility')}
            onPress={() =>
              changeWorkouts(workoutContext =>
                getDoTodayChanges(
                  getRoutineDraft(mobilityRoutine, workoutContext.data),
                  workoutContext,
                ),
              )
            }
          />
          <Button label={t('addTask')} variant="tinted" onPress={onAddTask} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState
        title={t(isToday ? 'empty.today' : 'empty.otherDay')}
        message={t('empty.message')}
        picture={<ExercisePicture exerciseId="split_squat" size={PICTURE_SIZE} />}>
        <Button label={t('addTask')} onPress={onAddTask} />
        <Button
          label={t('browseLibrary')}
          variant="tinted"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Workouts', params: {segment: 'library'}})
          }
        />
      </EmptyState>
    </Card>
  );
}
