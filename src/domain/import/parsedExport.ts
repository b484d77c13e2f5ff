import type {SourceApp} from '../../models/importLog';
import type {SetLog} from '../../models/target';
import type {RowErrorCode} from './importError';

/** The fields of a daily task that only Tickset's own CSV carries. */
export interface TaskIdentity {
  taskId?: string;
  exerciseId?: string;
  workoutId?: string;
  workoutTaskId?: string;
  startedAt?: number;
  completedAt?: number;
}

export interface ParsedExercise {
  name: string;
  setLogs: SetLog[];
  /** Distinct notes, in file order. */
  notes: string[];
  /** The highest effort among the sets, from 1 to 5. */
  effort?: number;
  identity?: TaskIdentity;
}

export interface ParsedWorkout {
  date: string;
  /** Local start time as `HH:mm`; absent if the file has dates only. */
  time?: string;
  /** The start in the device's time zone; noon if the file has dates only. */
  startedAt: number;
  /** Empty if the file has no workout names. */
  name: string;
  note: string;
  durationSeconds?: number;
  exercises: ParsedExercise[];
}

export interface RejectedRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  reason: string;
  code: RowErrorCode;
  value: string;
}

export interface ParsedExport {
  sourceApp: SourceApp;
  /** Oldest first. */
  workouts: ParsedWorkout[];
  rejectedRows: RejectedRow[];
  /** True if a weight or distance had no unit, so that `defaultUnitSystem` was applied. */
  usesDefaultUnits: boolean;
}
