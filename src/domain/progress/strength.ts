import type {DailyTask} from '../../models/dailyTask';
import type {Exercise, ExerciseMap} from '../../models/exercise';
import type {SetLog} from '../../models/target';
import {getBestOneRepMax, getCountedSets} from '../sets';
import type {ChartPoint} from './chartPoints';

/** The unit of a series' values. Less `assistanceKg` is better; more of every other is. */
export type StrengthMeasure =
  'oneRepMaxKg' | 'assistanceKg' | 'reps' | 'seconds' | 'distanceMeters';

export interface StrengthSeries {
  measure: StrengthMeasure;
  /** The best value of each date, oldest first. */
  points: ChartPoint[];
}

export interface TrainedExercise {
  exerciseId: string;
  name: string;
  /** The done tasks, in date order. */
  tasks: DailyTask[];
}

/** Groups the done tasks of `tasks`, which are in date order, most often trained exercise first. */
export function listTrainedExercises(tasks: readonly DailyTask[]): TrainedExercise[] {
  const exercisesById = new Map<string, TrainedExercise>();
  for (const task of tasks) {
    if (task.status === 'done') {
      const {exerciseId, exerciseName} = task;
      const entry = exercisesById.get(exerciseId) ?? {exerciseId, name: exerciseName, tasks: []};
      entry.name = exerciseName;
      entry.tasks.push(task);
      exercisesById.set(exerciseId, entry);
    }
  }
  return [...exercisesById.values()].sort(
    (first, second) => second.tasks.length - first.tasks.length,
  );
}

/**
 * Returns the trend of one exercise from its done `tasks`, in date order. The measure is the first
 * that suits `exercise` and that the sets contain; `exercise` is undefined if it no longer exists.
 */
export function getStrengthSeries(
  tasks: readonly DailyTask[],
  exercise: Exercise | undefined,
): StrengthSeries {
  for (const measure of listMeasures(exercise)) {
    const points = getBestPoints(tasks, measure);
    if (points.length > 0) {
      return {measure, points};
    }
  }
  return {measure: 'reps', points: []};
}

function listMeasures(exercise: Exercise | undefined): StrengthMeasure[] {
  if (exercise?.isAssisted) {
    return ['assistanceKg', 'reps'];
  }
  if (exercise?.metric === 'time') {
    return ['seconds', 'distanceMeters', 'reps'];
  }
  const unweightedMeasures = ['reps', 'distanceMeters', 'seconds'] as const;
  return exercise?.needsWeight === false
    ? [...unweightedMeasures]
    : ['oneRepMaxKg', ...unweightedMeasures];
}

function getBestPoints(tasks: readonly DailyTask[], measure: StrengthMeasure): ChartPoint[] {
  const selectBest = measure === 'assistanceKg' ? Math.min : Math.max;
  const valuesByDate = new Map<string, number>();
  for (const {date, setLogs} of tasks) {
    for (const value of listValues(setLogs, measure)) {
      valuesByDate.set(date, selectBest(value, valuesByDate.get(date) ?? value));
    }
  }
  return Array.from(valuesByDate, ([date, value]) => ({date, value}));
}

function listValues(setLogs: readonly SetLog[], measure: StrengthMeasure): number[] {
  if (measure === 'oneRepMaxKg') {
    const oneRepMaxKg = getBestOneRepMax(setLogs);
    return oneRepMaxKg === undefined ? [] : [oneRepMaxKg];
  }
  return getCountedSets(setLogs).flatMap(set => {
    if (measure === 'assistanceKg') {
      return set.reps ? (set.weightKg ?? []) : [];
    }
    return set[measure] || [];
  });
}

/**
 * Returns the exercise to chart until the user picks one: the first of `trainedExercises` that was
 * done since `startDate`, preferring a weighted lift and then any strength exercise to a warm-up.
 */
export function findDefaultExercise(
  trainedExercises: readonly TrainedExercise[],
  exercises: ExerciseMap,
  startDate: string,
): TrainedExercise | undefined {
  const candidates = trainedExercises.filter(({tasks}) =>
    tasks.some(({date}) => date >= startDate),
  );
  return (
    candidates.find(({exerciseId}) => exercises.get(exerciseId)?.needsWeight) ??
    candidates.find(({exerciseId}) => exercises.get(exerciseId)?.category === 'strength') ??
    candidates[0] ??
    trainedExercises[0]
  );
}
