import {useCallback} from 'react';
import {useStore} from '../../contexts/StoreContext';
import type {StoreSnapshot} from '../../db/types';
import type {RecordChanges} from '../../models/collections';
import {useReportedWrite} from './useReportedWrite';

/** Resolves to false, after showing an error, if the records could not be stored. */
export type WriteRecords = (
  createChanges: (snapshot: StoreSnapshot) => RecordChanges,
) => Promise<boolean>;

export function useWriteRecords(): WriteRecords {
  const store = useStore();
  const reportWrite = useReportedWrite();
  return useCallback(
    createChanges => reportWrite(store.write(createChanges)),
    [store, reportWrite],
  );
}
