import type {UnitSystem} from '../models/profile';

export const KG_PER_POUND = 0.45359237;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_INCH = 0.0254;

/** Returns true if a distance reads better in metres than in kilometres or miles. */
export function isShortDistance(distanceMeters: number, unitSystem: UnitSystem): boolean {
  return distanceMeters < (unitSystem === 'imperial' ? 400 : 1000);
}

/** Returns true if a duration reads better in seconds than in minutes. */
export function isShortDuration(seconds: number): boolean {
  return seconds < 120;
}

export function roundToStep(value: number, step: number): number {
  // toFixed removes the binary error of the multiplication, as in 3 * 0.1.
  return Number((Math.round(value / step) * step).toFixed(6));
}

/** Returns `weightKg` in kilograms or pounds, unrounded. */
export function convertFromKg(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? weightKg / KG_PER_POUND : weightKg;
}

/** Returns `weight`, given in kilograms or pounds, in kilograms, unrounded. */
export function convertToKg(weight: number, unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? weight * KG_PER_POUND : weight;
}

/** Returns `weightKg` as it is displayed: kilograms to two decimals or pounds to one. */
export function getDisplayWeight(weightKg: number, unitSystem: UnitSystem): number {
  return roundToStep(convertFromKg(weightKg, unitSystem), unitSystem === 'imperial' ? 0.1 : 0.01);
}

/** Returns `distanceMeters` in kilometres or miles, to two decimals. */
export function getDisplayDistance(distanceMeters: number, unitSystem: UnitSystem): number {
  return roundToStep(distanceMeters / getMetersPerDistanceUnit(unitSystem), 0.01);
}

/** Returns `distance`, given in kilometres or miles, in metres. */
export function convertToMeters(distance: number, unitSystem: UnitSystem): number {
  return roundToStep(distance * getMetersPerDistanceUnit(unitSystem), 0.001);
}

function getMetersPerDistanceUnit(unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? METERS_PER_MILE : 1000;
}
