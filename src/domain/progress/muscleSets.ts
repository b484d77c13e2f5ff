import type {DailyTask} from '../../models/dailyTask';
import type {ExerciseMap, Muscle} from '../../models/exercise';
import {countDaysBetween} from '../dates';
import {getCountedSets} from '../sets';

export interface MuscleSets {
  muscle: Muscle;
  setsPerWeek: number;
}

/**
 * Returns the mean weekly counted sets of strength and core exercises per primary muscle, highest
 * first. The mean runs from the first such set in `tasks`, which are in date order, to `today`, so
 * that the weeks before a user started do not lower it.
 */
export function getWeeklyMuscleSets(
  tasks: readonly DailyTask[],
  exercises: ExerciseMap,
  today: string,
): MuscleSets[] {
  const setCounts = new Map<Muscle, number>();
  let firstDate: string | undefined;
  for (const task of tasks) {
    const exercise = exercises.get(task.exerciseId);
    const isResistance = exercise?.category === 'strength' || exercise?.category === 'core';
    const setCount =
      isResistance && task.status === 'done' ? getCountedSets(task.setLogs).length : 0;
    if (exercise && setCount > 0) {
      firstDate ??= task.date;
      for (const muscle of exercise.muscles) {
        setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + setCount);
      }
    }
  }
  const weekCount = Math.max(1, (countDaysBetween(firstDate ?? today, today) + 1) / 7);
  return Array.from(setCounts, ([muscle, setCount]) => ({
    muscle,
    setsPerWeek: setCount / weekCount,
  })).sort((first, second) => second.setsPerWeek - first.setsPerWeek);
}
