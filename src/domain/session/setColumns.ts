import type {DailyTask} from '../../models/dailyTask';
import type {Exercise} from '../../models/exercise';
import type {UnitSystem} from '../../models/profile';
import type {Amount} from '../../models/target';
import type {InputField} from '../amountInput';
import {getMetric} from '../substitutes';
import {isShortDistance, isShortDuration} from '../units';

/** One input of a set row. */
export interface SetColumn {
  field: keyof Amount;
  input: Exclude<InputField, 'sets'>;
  isOptional: boolean;
}

/** Returns the inputs that a set of `task` takes. Added weight on a bodyweight lift is optional. */
export function getSetColumns(
  {target}: DailyTask,
  exercise: Exercise | undefined,
  unitSystem: UnitSystem,
): SetColumn[] {
  const needsWeight = Boolean(exercise?.needsWeight || exercise?.isAssisted);
  const metric = getMetric(target);
  const acceptsWeight =
    needsWeight ||
    target.weightKg !== undefined ||
    (metric === 'reps' && (exercise?.category ?? 'strength') === 'strength');
  const weightColumns: SetColumn[] = acceptsWeight
    ? [{field: 'weightKg', input: 'weightKg', isOptional: !needsWeight}]
    : [];

  if (metric === 'reps') {
    return [...weightColumns, {field: 'reps', input: 'reps', isOptional: false}];
  }
  if (metric === 'time') {
    const input = isShortDuration(target.seconds ?? 0) ? 'seconds' : 'minutes';
    return [...weightColumns, {field: 'seconds', input, isOptional: false}];
  }
  const input = isShortDistance(target.distanceMeters ?? 0, unitSystem)
    ? 'meters'
    : 'distanceMeters';
  const distanceColumn: SetColumn = {field: 'distanceMeters', input, isOptional: false};
  return acceptsWeight
    ? [...weightColumns, distanceColumn]
    : [distanceColumn, {field: 'seconds', input: 'minutes', isOptional: true}];
}
