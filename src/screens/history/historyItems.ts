import type {LoggedWorkout} from '../../domain/session/loggedWorkouts';
import type {DailyTask} from '../../models/dailyTask';

export type HistoryItem =
  | {type: 'heading'; key: string; workout: LoggedWorkout}
  | {type: 'task'; key: string; task: DailyTask; isLast: boolean};

/** Returns one list item per heading and per task, so that the list renders only visible rows. */
export function listHistoryItems(workouts: readonly LoggedWorkout[]): HistoryItem[] {
  return workouts.flatMap((workout): HistoryItem[] => [
    {type: 'heading', key: workout.id, workout},
    ...workout.tasks.map((task, index) => ({
      type: 'task' as const,
      key: `${workout.id}/${task.id}`,
      task,
      isLast: index === workout.tasks.length - 1,
    })),
  ]);
}
