import {KG_PER_POUND, METERS_PER_INCH, METERS_PER_MILE} from '../units';
import {RowError} from './importError';
import {splitIntoWords} from './words';

/** Pairs of a pattern of lower-case unit names and the factor to the stored unit. */
export type UnitTable = readonly (readonly [RegExp, number])[];

export const WEIGHT_UNITS: UnitTable = [
  [/^(kgs?|kilograms?)$/, 1],
  [/^(lbs?|pounds?)$/, KG_PER_POUND],
];

export const DISTANCE_UNITS: UnitTable = [
  [/^(m|meters?|metres?)$/, 1],
  [/^(kms?|kilometers?|kilometres?)$/, 1000],
  [/^(mi|miles?)$/, METERS_PER_MILE],
  [/^(ft|feet)$/, 12 * METERS_PER_INCH],
  [/^(yds?|yards?)$/, 36 * METERS_PER_INCH],
];

export function findUnitFactor(units: UnitTable, unitName: string): number | undefined {
  const lowerCaseName = splitIntoWords(unitName).join('');
  return units.find(([pattern]) => pattern.test(lowerCaseName))?.[1];
}

/** As `findUnitFactor`, but throws `RowError` for an unknown unit. */
export function parseUnitCell(units: UnitTable, cell: string): number {
  const factor = findUnitFactor(units, cell);
  if (!factor) {
    throw new RowError('unknownUnit', cell);
  }
  return factor;
}
