import {EQUIPMENT, type Equipment, type ExerciseMap} from '../../models/exercise';
import type {GoalType} from '../../models/goal';
import type {Routine} from '../../models/program';
import type {TaskTemplate} from '../../models/workout';
import {estimateMinutes} from '../duration';
import {hasRequiredEquipment} from '../substitutes';
import type {FitTraits} from './profileFit';

export const ROUTINE_LENGTHS = ['short', 'medium', 'long'] as const;
type RoutineLength = (typeof ROUTINE_LENGTHS)[number];

const MAX_SHORT_MINUTES = 15;
const MAX_MEDIUM_MINUTES = 30;

export type LibraryRoutine = Routine & FitTraits;

/** An absent criterion matches every routine. */
export interface RoutineFilter {
  goal?: GoalType;
  equipment?: 'owned' | 'none' | Equipment;
  length?: RoutineLength;
}

export function getRequiredEquipment(
  tasks: readonly TaskTemplate[],
  exercises: ExerciseMap,
): Equipment[] {
  const required = new Set(tasks.flatMap(task => exercises.get(task.exerciseId)?.equipment ?? []));
  return EQUIPMENT.filter(item => required.has(item));
}

export function createLibraryRoutine(routine: Routine, exercises: ExerciseMap): LibraryRoutine {
  return {
    ...routine,
    equipment: getRequiredEquipment(routine.tasks, exercises),
    minutes: estimateMinutes(routine.tasks, exercises),
  };
}

export function filterRoutines(
  routines: readonly LibraryRoutine[],
  {goal, equipment, length}: RoutineFilter,
  ownedEquipment: readonly Equipment[],
): LibraryRoutine[] {
  return routines.filter(
    routine =>
      (!goal || routine.goals.includes(goal)) &&
      (!equipment || matchesEquipment([...routine.equipment], equipment, ownedEquipment)) &&
      (!length || getLength(routine.minutes) === length),
  );
}

function matchesEquipment(
  equipment: Equipment[],
  criterion: NonNullable<RoutineFilter['equipment']>,
  ownedEquipment: readonly Equipment[],
): boolean {
  switch (criterion) {
    case 'owned':
      return hasRequiredEquipment({equipment}, ownedEquipment);
    case 'none':
      return equipment.length === 0;
    default:
      return equipment.includes(criterion);
  }
}

function getLength(minutes: number): RoutineLength {
  if (minutes <= MAX_SHORT_MINUTES) {
    return 'short';
  }
  return minutes <= MAX_MEDIUM_MINUTES ? 'medium' : 'long';
}
