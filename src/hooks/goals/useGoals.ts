import {useMemo} from 'react';
import {getGoalProgress, type GoalProgress} from '../../domain/goals/goalProgress';
import type {Goal} from '../../models/goal';
import {useWeightSamples} from '../health/useWeightSamples';
import {usePlanContext} from '../tasks/usePlanContext';

export interface GoalEntry {
  goal: Goal;
  exerciseName: string | undefined;
  progress: GoalProgress | undefined;
}

/** Returns every goal, oldest first, with its progress. */
export function useGoals(): GoalEntry[] {
  const context = usePlanContext();
  const weightGoalDates = context.data.goals
    .filter(goal => goal.active && goal.type === 'weight_loss')
    .map(goal => goal.startDate);
  const weightSamples = useWeightSamples(weightGoalDates.sort()[0] ?? context.today);
  return useMemo(
    () =>
      [...context.data.goals]
        .sort((first, second) =>
          first.startDate + first.id < second.startDate + second.id ? -1 : 1,
        )
        .map(goal => ({
          goal,
          exerciseName: context.exercises.get(goal.exerciseId ?? '')?.name,
          progress: getGoalProgress(goal, context, weightSamples),
        })),
    [context, weightSamples],
  );
}
