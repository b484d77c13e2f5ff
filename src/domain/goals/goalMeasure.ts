import type {Exercise} from '../../models/exercise';
import type {GoalType} from '../../models/goal';
import type {UnitSystem} from '../../models/profile';
import {MAX_DISTANCE_METERS, MAX_REPS, MAX_SECONDS, MAX_WEIGHT_KG} from '../../models/target';
import {parseDecimalInput} from '../decimalInput';
import {HEALTH_LIMITS} from '../health/limits';
import {convertToKg, convertToMeters, getDisplayDistance, getDisplayWeight} from '../units';

interface MeasureRule {
  /** `count` is a whole number that reads the same in both unit systems. */
  quantity: 'weight' | 'distance' | 'count';
  /** In the stored unit: kilograms, metres, or the count itself. */
  min: number;
  max: number;
}

export const GOAL_MEASURES = {
  oneRepMax: {quantity: 'weight', min: 1, max: MAX_WEIGHT_KG},
  reps: {quantity: 'count', min: 1, max: MAX_REPS},
  seconds: {quantity: 'count', min: 1, max: MAX_SECONDS},
  distance: {quantity: 'distance', min: 10, max: MAX_DISTANCE_METERS},
  bodyWeight: {quantity: 'weight', min: HEALTH_LIMITS.weight.min, max: HEALTH_LIMITS.weight.max},
  weeklySets: {quantity: 'count', min: 1, max: 300},
  weeklyMinutes: {quantity: 'count', min: 1, max: 3000},
  weeklyDays: {quantity: 'count', min: 1, max: 7},
} satisfies Record<string, MeasureRule>;

/** What a goal's `targetValue` counts. */
export type GoalMeasure = keyof typeof GOAL_MEASURES;

const FIXED_MEASURES = {
  weight_loss: 'bodyWeight',
  muscle: 'weeklySets',
  cardio: 'weeklyMinutes',
  mobility: 'weeklyDays',
} as const;

export function isExerciseGoal(type: GoalType): type is 'strength' | 'endurance' {
  return type === 'strength' || type === 'endurance';
}

/** Returns undefined for a strength or endurance goal that has no exercise. */
export function getGoalMeasure(
  type: GoalType,
  exercise: Exercise | undefined,
): GoalMeasure | undefined {
  if (!isExerciseGoal(type)) {
    return FIXED_MEASURES[type];
  }
  switch (exercise?.metric) {
    case 'reps':
      return type === 'strength' && exercise.needsWeight && !exercise.isAssisted
        ? 'oneRepMax'
        : 'reps';
    case 'time':
      return 'seconds';
    case 'distance':
      return 'distance';
    default:
      return undefined;
  }
}

/** Returns a stored `value` in the unit that the user types and reads. */
export function getDisplayGoalValue(
  measure: GoalMeasure,
  value: number,
  unitSystem: UnitSystem,
): number {
  const {quantity} = GOAL_MEASURES[measure];
  if (quantity === 'count') {
    return Math.round(value);
  }
  return quantity === 'weight'
    ? getDisplayWeight(value, unitSystem)
    : getDisplayDistance(value, unitSystem);
}

/** Returns the limits in the unit that the user types, narrowed so that both are accepted. */
export function getGoalInputLimits(
  measure: GoalMeasure,
  unitSystem: UnitSystem,
): {min: number; max: number} {
  const {min, max} = GOAL_MEASURES[measure];
  const displayMin = getDisplayGoalValue(measure, min, unitSystem);
  return {
    min: displayMin < 1 ? displayMin : Math.ceil(displayMin),
    max: Math.floor(getDisplayGoalValue(measure, max, unitSystem)),
  };
}

/** Returns the value to store for `text`; null if it is not a number within the limits. */
export function parseGoalValue(
  measure: GoalMeasure,
  text: string,
  unitSystem: UnitSystem,
): number | null {
  const value = parseDecimalInput(text);
  const {min, max} = getGoalInputLimits(measure, unitSystem);
  if (value === null || value < min || value > max) {
    return null;
  }
  switch (GOAL_MEASURES[measure].quantity) {
    case 'weight':
      return convertToKg(value, unitSystem);
    case 'distance':
      return convertToMeters(value, unitSystem);
    case 'count':
      return Number.isInteger(value) ? value : null;
  }
}
