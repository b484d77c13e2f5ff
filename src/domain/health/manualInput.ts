import type {ManualKind} from '../../models/healthSample';
import type {UnitSystem} from '../../models/profile';
import {parseDecimalInput} from '../decimalInput';
import {convertFromKg, convertToKg, METERS_PER_INCH, roundToStep} from '../units';
import {HEALTH_LIMITS} from './limits';

const INCHES_PER_FOOT = 12;

/** Returns a sample's `value` in the unit that the user types: kg or lb, cm or inches, or as is. */
export function convertToInputUnit(
  kind: ManualKind,
  value: number,
  unitSystem: UnitSystem,
): number {
  if (kind === 'weight') {
    return convertFromKg(value, unitSystem);
  }
  return kind === 'height' ? value / getMetersPerHeightUnit(unitSystem) : value;
}

/** The inverse of `convertToInputUnit`. */
export function convertFromInputUnit(
  kind: ManualKind,
  inputValue: number,
  unitSystem: UnitSystem,
): number {
  if (kind === 'weight') {
    return convertToKg(inputValue, unitSystem);
  }
  return kind === 'height'
    ? roundToStep(inputValue * getMetersPerHeightUnit(unitSystem), 0.000001)
    : inputValue;
}

/** Returns the plausible range in the input unit, narrowed to whole numbers. */
export function getInputLimits(
  kind: ManualKind,
  unitSystem: UnitSystem,
): {min: number; max: number} {
  const {min, max} = HEALTH_LIMITS[kind];
  return {
    min: Math.ceil(roundToStep(convertToInputUnit(kind, min, unitSystem), 0.001)),
    max: Math.floor(roundToStep(convertToInputUnit(kind, max, unitSystem), 0.001)),
  };
}

/** Returns the sample value for `text`; null if it is not a number within `getInputLimits`. */
export function parseHealthInput(
  kind: ManualKind,
  text: string,
  unitSystem: UnitSystem,
): number | null {
  const inputValue = parseDecimalInput(text);
  const {min, max} = getInputLimits(kind, unitSystem);
  if (inputValue === null || inputValue < min || inputValue > max) {
    return null;
  }
  return convertFromInputUnit(kind, inputValue, unitSystem);
}

/** Returns the height in metres; null if it is malformed or implausible. Empty inches mean 0. */
export function parseFeetAndInches(feetText: string, inchesText: string): number | null {
  const feet = parseDecimalInput(feetText);
  const inches = inchesText.trim() === '' ? 0 : parseDecimalInput(inchesText);
  if (feet === null || !Number.isInteger(feet) || inches === null || inches >= INCHES_PER_FOOT) {
    return null;
  }
  return parseHealthInput('height', String(feet * INCHES_PER_FOOT + inches), 'imperial');
}

/** Returns `heightMeters` as whole feet and inches to one decimal. */
export function splitFeetAndInches(heightMeters: number): {feet: number; inches: number} {
  const totalInches = roundToStep(heightMeters / METERS_PER_INCH, 0.1);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return {feet, inches: roundToStep(totalInches - feet * INCHES_PER_FOOT, 0.1)};
}

function getMetersPerHeightUnit(unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? METERS_PER_INCH : 0.01;
}
