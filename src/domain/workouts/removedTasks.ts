import type {DailyTask} from '../../models/dailyTask';
import {getStoredTasks} from '../taskQueries';
import type {TrainingData} from '../trainingData';

/** Returns the tasks of `workoutId` that the user removed from `date`, without their tombstones. */
export function getRestoredTasks(data: TrainingData, workoutId: string, date: string): DailyTask[] {
  return getStoredTasks(data, date)
    .filter(task => task.deleted && task.workoutId === workoutId)
    .filter(task => data.workoutTasks.some(({id}) => id === task.workoutTaskId))
    .map(task => ({...task, deleted: false}));
}
