import type {DailyTask} from '../../models/dailyTask';
import type {TrainingData} from '../trainingData';
import type {ImportRecords} from './importRecords';

/**
 * Returns the tombstones that undo an import, given all non-deleted tasks. A custom exercise stays
 * if another task, a workout or a goal uses it.
 */
export function getImportRemoval(
  importId: string,
  tasks: readonly DailyTask[],
  {customExercises, workoutTasks, goals}: TrainingData,
): ImportRecords {
  const otherTasks = tasks.filter(task => task.importId !== importId);
  const usedIds = new Set(
    [...otherTasks, ...workoutTasks, ...goals].map(({exerciseId}) => exerciseId),
  );
  return {
    dailyTasks: tasks
      .filter(task => task.importId === importId)
      .map(task => ({...task, setLogs: [], note: undefined, deleted: true})),
    customExercises: customExercises
      .filter(exercise => exercise.importId === importId && !usedIds.has(exercise.id))
      .map(exercise => ({...exercise, deleted: true})),
  };
}
