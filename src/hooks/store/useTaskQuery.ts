import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {LOCAL_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {DailyTask} from '../../models/dailyTask';
import {useStoreSelector} from './useStoreSelector';

/** Runs `readTasks`, and runs it again after a task is written, only while the screen is focused. */
export function useTaskQuery(
  queryKey: readonly unknown[],
  readTasks: () => Promise<DailyTask[]>,
  {structuralSharing = true} = {},
): UseQueryResult<DailyTask[]> {
  const taskRevision = useStoreSelector(snapshot => snapshot.taskRevision);
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...queryKey, taskRevision],
    queryFn: readTasks,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
    structuralSharing,
  });
}
