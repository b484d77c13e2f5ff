import {useMemo} from 'react';
import {getPriorHistory, type PriorHistory} from '../../domain/session/taskHistory';
import type {DailyTask} from '../../models/dailyTask';
import {useStoreSelector} from '../store/useStoreSelector';
import {useStableValue} from '../useStableValue';

export function usePriorHistory(task: DailyTask): PriorHistory {
  const data = useStoreSelector(snapshot => snapshot);
  return useStableValue(useMemo(() => getPriorHistory(data, task), [data, task]));
}
