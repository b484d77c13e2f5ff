import type {DailyTask} from '../../models/dailyTask';
import type {ExerciseMap} from '../../models/exercise';
import {MAX_IDLE_MS} from '../dayStatus';

export interface WorkoutTotals {
  setCount: number;
  /** Weight times reps, without warm-up sets and assistance. */
  volumeKg: number;
  /** The length of `period` without breaks over `MAX_IDLE_MS`, as before a task is logged late. */
  durationMs: number;
  /** From the first set to the last completion. Absent until a task is done. */
  period?: {startedAt: number; endedAt: number};
}

export function getWorkoutTotals(
  tasks: readonly DailyTask[],
  exercises: ExerciseMap,
): WorkoutTotals {
  let setCount = 0;
  let volumeKg = 0;
  for (const {setLogs, exerciseId} of tasks) {
    const isAssisted = exercises.get(exerciseId)?.isAssisted;
    for (const {kind, weightKg = 0, reps = 0} of setLogs) {
      if (kind !== 'warmup') {
        setCount += 1;
        volumeKg += isAssisted ? 0 : weightKg * reps;
      }
    }
  }
  // An undone task keeps its `startedAt`, but has no sets.
  const startTimes = tasks.flatMap(task => (task.setLogs.length > 0 ? (task.startedAt ?? []) : []));
  const endTimes = tasks.flatMap(task => task.completedAt ?? []);
  if (endTimes.length === 0) {
    return {setCount, volumeKg, durationMs: 0};
  }
  return {
    setCount,
    volumeKg,
    durationMs: getActiveDurationMs([...startTimes, ...endTimes]),
    period: {startedAt: Math.min(...startTimes, ...endTimes), endedAt: Math.max(...endTimes)},
  };
}

function getActiveDurationMs(timestamps: readonly number[]): number {
  const sortedTimestamps = [...timestamps].sort((first, second) => first - second);
  return sortedTimestamps
    .map((timestamp, index) => timestamp - (sortedTimestamps[index - 1] ?? timestamp))
    .filter(gapMs => gapMs <= MAX_IDLE_MS)
    .reduce((totalMs, gapMs) => totalMs + gapMs, 0);
}
