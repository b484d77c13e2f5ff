import {z} from 'zod/v3';
import {importLogEntrySchema, type ImportLogEntry} from '../../models/importLog';
import {useStoredValue} from '../useStoredValue';

const MAX_ENTRY_COUNT = 20;

const IMPORT_LOG = {
  name: 'importLog',
  scope: 'user' as const,
  schema: z.array(importLogEntrySchema),
  defaultValue: [] as ImportLogEntry[],
};

export interface ImportLog {
  /** Newest first. */
  entries: readonly ImportLogEntry[];
  isLoaded: boolean;
  saveEntry(entry: ImportLogEntry): Promise<void>;
  removeEntry(importId: string): Promise<void>;
}

export function useImportLog(): ImportLog {
  const {value: entries, isLoaded, setValue} = useStoredValue(IMPORT_LOG);
  const listOthers = (importId: string): ImportLogEntry[] =>
    entries.filter(({id}) => id !== importId);
  return {
    entries,
    isLoaded,
    saveEntry: entry => setValue([entry, ...listOthers(entry.id)].slice(0, MAX_ENTRY_COUNT)),
    removeEntry: importId => setValue(listOthers(importId)),
  };
}
