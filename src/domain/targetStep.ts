import type {UnitSystem} from '../models/profile';
import {
  MAX_DISTANCE_METERS,
  MAX_REPS,
  MAX_SECONDS,
  MAX_WEIGHT_KG,
  type Target,
} from '../models/target';
import {clampValue} from './clampValue';
import {convertFromKg, convertToKg, roundToStep} from './units';

/** In kilograms or pounds. */
const WEIGHT_STEP: Record<UnitSystem, number> = {metric: 2.5, imperial: 5};
const WEIGHT_ROUNDING: Record<UnitSystem, number> = {metric: 0.25, imperial: 2.5};
const SECONDS_SCALE = {rounding: 1, min: 10, max: MAX_SECONDS};
const DISTANCE_SCALE = {rounding: 10, min: 100, max: MAX_DISTANCE_METERS};

interface StepOptions {
  adjustment: 'increase' | 'decrease';
  unitSystem: UnitSystem;
  isAssisted?: boolean;
}

/** Returns `target` one step harder or easier, within the floors and the input limits. */
export function applyStep(
  target: Target,
  {adjustment, unitSystem, isAssisted}: StepOptions,
): Target {
  const sign = adjustment === 'increase' ? 1 : -1;
  if (target.reps !== undefined && target.weightKg) {
    return {
      ...target,
      weightKg: stepWeight(target.weightKg, isAssisted ? -sign : sign, unitSystem),
    };
  }
  if (target.reps !== undefined) {
    return {...target, reps: clampValue(target.reps + sign, 1, MAX_REPS)};
  }
  if (target.seconds !== undefined) {
    return {...target, seconds: stepTenPercent(target.seconds, sign, SECONDS_SCALE)};
  }
  if (target.distanceMeters !== undefined) {
    return {...target, distanceMeters: stepTenPercent(target.distanceMeters, sign, DISTANCE_SCALE)};
  }
  return target;
}

/** Rounds `weightKg` down to a whole number of steps, so that it can be loaded. */
export function floorToWeightStep(weightKg: number, unitSystem: UnitSystem): number {
  const step = WEIGHT_STEP[unitSystem];
  const stepCount = Math.floor(roundToStep(convertFromKg(weightKg, unitSystem) / step, 0.000001));
  return convertToKg(stepCount * step, unitSystem);
}

function stepWeight(weightKg: number, sign: number, unitSystem: UnitSystem): number {
  const weight = convertFromKg(weightKg, unitSystem) + sign * WEIGHT_STEP[unitSystem];
  const roundedKg = convertToKg(roundToStep(weight, WEIGHT_ROUNDING[unitSystem]), unitSystem);
  return clampValue(roundedKg, 0, MAX_WEIGHT_KG);
}

function stepTenPercent(value: number, sign: number, scale: typeof SECONDS_SCALE): number {
  const change = Math.max(value / 10, scale.rounding);
  const steppedValue = roundToStep(value + sign * change, scale.rounding);
  // A value that is already under the floor, such as a 20 m carry, must not jump to it.
  return clampValue(steppedValue, Math.min(scale.min, value), scale.max);
}
