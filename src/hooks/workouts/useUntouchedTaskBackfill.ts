import {useEffect} from 'react';
import {useExercises} from '../catalog/useExercises';
import {useReportedWrite} from '../store/useReportedWrite';
import {useSyncStatus} from '../useSyncStatus';
import {useStoreUntouchedTasks} from './useStoreUntouchedTasks';

/** Stores the untouched tasks of past days after each complete pull. Mount it once. */
export function useUntouchedTaskBackfill(): void {
  const {lastPulledAt} = useSyncStatus();
  const {status} = useExercises();
  const reportWrite = useReportedWrite();
  const storeUntouchedTasks = useStoreUntouchedTasks();

  useEffect(() => {
    if (lastPulledAt !== null && status === 'ready') {
      reportWrite(storeUntouchedTasks());
    }
  }, [lastPulledAt, status, reportWrite, storeUntouchedTasks]);
}
