import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getPermanentSwapChanges} from '../../domain/permanentSwap';
import {swapTaskExercise} from '../../domain/taskUpdates';
import {showToast} from '../../lib/toast';
import type {DailyTask} from '../../models/dailyTask';
import type {Exercise} from '../../models/exercise';
import {useWorkoutActions} from '../workouts/useWorkoutActions';
import {useUpdateTask} from './useUpdateTask';

export type SwapScope = 'once' | 'always';

export function useSwapExercise(): (
  task: DailyTask,
  exercise: Exercise,
  scope: SwapScope,
) => Promise<void> {
  const {t} = useTranslation('today');
  const updateTask = useUpdateTask();
  const {changeWorkouts} = useWorkoutActions();
  return useCallback(
    async (task, exercise, scope) => {
      const isWorkoutReady =
        scope === 'once' ||
        (await changeWorkouts(context => getPermanentSwapChanges(task, exercise, context)));
      if (
        isWorkoutReady &&
        (await updateTask(task, current => swapTaskExercise(current, exercise)))
      ) {
        showToast({message: t('toast.swapped', {name: exercise.name}), tone: 'success'});
      }
    },
    [t, updateTask, changeWorkouts],
  );
}
