import {amountSchema, type SetLog, type Target} from '../../models/target';
import {getSessionBase, type CompletedTask} from '../progression';
import {getCountedSets, isCountedSet} from '../sets';
import {roundToStep} from '../units';

const AMOUNT_FIELDS = amountSchema.keyof().options;

/**
 * Returns the sets to offer for `target`: those of `lastSession` plus the step since then, so that
 * a pyramid keeps its shape. `lastSession` has the same progression key.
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
      const steppedSet: SetLog = {kind: set.kind, weightKg: set.weightKg};
      for (const field of AMOUNT_FIELDS) {
        const targetValue = target[field];
        if (targetValue !== undefined) {
          const value = Math.max((set[field] ?? 0) + targetValue - (base[field] ?? 0), 0);
          // Straight sets start at the target even if they fell short of it last time.
          const straightValue = field === 'weightKg' ? targetValue : Math.max(value, targetValue);
          steppedSet[field] = roundToStep(isPyramid ? value : straightValue, 0.000001);
        }
      }
      return steppedSet;
    });
}
