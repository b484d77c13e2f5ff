import type {Exercise} from '../models/exercise';
import type {Target} from '../models/target';
import type {WorkoutTask} from '../models/workout';

/** The numbers that a task starts from, before history adjusts them. */
export interface Prescription {
  exerciseId: string;
  target: Target;
  autoAdjust: boolean;
  loadFactor?: number;
  /** Sessions before this date are ignored. */
  prescribedDate?: string;
  /** Program sessions before this index belong to an earlier block and are ignored. */
  blockStartIndex?: number;
}

const DEFAULT_REPS = 10;
const DEFAULT_SECONDS = 30;
const DEFAULT_DISTANCE_METERS = 1000;

export function getDefaultTarget(exercise: Exercise): Target {
  const sets = exercise.defaultSets;
  switch (exercise.metric) {
    case 'reps':
      return {sets, reps: exercise.defaultReps ?? DEFAULT_REPS};
    case 'time':
      return {sets, seconds: exercise.defaultSeconds ?? DEFAULT_SECONDS};
    case 'distance':
      return {sets, distanceMeters: exercise.defaultDistanceMeters ?? DEFAULT_DISTANCE_METERS};
  }
}

export function isAutoAdjustedByDefault(exercise: Exercise | undefined): boolean {
  return exercise?.category !== 'warmup' && exercise?.category !== 'mobility';
}

export function getDefaultPrescription(exercise: Exercise): Prescription {
  return {
    exerciseId: exercise.id,
    target: getDefaultTarget(exercise),
    autoAdjust: isAutoAdjustedByDefault(exercise),
  };
}

export function getWorkoutTaskPrescription(workoutTask: WorkoutTask): Prescription {
  const {exerciseId, autoAdjust, loadFactor, prescribedDate} = workoutTask;
  return {exerciseId, target: pickTarget(workoutTask), autoAdjust, loadFactor, prescribedDate};
}

/** Returns only the target fields that `source` defines. */
export function pickTarget({sets, reps, seconds, distanceMeters, weightKg}: Target): Target {
  return {
    sets,
    ...(reps !== undefined && {reps}),
    ...(seconds !== undefined && {seconds}),
    ...(distanceMeters !== undefined && {distanceMeters}),
    ...(weightKg !== undefined && {weightKg}),
  };
}

/** Tasks with the same key share their progress. The key is part of the stored format. */
export function getProgressionKey({
  exerciseId,
  target,
  loadFactor,
}: Pick<Prescription, 'exerciseId' | 'target' | 'loadFactor'>): string {
  const {sets, reps, seconds, distanceMeters, weightKg} = target;
  const roundedWeightKg = weightKg && Number(weightKg.toFixed(2));
  const load = loadFactor === 1 ? undefined : loadFactor;
  return [exerciseId, sets, reps, seconds, distanceMeters, roundedWeightKg, load].join('|');
}

/** Returns true if `progressionKey` ends with a load factor under 1, as in a lighter week. */
export function isReducedLoad(progressionKey: string | undefined): boolean {
  return Number(progressionKey?.split('|').at(-1) || 1) < 1;
}
