import type {UseQueryResult} from '@tanstack/react-query';
import {useStore} from '../../contexts/StoreContext';
import type {ChartRange} from '../../domain/progress/chartPoints';
import type {DailyTask} from '../../models/dailyTask';
import {useTaskQuery} from '../store/useTaskQuery';

/** Returns the tasks of `range` in date order. */
export function useProgressTasks(range: ChartRange): UseQueryResult<DailyTask[]> {
  const store = useStore();
  return useTaskQuery(['progress', 'tasks', range], () => store.readTasks(range), {
    structuralSharing: false,
  });
}
