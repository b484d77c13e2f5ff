import {useServices} from '../../contexts/ServicesContext';
import type {PlanEntry} from '../../domain/dayPlan';
import {findEntryAfterSet, getRestSeconds, isLiveSet} from '../../domain/session/guidedOrder';
import {useProfile} from '../store/useProfile';
import {useRestTimer} from './useRestTimer';

/**
 * Returns the function that starts the rest after a set of `entry`. There is no rest after the
 * last set of the workout, or when a past task is edited.
 */
export function useRestAfterSet(
  entries: readonly PlanEntry[],
  entry: PlanEntry,
): (hasSetsLeft: boolean) => void {
  const {clock} = useServices();
  const {restSeconds} = useProfile();
  const {startRest} = useRestTimer();
  return hasSetsLeft => {
    if (isLiveSet(entry, clock.getToday())) {
      const hasNextSet = findEntryAfterSet(entries, entry, hasSetsLeft) !== undefined;
      startRest(hasNextSet ? getRestSeconds(entries, entry, restSeconds) : 0, entry.task);
    }
  };
}
