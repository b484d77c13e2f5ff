import {useStore} from '../../contexts/StoreContext';
import {getCustomExerciseDeletion} from '../../domain/customExercises';
import {useReportedWrite} from '../store/useReportedWrite';
import {useWriteRecords} from '../store/useWriteRecords';

/** The returned function resolves to false, after showing an error, if the deletion failed. */
export function useDeleteCustomExercise(): (exerciseId: string) => Promise<boolean> {
  const store = useStore();
  const reportWrite = useReportedWrite();
  const writeRecords = useWriteRecords();
  return async exerciseId => {
    // The sessions of a finished program can contain the exercise too.
    const isLoaded = await reportWrite(store.loadAllSessions());
    return isLoaded && writeRecords(data => getCustomExerciseDeletion(exerciseId, data));
  };
}
