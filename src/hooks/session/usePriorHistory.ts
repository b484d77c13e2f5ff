import {useMemo} from 'react';
import {getPriorHistory, type PriorHistory} from '../../domain/session/taskHistory';
import type {DailyTask} from '../../models/dailyTask';
import {useStoreSelector} from '../store/useStoreSelector';
import {useStableValue} from '../useStableValue';
import {useTasksBeforeWeek} from './useTasksBeforeWeek';

export function usePriorHistory(task: DailyTask): PriorHistory {
  const data = useStoreSelector(snapshot => snapshot);
  const tasksBeforeWeek = useTasksBeforeWeek(task.date);
  return useStableValue(
    useMemo(() => getPriorHistory(data, task, tasksBeforeWeek), [data, task, tasksBeforeWeek]),
  );
}
