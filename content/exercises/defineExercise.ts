import type {Exercise} from '../../src/models/exercise';

type RequiredField = 'id' | 'name' | 'movementPattern' | 'muscles' | 'formCues' | 'commonMistakes';
type OptionalField =
  | 'aliases'
  | 'category'
  | 'difficulty'
  | 'equipment'
  | 'secondaryMuscles'
  | 'needsWeight'
  | 'isAssisted'
  | 'isPerSide';

type DefaultTarget =
  | {sets: number; reps: number}
  | {sets: number; seconds: number}
  | {sets: number; distanceMeters: number};

export interface ExerciseDefinition
  extends Pick<Exercise, RequiredField>, Partial<Pick<Exercise, OptionalField>> {
  target: DefaultTarget;
  steps: string[];
}

const LOADED_EQUIPMENT = ['barbell', 'dumbbell', 'kettlebell', 'cable', 'machine'];

/**
 * Returns the catalog document for `definition`. By default it is a beginner strength exercise
 * that needs a weight if its equipment carries one.
 */
export function defineExercise({
  target,
  steps,
  equipment = [],
  ...fields
}: ExerciseDefinition): Exercise {
  return {
    category: 'strength',
    difficulty: 'beginner',
    aliases: [],
    secondaryMuscles: [],
    mediaUrl: '',
    needsWeight: equipment.some(item => LOADED_EQUIPMENT.includes(item)),
    equipment,
    instructions: steps.join('\n'),
    defaultSets: target.sets,
    ...getMetricFields(target),
    ...fields,
  };
}

function getMetricFields(
  target: DefaultTarget,
): Pick<Exercise, 'metric' | 'defaultReps' | 'defaultSeconds' | 'defaultDistanceMeters'> {
  if ('reps' in target) {
    return {metric: 'reps', defaultReps: target.reps};
  }
  if ('seconds' in target) {
    return {metric: 'time', defaultSeconds: target.seconds};
  }
  return {metric: 'distance', defaultDistanceMeters: target.distanceMeters};
}
