import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from '../../contexts/StoreContext';
import type {ChartRange} from '../../domain/progress/chartPoints';
import type {DailyTask} from '../../models/dailyTask';
import {useStoreSelector} from '../store/useStoreSelector';

const progressKeys = {
  tasks: (range: ChartRange, taskRevision: number) => ['progress', 'tasks', range, taskRevision],
};

/** Returns the tasks of `range` in date order. A write rereads them only while the screen is focused. */
export function useProgressTasks(range: ChartRange): UseQueryResult<DailyTask[]> {
  const store = useStore();
  const taskRevision = useStoreSelector(snapshot => snapshot.taskRevision);
  return useQuery({
    queryKey: progressKeys.tasks(range, taskRevision),
    queryFn: () => store.readTasks(range),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
}
