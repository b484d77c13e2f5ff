import {useMemo} from 'react';
import {getDayPlan, type DayPlan} from '../../domain/dayPlan';
import {useLoadedWeeks, type LoadedWeeks} from '../store/useLoadedWeeks';
import {useStableValue} from '../useStableValue';
import {usePlanContext} from './usePlanContext';

/** Unchanged groups and entries keep their identity. The plan is empty until it is `ready`. */
export function useDayPlan(date: string): LoadedWeeks & {plan: DayPlan} {
  const context = usePlanContext();
  const {status, retry} = useLoadedWeeks(date, date);
  const plan = useMemo(
    () => (status === 'ready' ? getDayPlan(date, context) : {date, groups: []}),
    [status, date, context],
  );
  return {plan: useStableValue(plan), status, retry};
}
