import {useCallback, useEffect, useState} from 'react';
import {useStore} from '../../contexts/StoreContext';
import {getWeekPartitionId} from '../../db/partitions';
import {listWeekStarts} from '../../domain/dates';
import {useStoreSelector} from './useStoreSelector';

export interface LoadedWeeks {
  status: 'loading' | 'error' | 'ready';
  retry(): void;
}

/** Loads the weeks that overlap `startDate` to `endDate` into the store's snapshot. */
export function useLoadedWeeks(startDate: string, endDate: string): LoadedWeeks {
  const store = useStore();
  const isLoaded = useStoreSelector(({weeks}) =>
    listWeekStarts(startDate, endDate).every(weekStart => weekStart in weeks),
  );
  // A corrupt week is in `weeks` as an empty list until sync restores it.
  const isCorrupt = useStoreSelector(({corruptPartitionKeys}) =>
    listWeekStarts(startDate, endDate).some(weekStart =>
      corruptPartitionKeys.includes(getWeekPartitionId(weekStart)),
    ),
  );
  const [hasFailed, setHasFailed] = useState(false);

  const loadWeeks = useCallback(() => {
    setHasFailed(false);
    store.loadWeeks(listWeekStarts(startDate, endDate)).catch(() => setHasFailed(true));
  }, [store, startDate, endDate]);

  useEffect(() => {
    if (!isLoaded) {
      loadWeeks();
    }
  }, [isLoaded, loadWeeks]);

  const pendingStatus = hasFailed || isCorrupt ? 'error' : 'loading';
  return {status: isLoaded && !isCorrupt ? 'ready' : pendingStatus, retry: loadWeeks};
}
