import type {SetLog} from '../models/target';
import {getBestOneRepMax, getCountedSets} from './sets';

/** The best values of one exercise's counted sets. A value that was never logged is absent. */
export interface PersonalBests {
  weightKg?: number;
  /** The record of an assisted exercise, for which `weightKg` and `oneRepMaxKg` mean nothing. */
  lowestWeightKg?: number;
  oneRepMaxKg?: number;
  reps?: number;
  seconds?: number;
  distanceMeters?: number;
}

const MAXIMIZED_FIELDS = ['weightKg', 'reps', 'seconds', 'distanceMeters'] as const;

export function addSetsToBests(bests: PersonalBests, setLogs: readonly SetLog[]): PersonalBests {
  const updatedBests = {...bests};
  for (const set of getCountedSets(setLogs)) {
    // A failed attempt is logged as 0 reps and sets no record.
    if (set.reps === 0) {
      continue;
    }
    for (const field of MAXIMIZED_FIELDS) {
      if ((set[field] ?? 0) > (updatedBests[field] ?? 0)) {
        updatedBests[field] = set[field];
      }
    }
    if (set.weightKg !== undefined && set.weightKg < (updatedBests.lowestWeightKg ?? Infinity)) {
      updatedBests.lowestWeightKg = set.weightKg;
    }
  }
  const oneRepMaxKg = getBestOneRepMax(setLogs) ?? 0;
  if (oneRepMaxKg > (updatedBests.oneRepMaxKg ?? 0)) {
    updatedBests.oneRepMaxKg = oneRepMaxKg;
  }
  return updatedBests;
}
