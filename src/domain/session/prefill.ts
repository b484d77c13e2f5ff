import {
  amountSchema,
  MAX_DISTANCE_METERS,
  MAX_REPS,
  MAX_SECONDS,
  MAX_WEIGHT_KG,
  type Amount,
  type SetLog,
  type Target,
} from '../../models/target';
import {clampValue} from '../clampValue';
import {getSessionBase, type CompletedTask} from '../progression';
import {getCountedSets, isCountedSet} from '../sets';
import {roundToStep} from '../units';

const AMOUNT_FIELDS = amountSchema.keyof().options;
const MAX_AMOUNT: Required<Amount> = {
  reps: MAX_REPS,
  seconds: MAX_SECONDS,
  distanceMeters: MAX_DISTANCE_METERS,
  weightKg: MAX_WEIGHT_KG,
};

/**
 * Returns the sets to offer for `target`: those of `lastSession` plus the step since then, so that
 * a pyramid keeps its shape. `lastSession` has the same progression key. No counted set is easier
 * than `target`, or accepting the sets would be a miss and lower the target again and again.
 */
export function getPrefilledSets(
  target: Target,
  lastSession: CompletedTask | undefined,
  isAssisted = false,
): SetLog[] {
  const {sets: setCount, ...amount} = target;
  const prefilledSets = lastSession ? applyStepToSets(lastSession, target, isAssisted) : [];
  const missingCount = Math.max(setCount - getCountedSets(prefilledSets).length, 0);
  return [
    ...prefilledSets,
    ...Array.from({length: missingCount}, (): SetLog => ({...amount, kind: 'working'})),
  ];
}

function applyStepToSets(
  lastSession: CompletedTask,
  target: Target,
  isAssisted: boolean,
): SetLog[] {
  const base = getSessionBase(lastSession, isAssisted);
  const countedSets = getCountedSets(lastSession.setLogs);
  const isPyramid = new Set(countedSets.map(({weightKg}) => weightKg)).size > 1;
  const extraSets = countedSets.slice(target.sets);

  return lastSession.setLogs
    .filter(set => !extraSets.includes(set))
    .map(set => {
      if (!isCountedSet(set)) {
        return set;
      }
      // The weight of a set that fell short in reps was never lifted for the target's reps.
      const keepsWeight = isPyramid && (set.reps ?? 0) >= (base.reps ?? 0);
      const steppedSet: SetLog = {kind: set.kind, weightKg: set.weightKg};
      for (const field of AMOUNT_FIELDS) {
        const targetValue = target[field];
        if (targetValue !== undefined) {
          const isWeight = field === 'weightKg';
          const surplus = isWeight && !keepsWeight ? 0 : (set[field] ?? 0) - (base[field] ?? 0);
          const value =
            targetValue + (isWeight && isAssisted ? Math.min(surplus, 0) : Math.max(surplus, 0));
          steppedSet[field] = clampValue(roundToStep(value, 0.000001), 0, MAX_AMOUNT[field]);
        }
      }
      return steppedSet;
    });
}
