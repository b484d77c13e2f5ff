import type {ManualChange} from '../../db/health/healthRepository';
import {useHealthMutation} from './healthQueries';

export type {ManualChange};

/** Returns a function that stores or deletes manual samples. It rejects if storage fails. */
export function useSaveHealthEntries(): (changes: readonly ManualChange[]) => Promise<void> {
  return useHealthMutation('manual', (repository, changes: readonly ManualChange[]) =>
    repository.writeManualChanges(changes),
  ).mutateAsync;
}

/** Returns a function that deletes every manual sample, readable or not. */
export function useDeleteAllHealthEntries(): () => Promise<void> {
  return useHealthMutation('manual', repository => repository.removeSamples('manual')).mutateAsync;
}
