import type {Exercise} from '../../models/exercise';
import type {Profile, UnitSystem} from '../../models/profile';
import type {SetLog} from '../../models/target';
import {floorToWeightStep} from '../targetStep';
import {convertFromKg, convertToKg, roundToStep} from '../units';

/** In kilograms or pounds. */
const STANDARD_BAR_WEIGHT: Record<UnitSystem, number> = {metric: 20, imperial: 45};
const PLATE_WEIGHTS: Record<UnitSystem, readonly number[]> = {
  metric: [25, 20, 15, 10, 5, 2.5, 1.25],
  imperial: [45, 35, 25, 10, 5, 2.5],
};
const WARMUP_STAGES = [
  {loadRatio: 0, reps: 10},
  {loadRatio: 0.55, reps: 5},
  {loadRatio: 0.8, reps: 3},
];

type BarSettings = Pick<Profile, 'unit' | 'barWeightKg'>;

export interface PlateLoad {
  /** The plates on one side, heaviest first, in the user's units. */
  plates: number[];
  /** False if standard plates can only come close to the weight from below. */
  isExact: boolean;
}

export function isBarbellLift(exercise: Exercise | undefined): boolean {
  return exercise?.equipment.includes('barbell') === true && exercise.needsWeight;
}

function getBarWeightKg({unit, barWeightKg}: BarSettings): number {
  return barWeightKg ?? convertToKg(STANDARD_BAR_WEIGHT[unit], unit);
}

/** Returns undefined if `weightKg` is less than the bar. */
export function getPlateLoad(weightKg: number, settings: BarSettings): PlateLoad | undefined {
  let sideWeight = roundToStep(
    convertFromKg(weightKg - getBarWeightKg(settings), settings.unit) / 2,
    0.01,
  );
  if (sideWeight < 0) {
    return undefined;
  }
  const plates: number[] = [];
  for (const plate of PLATE_WEIGHTS[settings.unit]) {
    for (; sideWeight >= plate; sideWeight -= plate) {
      plates.push(plate);
    }
  }
  return {plates, isExact: sideWeight < 0.01};
}

/** Returns a ramp from the empty bar towards `workingWeightKg`. */
export function getWarmupSets(workingWeightKg: number, settings: BarSettings): SetLog[] {
  const warmupSets: SetLog[] = [];
  for (const {loadRatio, reps} of WARMUP_STAGES) {
    const weightKg = Math.max(
      floorToWeightStep(workingWeightKg * loadRatio, settings.unit),
      getBarWeightKg(settings),
    );
    if (weightKg < workingWeightKg && weightKg > (warmupSets.at(-1)?.weightKg ?? 0)) {
      warmupSets.push({kind: 'warmup', reps, weightKg});
    }
  }
  return warmupSets;
}
