import type {DailyTask} from '../../models/dailyTask';
import type {ExerciseCategory} from '../../models/exercise';
import type {Goal} from '../../models/goal';
import type {HealthSample} from '../../models/healthSample';
import {addDays} from '../dates';
import type {PlanContext} from '../dayPlan';
import {getCountedSets} from '../sets';
import {getRecentTasks} from '../taskQueries';
import {getGoalMeasure, type GoalMeasure} from './goalMeasure';

/** It can derive from health samples, so it is displayed and never stored. */
export interface GoalProgress {
  measure: GoalMeasure;
  targetValue: number;
  /** Undefined until something has been logged. */
  currentValue: number | undefined;
  /** From 0 to 1. */
  fraction: number;
}

type WeightSample = Pick<HealthSample, 'date' | 'value'>;

/** Returns undefined for a goal with no target. `weightSamples` is in date order. */
export function getGoalProgress(
  goal: Goal,
  context: PlanContext,
  weightSamples: readonly WeightSample[],
): GoalProgress | undefined {
  const {targetValue, exerciseId = ''} = goal;
  const measure = getGoalMeasure(goal.type, context.exercises.get(exerciseId));
  if (measure === undefined || targetValue === undefined) {
    return undefined;
  }
  if (measure === 'bodyWeight') {
    return {
      measure,
      targetValue,
      ...getWeightLossProgress(goal.startDate, targetValue, weightSamples),
    };
  }
  const currentValue = getTrainingValue(measure, exerciseId, context);
  return {
    measure,
    targetValue,
    currentValue,
    fraction: Math.min(1, (currentValue ?? 0) / targetValue),
  };
}

function getWeightLossProgress(
  startDate: string,
  targetKg: number,
  samples: readonly WeightSample[],
): Pick<GoalProgress, 'currentValue' | 'fraction'> {
  const currentKg = samples.at(-1)?.value;
  if (currentKg === undefined) {
    return {currentValue: undefined, fraction: 0};
  }
  if (currentKg <= targetKg) {
    return {currentValue: currentKg, fraction: 1};
  }
  const startKg =
    (samples.findLast(({date}) => date <= startDate) ?? samples[0])?.value ?? currentKg;
  const fraction = currentKg < startKg ? (startKg - currentKg) / (startKg - targetKg) : 0;
  return {currentValue: currentKg, fraction};
}

function getTrainingValue(
  measure: Exclude<GoalMeasure, 'bodyWeight'>,
  exerciseId: string,
  context: PlanContext,
): number | undefined {
  const bests = context.summary.exercises[exerciseId]?.bests;
  switch (measure) {
    case 'oneRepMax':
      return bests?.oneRepMaxKg;
    case 'reps':
      return bests?.reps;
    case 'seconds':
      return bests?.seconds;
    case 'distance':
      return bests?.distanceMeters;
    case 'weeklySets':
      return listWeekTasks('strength', context).flatMap(task => getCountedSets(task.setLogs))
        .length;
    case 'weeklyMinutes': {
      const sets = listWeekTasks('cardio', context).flatMap(task => task.setLogs);
      return Math.floor(sets.reduce((total, set) => total + (set.seconds ?? 0), 0) / 60);
    }
    case 'weeklyDays':
      return new Set(listWeekTasks('mobility', context).map(task => task.date)).size;
  }
}

/** Returns the done tasks of `category` in the seven days that end today. */
function listWeekTasks(
  category: ExerciseCategory,
  {data, exercises, today}: PlanContext,
): DailyTask[] {
  const startDate = addDays(today, -6);
  return getRecentTasks(data).filter(
    task =>
      task.status === 'done' &&
      !task.deleted &&
      task.date >= startDate &&
      task.date <= today &&
      exercises.get(task.exerciseId)?.category === category,
  );
}
