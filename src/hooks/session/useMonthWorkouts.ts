import {useMemo} from 'react';
import {getMonthEnd, listWeekStarts} from '../../domain/dates';
import {listLoggedWorkouts, type LoggedWorkout} from '../../domain/session/loggedWorkouts';
import {useLoadedWeeks, type LoadedWeeks} from '../store/useLoadedWeeks';
import {usePlanContext} from '../tasks/usePlanContext';
import {useStableValue} from '../useStableValue';

/** Loads only the weeks that overlap the month. */
export function useMonthWorkouts(monthStart: string): LoadedWeeks & {workouts: LoggedWorkout[]} {
  const monthEnd = getMonthEnd(monthStart);
  const loadState = useLoadedWeeks(monthStart, monthEnd);
  // Unlike the store, the context defers its updates while a task's screen covers this one.
  const {weeks} = usePlanContext().data;
  const workouts = useMemo(() => {
    const tasks = listWeekStarts(monthStart, monthEnd).flatMap(weekStart => weeks[weekStart] ?? []);
    return listLoggedWorkouts(tasks.filter(({date}) => date >= monthStart && date <= monthEnd));
  }, [weeks, monthStart, monthEnd]);
  return {...loadState, workouts: useStableValue(workouts)};
}
