import type {UnitSystem} from '../../models/profile';
import {MAX_DISTANCE_METERS, MAX_WEIGHT_KG, type SetKind, type SetLog} from '../../models/target';
import {convertToKg, convertToMeters, roundToStep} from '../units';
import {createColumnReaders, type Cells, type ColumnReaders} from './columnReaders';
import {getCell, type CsvLayout} from './csvLayout';
import type {LocalTime} from './dateCells';
import {RowError} from './importError';
import {clampToLimit} from './numberCells';
import type {TaskIdentity} from './parsedExport';

export interface ParseOptions {
  /** Applies only to weights and distances for which the file states no unit. */
  defaultUnitSystem: UnitSystem;
  /** Rows with a later date are rejected. */
  latestDate?: string;
}

export interface SetRow {
  start: LocalTime;
  workoutName: string;
  workoutNote: string;
  durationSeconds: number | undefined;
  exerciseName: string;
  /** NaN unless the file numbers this set. */
  setNumber: number;
  /** Null for a row that holds only a note. */
  setLog: SetLog | null;
  note: string;
  effort: number | undefined;
  identity: TaskIdentity | undefined;
}

/** Converts the aligned rows of one file to validated values in stored units. */
export class SetRowReader {
  /** True once a value without a unit has been read. */
  usesDefaultUnits = false;
  private readonly layout: CsvLayout;
  private readonly options: ParseOptions;
  private readonly columns: ColumnReaders;

  constructor(text: string, layout: CsvLayout, options: ParseOptions) {
    this.layout = layout;
    this.options = options;
    this.columns = createColumnReaders(text, layout);
  }

  /** Returns null for a rest row. Throws `RowError` for an invalid row. */
  readRow(cells: Cells): SetRow | null {
    const {columns} = this;
    const rowKind = columns.readRowKind(cells);
    if (rowKind === 'rest') {
      return null;
    }
    const start = this.readStart(cells);
    return {
      start,
      workoutName: columns.readWorkoutName(cells),
      workoutNote: columns.readWorkoutNote(cells),
      durationSeconds: this.readWorkoutDuration(cells, start),
      exerciseName: columns.readExerciseName(cells),
      setNumber: columns.readSetNumber(cells),
      setLog: rowKind === 'note' ? null : this.readSetLog(cells, rowKind),
      note: columns.readNote(cells),
      effort: columns.readRpeAsEffort(cells) ?? columns.readEffort(cells),
      identity: this.layout.sourceApp === 'tickset' ? this.readIdentity(cells) : undefined,
    };
  }

  private readStart(cells: Cells): LocalTime {
    const start = this.columns.readStart(cells);
    if (!start) {
      throw new RowError('invalidDate', getCell(cells, this.layout, 'start'));
    }
    if (this.options.latestDate && start.date > this.options.latestDate) {
      throw new RowError('futureDate', getCell(cells, this.layout, 'start'));
    }
    return start;
  }

  /** An unreadable duration is left out, since the row's set does not depend on it. */
  private readWorkoutDuration(cells: Cells, start: LocalTime): number | undefined {
    const end = this.columns.readEnd(cells);
    if (end) {
      return end.epochMs >= start.epochMs ? (end.epochMs - start.epochMs) / 1000 : undefined;
    }
    return this.columns.readWorkoutSeconds(cells);
  }

  /** Exports write 0 for an absent value, so zeros are left out. */
  private readSetLog(cells: Cells, kind: SetKind): SetLog {
    const setLog: SetLog = {kind};
    const reps = this.columns.readReps(cells);
    if (reps > 0) {
      setLog.reps = reps;
    }
    const weight = this.columns.readWeight(cells);
    if (weight > 0) {
      setLog.weightKg = this.convertWeight(weight, cells);
    }
    const distance = this.columns.readDistance(cells);
    if (distance > 0) {
      setLog.distanceMeters = this.convertDistance(distance, cells);
    }
    const seconds = this.columns.readSeconds(cells);
    if (seconds > 0) {
      setLog.seconds = seconds;
    }
    return setLog;
  }

  private convertWeight(weight: number, cells: Cells): number {
    const factor = this.columns.readWeightFactor(cells);
    const weightKg = factor ? weight * factor : convertToKg(weight, this.applyDefaultUnits());
    return clampToLimit(weightKg, MAX_WEIGHT_KG, getCell(cells, this.layout, 'weight'));
  }

  private convertDistance(distance: number, cells: Cells): number {
    const factor = this.columns.readDistanceFactor(cells);
    const meters = factor
      ? roundToStep(distance * factor, 0.001)
      : convertToMeters(distance, this.applyDefaultUnits());
    return clampToLimit(meters, MAX_DISTANCE_METERS, getCell(cells, this.layout, 'distance'));
  }

  private applyDefaultUnits(): UnitSystem {
    this.usesDefaultUnits = true;
    return this.options.defaultUnitSystem;
  }

  private readIdentity(cells: Cells): TaskIdentity {
    const {columns} = this;
    return {
      taskId: columns.readTaskId(cells),
      exerciseId: columns.readExerciseId(cells),
      workoutId: columns.readWorkoutId(cells),
      workoutTaskId: columns.readWorkoutTaskId(cells),
      startedAt: columns.readStartedAt(cells),
      completedAt: columns.readCompletedAt(cells),
    };
  }
}
