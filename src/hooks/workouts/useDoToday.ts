import {useNavigation} from '@react-navigation/native';
import {getDoTodayChanges} from '../../domain/routineRecords';
import type {WorkoutData, WorkoutDraft} from '../../domain/workoutRecords';
import {getRestoredTasks} from '../../domain/workouts/removedTasks';
import {useWorkoutActions} from './useWorkoutActions';

/**
 * Returns the function that puts a workout on today's list and opens Today. `getDraft` runs inside
 * the write, so that a second tap finds the workout that the first one created.
 */
export function useDoToday(): (getDraft: (data: WorkoutData) => WorkoutDraft) => Promise<void> {
  const navigation = useNavigation();
  const {changeWorkouts} = useWorkoutActions();
  return async getDraft => {
    const isStored = await changeWorkouts(context => {
      const draft = getDraft(context.data);
      return {
        ...getDoTodayChanges(draft, context),
        dailyTasks: getRestoredTasks(context.data, draft.id, context.today),
      };
    });
    if (isStored) {
      navigation.navigate(
        'Tabs',
        {screen: 'Today', params: {requestedAt: Date.now()}},
        {pop: true},
      );
    }
  };
}
