import type {UnitSystem} from '../models/profile';
import type {Target} from '../models/target';
import {
  formatAmountInput,
  getMetricField,
  parseAmountInput,
  type AmountField,
  type InputError,
  type ParsedInput,
} from './amountInput';
import {parseDecimalInput} from './decimalInput';
import {getMetric} from './substitutes';

/** The text of each field of a target form. A duration is typed as minutes and seconds. */
export type TargetInput = Record<AmountField | 'minutes', string>;
export type TargetErrors = Partial<Record<AmountField, InputError>>;

export function createTargetInput(target: Target, unitSystem: UnitSystem): TargetInput {
  const seconds = Math.round(target.seconds ?? 0);
  return {
    sets: String(target.sets),
    reps: formatAmountInput('reps', target.reps, unitSystem),
    minutes: String(Math.floor(seconds / 60)),
    seconds: String(seconds % 60),
    distanceMeters: formatAmountInput('distanceMeters', target.distanceMeters, unitSystem),
    weightKg: formatAmountInput('weightKg', target.weightKg, unitSystem),
  };
}

/** Parses the fields that apply to the metric of `initialTarget`. The weight is optional. */
export function parseTargetInput(
  input: TargetInput,
  initialTarget: Target,
  unitSystem: UnitSystem,
): {target?: Target; errors: TargetErrors} {
  const fields: AmountField[] = ['sets', getMetricField(getMetric(initialTarget))];
  if (input.weightKg.trim() !== '') {
    fields.push('weightKg');
  }
  const target: Target = {sets: initialTarget.sets};
  const errors: TargetErrors = {};
  for (const field of fields) {
    const {value, error} =
      field === 'seconds'
        ? parseDuration(input, unitSystem)
        : parseAmountInput(field, input[field], unitSystem, initialTarget[field]);
    if (error) {
      errors[field] = error;
    } else {
      target[field] = value;
    }
  }
  return Object.keys(errors).length > 0 ? {errors} : {target, errors};
}

function parseDuration(input: TargetInput, unitSystem: UnitSystem): ParsedInput {
  const minutes = parseDecimalInput(input.minutes.trim() || '0') ?? NaN;
  const seconds = parseDecimalInput(input.seconds.trim() || '0') ?? NaN;
  return parseAmountInput('seconds', String(Math.round(minutes * 60 + seconds)), unitSystem);
}
