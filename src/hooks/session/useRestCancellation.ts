import {useEffect} from 'react';
import {getDayTasks, getGroupId} from '../../domain/dayPlan';
import {usePlanContext} from '../tasks/usePlanContext';
import {useRestTimer} from './useRestTimer';

/** Stops the rest when its workout has no planned task left. Mount it once. */
export function useRestCancellation(): void {
  const context = usePlanContext();
  const {period, stopRest} = useRestTimer();
  const isWorkoutFinished =
    period !== null &&
    !getDayTasks(period.date, context).some(
      task => task.status === 'planned' && getGroupId(task) === period.groupId,
    );

  useEffect(() => {
    if (isWorkoutFinished) {
      stopRest();
    }
  }, [isWorkoutFinished, stopRest]);
}
