import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {getCurrentTask} from '../../domain/taskQueries';
import type {DailyTask} from '../../models/dailyTask';
import {useWriteRecords} from '../store/useWriteRecords';

/** Resolves to false, after showing an error, if the task could not be stored. */
export type UpdateTask = (
  task: DailyTask,
  update: (currentTask: DailyTask, now: number) => DailyTask,
) => Promise<boolean>;

/**
 * Returns the function that stores a change to a task of a day plan. `update` receives the latest
 * stored version, so that two quick taps do not overwrite each other.
 */
export function useUpdateTask(): UpdateTask {
  const writeRecords = useWriteRecords();
  const {clock} = useServices();
  return useCallback(
    (task, update) =>
      writeRecords(snapshot => ({
        dailyTasks: [update(getCurrentTask(snapshot, task), clock.getNow())],
      })),
    [writeRecords, clock],
  );
}
