import type {DailyTask} from '../../models/dailyTask';
import {getGroupId} from '../dayPlan';
import {compareByCompletion} from '../historySummary';

/** The logged tasks of one workout on one date. */
export interface LoggedWorkout {
  id: string;
  date: string;
  name?: string;
  tasks: DailyTask[];
}

/** Groups the tasks that are done or have sets, newest workout first. */
export function listLoggedWorkouts(tasks: readonly DailyTask[]): LoggedWorkout[] {
  const workouts = new Map<string, LoggedWorkout>();
  const loggedTasks = tasks.filter(
    task => !task.deleted && (task.status === 'done' || task.setLogs.length > 0),
  );
  for (const task of loggedTasks.sort(compareByCompletion)) {
    const id = `${task.date}/${getGroupId(task)}`;
    const workout = workouts.get(id) ?? {id, date: task.date, name: task.workoutName, tasks: []};
    workout.tasks.push(task);
    workouts.set(id, workout);
  }
  return [...workouts.values()].reverse();
}
