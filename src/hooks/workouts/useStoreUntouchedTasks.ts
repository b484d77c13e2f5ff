import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {getUserKey} from '../../db/storageKeys';
import {readStoredValue} from '../../db/storedValue';
import {addDays} from '../../domain/dates';
import {createPlanContext} from '../../domain/dayPlan';
import {findUntouchedTasks} from '../../domain/untouchedTasks';
import {dateSchema} from '../../models/common';
import {useExercises} from '../catalog/useExercises';

/** The longest range that Progress shows. */
const MAX_BACKFILL_DAYS = 371;

/**
 * Returns the function that stores the scheduled tasks of past days that the user never acted on,
 * so that a later schedule change does not rewrite weekly completion.
 */
export function useStoreUntouchedTasks(): () => Promise<void> {
  const store = useStore();
  const {storage, clock} = useServices();
  const {exerciseMap} = useExercises();
  return useCallback(async () => {
    const today = clock.getToday();
    const key = getUserKey(store.uid, 'untouchedTasksStartDate');
    const startDate =
      (await readStoredValue(storage, key, dateSchema)) ?? addDays(today, -MAX_BACKFILL_DAYS);
    if (startDate !== today) {
      const context = createPlanContext(store.getSnapshot(), exerciseMap, today);
      await store.writeUntouchedTasks(findUntouchedTasks(startDate, context));
      await storage.setItem(key, JSON.stringify(today));
    }
  }, [store, storage, clock, exerciseMap]);
}
