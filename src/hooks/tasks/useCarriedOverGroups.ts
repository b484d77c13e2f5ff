import {useEffect, useReducer} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {addDays} from '../../domain/dates';
import type {TaskGroup} from '../../domain/dayPlan';
import {getCarryOverDeadline} from '../../domain/dayStatus';
import {useToday} from '../useToday';
import {useDayPlan} from './useDayPlan';

/** Returns yesterday's workouts that are still in progress after midnight. */
export function useCarriedOverGroups(): TaskGroup[] {
  const {clock} = useServices();
  const {plan} = useDayPlan(addDays(useToday(), -1));
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const groups = plan.groups.filter(group => getCarryOverDeadline(group) > clock.getNow());
  const hasGroups = groups.length > 0;

  useEffect(() => (hasGroups ? clock.subscribe(forceRender) : undefined), [hasGroups, clock]);

  return groups;
}
