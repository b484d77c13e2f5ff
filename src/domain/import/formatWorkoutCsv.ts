import Papa from 'papaparse';
import type {DailyTask} from '../../models/dailyTask';
import type {UnitSystem} from '../../models/profile';
import {convertFromKg, roundToStep} from '../units';
import {FORMULA_PATTERN} from './formulaEscape';

/** Excel reads a file without it in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const PRECISION = 0.000001;

type Cell = string | number | undefined;

/** Returns one row per logged set of `tasks`, oldest first, in a form that `parseWorkoutCsv` reads. */
export function formatWorkoutCsv(tasks: readonly DailyTask[], unitSystem: UnitSystem): string {
  const fields = [
    'Date',
    'Workout Name',
    'Exercise Name',
    'Set Order',
    'Set Type',
    unitSystem === 'imperial' ? 'Weight (lbs)' : 'Weight (kg)',
    'Reps',
    'Distance (meters)',
    'Seconds',
    'Effort',
    'Notes',
    'Started At',
    'Completed At',
    'Exercise ID',
    'Workout ID',
    'Workout Task ID',
    'Task ID',
  ];
  const data = tasks
    .filter(hasPerformedSets)
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date) || a.position - b.position)
    .flatMap(task => createRows(task, unitSystem));
  return BYTE_ORDER_MARK + Papa.unparse({fields, data}, {escapeFormulae: FORMULA_PATTERN});
}

export function hasPerformedSets({setLogs, status}: DailyTask): boolean {
  return setLogs.length > 0 && status !== 'skipped';
}

function createRows(task: DailyTask, unitSystem: UnitSystem): Cell[][] {
  const startedAt = formatInstant(task.startedAt);
  const completedAt = formatInstant(task.completedAt);
  return task.setLogs.map(({kind, weightKg, reps, distanceMeters, seconds}, setIndex) => [
    task.date,
    task.workoutName,
    task.exerciseName,
    setIndex + 1,
    kind,
    weightKg && roundToStep(convertFromKg(weightKg, unitSystem), PRECISION),
    reps,
    distanceMeters,
    seconds,
    task.effort,
    setIndex === 0 ? task.note : undefined,
    startedAt,
    completedAt,
    task.exerciseId,
    task.workoutId,
    task.workoutTaskId,
    task.id,
  ]);
}

function formatInstant(epochMs: number | undefined): string | undefined {
  return epochMs === undefined ? undefined : new Date(epochMs).toISOString();
}
