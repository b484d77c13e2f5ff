import {EQUIPMENT, type CustomExercise} from '../../models/exercise';
import type {SetLog} from '../../models/target';
import {getNormalizedWords} from '../exerciseNames';
import {getMetric} from '../substitutes';
import type {PlannedExercise} from './importPlan';

const DEFAULT_TARGETS = {
  reps: {defaultSets: 3, defaultReps: 10},
  time: {defaultSets: 3, defaultSeconds: 30},
  distance: {defaultSets: 1, defaultDistanceMeters: 1000},
};

/** Returns a custom exercise whose kind is inferred from its name and from the sets logged for it. */
export function createImportedExercise(
  {customExerciseId, name, entries}: PlannedExercise,
  importId: string,
): CustomExercise {
  const setLogs = entries.flatMap(({exercise}) => exercise.setLogs);
  const words = getNormalizedWords(name);
  const metric = getMetric(setLogs.findLast(hasAmount) ?? {});
  const weightedSetCount = setLogs.filter(({weightKg}) => weightKg).length;
  return {
    id: customExerciseId,
    updatedAt: 0,
    deleted: false,
    name,
    category: metric === 'distance' ? 'cardio' : 'strength',
    equipment: EQUIPMENT.filter(equipment => words.includes(equipment)),
    muscles: [],
    movementPattern: 'other',
    instructions: '',
    metric,
    needsWeight: weightedSetCount * 2 > setLogs.length,
    isAssisted: words.includes('assisted') || undefined,
    ...DEFAULT_TARGETS[metric],
    importId,
  };
}

function hasAmount({reps, seconds, distanceMeters}: SetLog): boolean {
  return Boolean(reps ?? seconds ?? distanceMeters);
}
