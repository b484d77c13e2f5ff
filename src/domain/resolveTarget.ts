import {MAX_EFFORT} from '../models/dailyTask';
import type {Exercise} from '../models/exercise';
import type {UnitSystem} from '../models/profile';
import {MAX_WEIGHT_KG, type Target} from '../models/target';
import {getProgressionResults, type HistorySummary} from './historySummary';
import {getProgressionKey, type Prescription} from './prescription';
import {getNextTarget, isSameTarget, type AdjustmentReason} from './progression';
import {estimateOneRepMax, getCountedSets} from './sets';
import {applyStep, floorToWeightStep} from './targetStep';
import type {TaskResult} from './taskResults';

/** Keeps a first attempt at a new rep range under the estimated maximum. */
const STARTING_LOAD_RATIO = 0.9;

export interface TargetChange {
  reason: AdjustmentReason | 'estimated_weight';
  previousTarget: Target;
}

export interface ResolvedTarget {
  target: Target;
  change?: TargetChange;
}

export interface TargetContext {
  summary: HistorySummary;
  exercise: Exercise | undefined;
  unitSystem: UnitSystem;
}

/** Returns the target that `prescription` has reached, given the history in `context.summary`. */
export function resolveTarget(prescription: Prescription, context: TargetContext): ResolvedTarget {
  const completedTasks = getRelevantResults(prescription, context.summary);
  const lastResult = completedTasks.at(-1);
  if (!lastResult) {
    return getStartingTarget(prescription, context);
  }
  if (!prescription.autoAdjust) {
    return {target: getFixedTarget(prescription.target, lastResult)};
  }
  const {target, change} = getNextTarget({
    prescribedTarget: prescription.target,
    completedTasks,
    unitSystem: context.unitSystem,
    isAssisted: context.exercise?.isAssisted,
  });
  return {target, change};
}

/** Returns true if the user has to enter a weight before a set of `target` can be logged. */
export function isWeightMissing(target: Target, exercise: Exercise | undefined): boolean {
  return Boolean(exercise?.needsWeight || exercise?.isAssisted) && target.weightKg === undefined;
}

/** Returns true if `weightKg` is so far above the target that it is probably a typing error. */
export function isWeightSuspicious(weightKg: number, target: Target): boolean {
  return target.weightKg !== undefined && target.weightKg > 0 && weightKg > 2 * target.weightKg;
}

function getRelevantResults(prescription: Prescription, summary: HistorySummary): TaskResult[] {
  const {prescribedDate = '', blockStartIndex = 0} = prescription;
  const results = getProgressionResults(summary, getProgressionKey(prescription));
  return results.filter(
    ({date, sessionIndex = Infinity}) => date >= prescribedDate && sessionIndex >= blockStartIndex,
  );
}

/** A fixed target with no weight repeats the last weight, so that it is asked for only once. */
function getFixedTarget(target: Target, lastResult: TaskResult): Target {
  const weightKg = target.weightKg ?? getCountedSets(lastResult.setLogs)[0]?.weightKg;
  return weightKg === undefined ? target : {...target, weightKg};
}

function getStartingTarget(prescription: Prescription, context: TargetContext): ResolvedTarget {
  const {summary, exercise, unitSystem} = context;
  const weightKg = getStartingWeightKg(prescription, context);
  const target = weightKg === undefined ? prescription.target : {...prescription.target, weightKg};

  const lastEffort = summary.exercises[prescription.exerciseId]?.lastResult.effort;
  if (prescription.autoAdjust && lastEffort === MAX_EFFORT) {
    const lowerTarget = applyStep(target, {
      adjustment: 'decrease',
      unitSystem,
      isAssisted: exercise?.isAssisted,
    });
    if (!isSameTarget(lowerTarget, target)) {
      return {target: lowerTarget, change: {reason: 'max_effort', previousTarget: target}};
    }
  }
  return weightKg === undefined
    ? {target}
    : {target, change: {reason: 'estimated_weight', previousTarget: prescription.target}};
}

function getStartingWeightKg(
  {exerciseId, target, loadFactor = 1}: Prescription,
  {summary, exercise, unitSystem}: TargetContext,
): number | undefined {
  const history = summary.exercises[exerciseId];
  if (!history || !isWeightMissing(target, exercise)) {
    return undefined;
  }
  // Assistance and timed carries have no 1RM, so they start from the last weight.
  if (exercise?.isAssisted || target.reps === undefined) {
    return getCountedSets(history.lastResult.setLogs)[0]?.weightKg;
  }
  const repMaxKg = (history.latestOneRepMaxKg ?? 0) / estimateOneRepMax(1, target.reps);
  const weightKg = Math.min(repMaxKg * STARTING_LOAD_RATIO * loadFactor, MAX_WEIGHT_KG);
  return floorToWeightStep(weightKg, unitSystem) || undefined;
}
