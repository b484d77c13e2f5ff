import type {UseQueryResult} from '@tanstack/react-query';
import {useStore} from '../../contexts/StoreContext';
import {addDays} from '../../domain/dates';
import {compareByCompletion} from '../../domain/historySummary';
import type {DailyTask} from '../../models/dailyTask';
import {useTaskQuery} from '../store/useTaskQuery';
import {useToday} from '../useToday';

const PAGE_DAYS = 364;

/**
 * Returns the done tasks of one exercise, oldest first. It reads back a year at a time until it has
 * `minCount` tasks or reaches the first stored week.
 */
export function useExerciseTasks(
  exerciseId: string,
  minCount: number,
): UseQueryResult<DailyTask[]> {
  const store = useStore();
  const today = useToday();

  async function readExerciseTasks(): Promise<DailyTask[]> {
    const [firstWeekStart = today] = await store.listWeeks();
    const tasks: DailyTask[] = [];
    for (
      let endDate = today;
      endDate >= firstWeekStart && tasks.length < minCount;
      endDate = addDays(endDate, -PAGE_DAYS)
    ) {
      const pageTasks = await store.readTasks({
        startDate: addDays(endDate, 1 - PAGE_DAYS),
        endDate,
      });
      tasks.push(
        ...pageTasks.filter(task => task.exerciseId === exerciseId && task.status === 'done'),
      );
    }
    return tasks.sort(compareByCompletion);
  }

  return useTaskQuery(['exerciseTasks', exerciseId, minCount, today], readExerciseTasks);
}
