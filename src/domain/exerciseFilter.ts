import type {Equipment, Exercise, ExerciseCategory, Muscle} from '../models/exercise';
import {hasRequiredEquipment} from './substitutes';

export const EXERCISE_FOCUSES = [
  'legs',
  'core',
  'cardio',
  'chest',
  'back',
  'shoulders',
  'arms',
  'mobility',
] as const;
export type ExerciseFocus = (typeof EXERCISE_FOCUSES)[number];

export interface ExerciseFilter {
  focus?: ExerciseFocus;
  /** Keeps the exercises that use this equipment, or none for `bodyweight`. */
  equipment?: Equipment | 'bodyweight';
  /** Keeps the exercises that need nothing outside this list. */
  ownedEquipment?: readonly Equipment[];
}

const FOCUS_BY_CATEGORY: Partial<Record<ExerciseCategory, ExerciseFocus>> = {
  core: 'core',
  cardio: 'cardio',
  warmup: 'mobility',
  mobility: 'mobility',
};

const FOCUS_BY_MUSCLE: Record<Muscle, ExerciseFocus> = {
  chest: 'chest',
  shoulders: 'shoulders',
  triceps: 'arms',
  biceps: 'arms',
  forearms: 'arms',
  lats: 'back',
  upper_back: 'back',
  traps: 'back',
  lower_back: 'back',
  abs: 'core',
  obliques: 'core',
  glutes: 'legs',
  quads: 'legs',
  hamstrings: 'legs',
  adductors: 'legs',
  hip_flexors: 'legs',
  calves: 'legs',
};

/** Returns the focus of the category or, for a strength exercise, of its most loaded muscle. */
export function getExerciseFocus({category, muscles}: Exercise): ExerciseFocus | undefined {
  const mainMuscle = muscles[0];
  return FOCUS_BY_CATEGORY[category] ?? (mainMuscle && FOCUS_BY_MUSCLE[mainMuscle]);
}

export function isFilterActive(filter: ExerciseFilter): boolean {
  return Object.values(filter).some(value => value !== undefined);
}

export function matchesFilter(exercise: Exercise, filter: ExerciseFilter): boolean {
  const {focus, equipment, ownedEquipment} = filter;
  return (
    (!focus || getExerciseFocus(exercise) === focus) &&
    (!equipment || usesEquipment(exercise, equipment)) &&
    (!ownedEquipment || hasRequiredEquipment(exercise, ownedEquipment))
  );
}

function usesEquipment(exercise: Exercise, equipment: Equipment | 'bodyweight'): boolean {
  return equipment === 'bodyweight'
    ? exercise.equipment.length === 0
    : exercise.equipment.includes(equipment);
}
