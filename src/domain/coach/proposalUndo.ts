import {getStoredTasks} from '../taskQueries';
import type {TrainingData} from '../trainingData';
import type {ProposalRecords} from './proposalRecords';

/**
 * Returns a text that changes whenever a stored version of `records` does. Undo is safe only while
 * it equals the text from just after the proposal was applied.
 */
export function getRecordVersions(records: ProposalRecords, data: TrainingData): string {
  const storedRecords = [
    ...records.dailyTasks.map(({id, date}) =>
      getStoredTasks(data, date).find(task => task.id === id),
    ),
    ...records.workoutTasks.map(({id}) => data.workoutTasks.find(task => task.id === id)),
    ...records.enrollments.map(({id}) => data.enrollments.find(other => other.id === id)),
  ];
  return storedRecords.map(record => record?.updatedAt).join();
}
