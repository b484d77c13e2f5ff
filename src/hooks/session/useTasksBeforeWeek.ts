import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useStore} from '../../contexts/StoreContext';
import {addDays, getWeekStart} from '../../domain/dates';
import {LOCAL_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {DailyTask} from '../../models/dailyTask';
import {useStoreSelector} from '../store/useStoreSelector';

/**
 * Returns the tasks before the week of `date`, once they are read. Reads nothing unless `date` is
 * before `recentStartDate`. An edit on `date` cannot change them, so they are read again when the
 * screen regains focus, and not after each write.
 */
export function useTasksBeforeWeek(date: string): DailyTask[] | undefined {
  const store = useStore();
  const isFocused = useIsFocused();
  const isOld = useStoreSelector(({recentStartDate}) => date < recentStartDate);

  async function readEarlierTasks(): Promise<DailyTask[]> {
    const [startDate = date] = await store.listWeeks();
    return store.readTasks({startDate, endDate: addDays(getWeekStart(date), -1)});
  }

  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['tasksBeforeWeek', date],
    queryFn: readEarlierTasks,
    enabled: isOld && isFocused,
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
  }).data;
}
