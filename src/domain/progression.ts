import {MAX_EFFORT} from '../models/dailyTask';
import type {UnitSystem} from '../models/profile';
import type {SetLog, Target} from '../models/target';
import {getCountedSets} from './sets';
import {applyStep} from './targetStep';

const WEIGHT_TOLERANCE_KG = 0.01;
export const MAX_EASY_EFFORT = 3;
/** The fraction of its weight at which a stalled lift restarts. */
export const RESET_LOAD_RATIO = 0.9;

export interface CompletedTask {
  target: Target;
  setLogs: SetLog[];
  effort: number | null;
}

export interface ProgressionInput {
  prescribedTarget: Target;
  /** Done tasks with the same progression key, oldest first. */
  completedTasks: readonly CompletedTask[];
  unitSystem: UnitSystem;
  isAssisted?: boolean;
}

export type AdjustmentReason = 'easy_twice' | 'max_effort' | 'missed_twice' | 'lifted_more';

export interface NextTarget {
  target: Target;
  adjustment: 'increase' | 'decrease' | 'none';
  /** Present when `target` differs from the target of the last session. */
  change?: {reason: AdjustmentReason; previousTarget: Target};
}

interface Session {
  base: Target;
  isHit: boolean;
  effort: number | null;
}

export function getNextTarget(input: ProgressionInput): NextTarget {
  const {prescribedTarget, completedTasks, unitSystem, isAssisted = false} = input;
  const lastTask = completedTasks.at(-1);
  if (!lastTask) {
    return {target: prescribedTarget, adjustment: 'none'};
  }
  const previousTask = completedTasks.at(-2);
  const last = evaluateSession(lastTask, isAssisted);
  const reason = getStepReason(last, previousTask && evaluateSession(previousTask, isAssisted));

  if (reason) {
    const adjustment = reason === 'easy_twice' ? 'increase' : 'decrease';
    const target = applyStep(last.base, {adjustment, unitSystem, isAssisted});
    if (!isSameTarget(target, last.base)) {
      return {target, adjustment, change: {reason, previousTarget: last.base}};
    }
  }
  const hasWeightChanged =
    lastTask.target.weightKg !== undefined && !isSameTarget(last.base, lastTask.target);
  return hasWeightChanged
    ? {
        target: last.base,
        adjustment: 'none',
        change: {reason: 'lifted_more', previousTarget: lastTask.target},
      }
    : {target: last.base, adjustment: 'none'};
}

export function isSameTarget(first: Target, second: Target): boolean {
  return (
    first.sets === second.sets &&
    first.reps === second.reps &&
    first.seconds === second.seconds &&
    first.distanceMeters === second.distanceMeters &&
    Math.abs((first.weightKg ?? 0) - (second.weightKg ?? 0)) <= WEIGHT_TOLERANCE_KG
  );
}

/** Returns true if at least `target.sets` counted sets reach all of the target's values. */
export function isTargetHit(
  {target, setLogs}: Pick<CompletedTask, 'target' | 'setLogs'>,
  isAssisted = false,
): boolean {
  const hitSets = getCountedSets(setLogs).filter(set => isSetHit(set, target, isAssisted));
  return hitSets.length >= target.sets;
}

/** Returns the target from which the step after `task` starts. */
export function getSessionBase(task: CompletedTask, isAssisted = false): Target {
  return evaluateSession(task, isAssisted).base;
}

function getStepReason(last: Session, previous: Session | undefined): AdjustmentReason | undefined {
  if (last.effort === MAX_EFFORT) {
    return 'max_effort';
  }
  if (!previous || !isSameTarget(last.base, previous.base)) {
    return undefined;
  }
  if (!last.isHit && !previous.isHit) {
    return 'missed_twice';
  }
  return isEasyHit(last) && isEasyHit(previous) ? 'easy_twice' : undefined;
}

function isEasyHit({isHit, effort}: Session): boolean {
  return isHit && effort !== null && effort <= MAX_EASY_EFFORT;
}

function evaluateSession(task: CompletedTask, isAssisted: boolean): Session {
  const isHit = isTargetHit(task, isAssisted);
  const followsLiftedWeight = isHit || !task.target.weightKg;
  const base = followsLiftedWeight ? adoptLiftedWeight(task, isAssisted) : task.target;
  return {base, isHit, effort: task.effort};
}

/** Returns the target at the weight of the easiest counted set, if that is harder than the target. */
function adoptLiftedWeight({target, setLogs}: CompletedTask, isAssisted: boolean): Target {
  const weightsKg = getCountedSets(setLogs).map(set => set.weightKg ?? 0);
  if (weightsKg.length === 0) {
    return target;
  }
  const weightKg = isAssisted ? Math.max(...weightsKg) : Math.min(...weightsKg);
  const isHarder = isAssisted
    ? weightKg < (target.weightKg ?? Infinity)
    : weightKg > (target.weightKg ?? 0);
  return isHarder ? {...target, weightKg} : target;
}

function isSetHit(set: SetLog, target: Target, isAssisted: boolean): boolean {
  const weightKg = set.weightKg ?? 0;
  const isWeightHit = isAssisted
    ? weightKg <= (target.weightKg ?? Infinity) + WEIGHT_TOLERANCE_KG
    : weightKg >= (target.weightKg ?? 0) - WEIGHT_TOLERANCE_KG;
  return (
    isWeightHit &&
    (set.reps ?? 0) >= (target.reps ?? 0) &&
    (set.seconds ?? 0) >= (target.seconds ?? 0) &&
    (set.distanceMeters ?? 0) >= (target.distanceMeters ?? 0)
  );
}
