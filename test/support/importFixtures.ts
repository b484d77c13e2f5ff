import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export function readImportFixture(fileName: string): string {
  return readFileSync(join(__dirname, '../fixtures/import', fileName), 'utf8');
}

const DEFAULT_STRONG_ROW = {
  date: '2026-02-03 18:30:00',
  workoutName: 'Lower',
  duration: '52m',
  exerciseName: 'Squat (Barbell)',
  setOrder: '1',
  weight: '100',
  reps: '5',
  distance: '0',
  seconds: '0',
  note: '',
  workoutNote: '',
  rpe: '',
};

/** Returns a Strong export whose cells are written as given, without quoting. */
export function createStrongCsv(
  rows: Partial<typeof DEFAULT_STRONG_ROW>[],
  delimiter = ',',
): string {
  const lines = rows.map(row => Object.values({...DEFAULT_STRONG_ROW, ...row}).join(delimiter));
  return [STRONG_HEADER.replaceAll(',', delimiter), ...lines].join('\n');
}

/** Returns a Hevy export with one set for each of `startTimes`. */
export function createHevyCsv(startTimes: string[]): string {
  const header = 'title,start_time,end_time,exercise_title,set_index,set_type,weight_kg,reps';
  return [
    header,
    ...startTimes.map(start => `Lower,"${start}",,Squat (Barbell),0,normal,100,5`),
  ].join('\n');
}
