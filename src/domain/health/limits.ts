import type {HealthKind} from '../../models/healthSample';

/** Plausible values, in the unit of `HealthSample.value`. */
export const HEALTH_LIMITS: Record<HealthKind, {min: number; max: number}> = {
  weight: {min: 20, max: 400},
  height: {min: 0.9, max: 2.5},
  bmi: {min: 8, max: 150},
  sleep: {min: 0, max: 20},
  restingHR: {min: 25, max: 150},
  hrv: {min: 3, max: 300},
};

export function isPlausibleValue(kind: HealthKind, value: number): boolean {
  return value >= HEALTH_LIMITS[kind].min && value <= HEALTH_LIMITS[kind].max;
}
