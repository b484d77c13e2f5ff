import {roundToStep} from '../domain/units';

/** Returns `value` with exactly one decimal, as in "80.0". */
export function formatOneDecimal(value: number): string {
  return roundToStep(value, 0.1).toFixed(1);
}
