import type {Metric} from '../models/exercise';
import type {UnitSystem} from '../models/profile';
import {
  MAX_DISTANCE_METERS,
  MAX_REPS,
  MAX_SECONDS,
  MAX_SETS,
  MAX_WEIGHT_KG,
  type Target,
} from '../models/target';
import {parseDecimalInput} from './decimalInput';
import {
  convertToKg,
  convertToMeters,
  getDisplayDistance,
  getDisplayWeight,
  roundToStep,
} from './units';

export type AmountField = keyof Target;
/** `minutes` is another way to type `seconds`, and `meters` another way to type `distanceMeters`. */
export type InputField = AmountField | 'minutes' | 'meters';

export interface InputError {
  reason: 'notNumber' | 'notInteger' | 'tooLow' | 'tooHigh';
  /** The highest valid value, in the units of the field. */
  max: number;
}

export type ParsedInput =
  {value: number; error?: undefined} | {value?: undefined; error: InputError};

/** The limits in stored units. */
const FIELD_RULES: Record<InputField, {max: number; isInteger: boolean; allowsZero: boolean}> = {
  sets: {max: MAX_SETS, isInteger: true, allowsZero: false},
  reps: {max: MAX_REPS, isInteger: true, allowsZero: false},
  seconds: {max: MAX_SECONDS, isInteger: true, allowsZero: false},
  minutes: {max: MAX_SECONDS, isInteger: false, allowsZero: false},
  meters: {max: MAX_DISTANCE_METERS, isInteger: false, allowsZero: false},
  distanceMeters: {max: MAX_DISTANCE_METERS, isInteger: false, allowsZero: false},
  weightKg: {max: MAX_WEIGHT_KG, isInteger: false, allowsZero: true},
};

/** Returns the text of a field for a stored value: kg or lb, km or miles, or a plain count. */
export function formatAmountInput(
  field: InputField,
  value: number | undefined,
  unitSystem: UnitSystem,
): string {
  return value === undefined ? '' : String(convertToDisplay(field, value, unitSystem));
}

/**
 * Parses the text of a field into stored units. Text that equals the display of `storedValue`
 * returns `storedValue`, so that rounding for display never changes what is stored.
 */
export function parseAmountInput(
  field: InputField,
  text: string,
  unitSystem: UnitSystem,
  storedValue?: number,
): ParsedInput {
  if (storedValue !== undefined && text === formatAmountInput(field, storedValue, unitSystem)) {
    return {value: storedValue};
  }
  const rule = FIELD_RULES[field];
  const max = Math.floor(convertToDisplay(field, rule.max, unitSystem));
  const value = parseDecimalInput(text);
  if (value === null) {
    return {error: {reason: 'notNumber', max}};
  }
  if (rule.isInteger && !Number.isInteger(value)) {
    return {error: {reason: 'notInteger', max}};
  }
  if (value > max || (value === 0 && !rule.allowsZero)) {
    return {error: {reason: value > max ? 'tooHigh' : 'tooLow', max}};
  }
  return {value: convertToStored(field, value, unitSystem)};
}

export function getMetricField(metric: Metric): 'reps' | 'seconds' | 'distanceMeters' {
  return ({reps: 'reps', time: 'seconds', distance: 'distanceMeters'} as const)[metric];
}

function convertToDisplay(field: InputField, value: number, unitSystem: UnitSystem): number {
  switch (field) {
    case 'weightKg':
      return getDisplayWeight(value, unitSystem);
    case 'distanceMeters':
      return getDisplayDistance(value, unitSystem);
    case 'minutes':
      return roundToStep(value / 60, 0.01);
    default:
      return Math.round(value);
  }
}

function convertToStored(field: InputField, value: number, unitSystem: UnitSystem): number {
  switch (field) {
    case 'weightKg':
      return convertToKg(value, unitSystem);
    case 'distanceMeters':
      return convertToMeters(value, unitSystem);
    case 'minutes':
      return Math.round(value * 60);
    default:
      return value;
  }
}
