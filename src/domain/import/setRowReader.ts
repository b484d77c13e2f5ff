import {MAX_NAME_LENGTH} from '../../models/common';
import {MAX_EFFORT} from '../../models/dailyTask';
import type {UnitSystem} from '../../models/profile';
import {
  MAX_DISTANCE_METERS,
  MAX_REPS,
  MAX_SECONDS,
  MAX_WEIGHT_KG,
  type SetKind,
  type SetLog,
} from '../../models/target';
import {convertToKg, convertToMeters, roundToStep} from '../units';
import {getCell, type ColumnName, type CsvLayout} from './csvLayout';
import type {LocalTime} from './dateCells';
import {createDateReader, type DateReader} from './dateReader';
import {isDocumentId} from './documentIds';
import {detectConventions, type FileConventions} from './fileConventions';
import {unescapeFormula} from './formulaEscape';
import {RowError} from './importError';
import {memoizeByText} from './memoizeByText';
import {parseDurationText, parseNumberCell, parseWorkoutDuration} from './numberCells';
import type {TaskIdentity} from './parsedExport';
import {convertRpeToEffort, parseRowKind, type RowKind} from './setKinds';
import {DISTANCE_UNITS, parseUnitCell, WEIGHT_UNITS} from './unitFactors';

const MAX_RPE = 10;
/** A value at its limit may exceed it by this much after a unit conversion. */
const LIMIT_TOLERANCE = 0.001;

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

type Cells = readonly string[];

/** Converts the aligned rows of one file to validated values in stored units. */
export class SetRowReader {
  /** True once a value without a unit has been read. */
  usesDefaultUnits = false;
  private readonly layout: CsvLayout;
  private readonly options: ParseOptions;
  private readonly readDate: DateReader;
  private readonly parseNumber: (cell: string) => number;
  private readonly parseRowKind = memoizeByText(parseRowKind);
  private readonly parseWorkoutDuration = memoizeByText(parseWorkoutDuration);
  private readonly normalizeName = memoizeByText(normalizeExerciseName);
  private readonly parseWeightUnit = memoizeByText(cell => parseUnitCell(WEIGHT_UNITS, cell));
  private readonly parseDistanceUnit = memoizeByText(cell => parseUnitCell(DISTANCE_UNITS, cell));

  constructor(text: string, layout: CsvLayout, options: ParseOptions) {
    let conventions: FileConventions | undefined;
    const getConventions = (): FileConventions => (conventions ??= detectConventions(text, layout));
    this.layout = layout;
    this.options = options;
    this.readDate = createDateReader(getConventions);
    this.parseNumber = memoizeByText(cell =>
      parseNumberCell(cell, () => getConventions().decimalSeparator),
    );
  }

  /** Returns null for a rest row. Throws `RowError` for an invalid row. */
  readRow(cells: Cells, lineNumber: number): SetRow | null {
    const rowKind = this.readRowKind(cells);
    if (rowKind === 'rest') {
      return null;
    }
    const start = this.readStart(cells, lineNumber);
    return {
      start,
      workoutName: this.readText(cells, 'workoutName').slice(0, MAX_NAME_LENGTH),
      workoutNote: this.readNote(cells, 'workoutNote'),
      durationSeconds: this.readWorkoutDuration(cells, start, lineNumber),
      exerciseName: this.normalizeName(this.readText(cells, 'exerciseName')),
      setNumber: parseInt(this.readCell(cells, 'setOrder'), 10),
      setLog: rowKind === 'note' ? null : this.readSetLog(cells, rowKind),
      note: this.readNote(cells, 'note'),
      effort: this.readEffort(cells),
      identity: this.layout.sourceApp === 'tickset' ? this.readIdentity(cells) : undefined,
    };
  }

  private readCell(cells: Cells, column: ColumnName): string {
    return getCell(cells, this.layout, column).trim();
  }

  private readText(cells: Cells, column: ColumnName): string {
    return this.layout.sourceApp === 'tickset'
      ? unescapeFormula(getCell(cells, this.layout, column))
      : this.readCell(cells, column);
  }

  /** Other apps may write a line break as a literal `\n`. */
  private readNote(cells: Cells, column: ColumnName): string {
    const note = this.readText(cells, column);
    return note === '' || this.layout.sourceApp === 'tickset' ? note : note.replaceAll('\\n', '\n');
  }

  private readRowKind(cells: Cells): RowKind {
    const column = this.layout.columns.setKind === undefined ? 'setOrder' : 'setKind';
    return this.parseRowKind(this.readCell(cells, column));
  }

  private readStart(cells: Cells, lineNumber: number): LocalTime {
    const cell = this.readCell(cells, 'start');
    const start = this.readDate(cell, lineNumber);
    if (!start) {
      throw new RowError('invalidDate', cell);
    }
    if (this.options.latestDate && start.date > this.options.latestDate) {
      throw new RowError('futureDate', cell);
    }
    return start;
  }

  /** An unreadable duration is left out, since the row's set does not depend on it. */
  private readWorkoutDuration(
    cells: Cells,
    start: LocalTime,
    lineNumber: number,
  ): number | undefined {
    const end = this.readDate(this.readCell(cells, 'end'), lineNumber);
    if (end) {
      return end.epochMs >= start.epochMs ? (end.epochMs - start.epochMs) / 1000 : undefined;
    }
    const cell = this.readCell(cells, 'workoutDuration');
    return cell === '' ? undefined : this.parseWorkoutDuration(cell);
  }

  /** Exports write 0 for an absent value, so zeros are left out. */
  private readSetLog(cells: Cells, kind: SetKind): SetLog {
    const setLog: SetLog = {kind};
    const reps = this.readInteger(cells, 'reps', MAX_REPS);
    if (reps > 0) {
      setLog.reps = reps;
    }
    const weight = this.readNumber(cells, 'weight');
    if (weight > 0) {
      const unit = this.readCell(cells, 'weightUnit');
      const factor = unit ? this.parseWeightUnit(unit) : this.layout.weightFactor;
      const weightKg = factor ? weight * factor : convertToKg(weight, this.applyDefaultUnits());
      setLog.weightKg = this.checkLimit(cells, 'weight', weightKg, MAX_WEIGHT_KG);
    }
    const distance = this.readNumber(cells, 'distance');
    if (distance > 0) {
      const unit = this.readCell(cells, 'distanceUnit');
      const factor = unit ? this.parseDistanceUnit(unit) : this.layout.distanceFactor;
      const meters = factor
        ? roundToStep(distance * factor, 0.001)
        : convertToMeters(distance, this.applyDefaultUnits());
      setLog.distanceMeters = this.checkLimit(cells, 'distance', meters, MAX_DISTANCE_METERS);
    }
    const seconds =
      parseDurationText(this.readCell(cells, 'seconds')) ?? this.readNumber(cells, 'seconds');
    if (seconds > 0) {
      setLog.seconds = this.checkLimit(cells, 'seconds', seconds, MAX_SECONDS);
    }
    return setLog;
  }

  private applyDefaultUnits(): UnitSystem {
    this.usesDefaultUnits = true;
    return this.options.defaultUnitSystem;
  }

  private readEffort(cells: Cells): number | undefined {
    const rpe = this.checkLimit(cells, 'rpe', this.readNumber(cells, 'rpe'), MAX_RPE);
    return rpe > 0
      ? convertRpeToEffort(rpe)
      : this.readInteger(cells, 'effort', MAX_EFFORT) || undefined;
  }

  /** Returns 0 for an empty cell. */
  private readNumber(cells: Cells, column: ColumnName): number {
    const cell = this.readCell(cells, column);
    return cell === '' ? 0 : this.parseNumber(cell);
  }

  private readInteger(cells: Cells, column: ColumnName, limit: number): number {
    const value = this.checkLimit(cells, column, this.readNumber(cells, column), limit);
    if (!Number.isInteger(value)) {
      throw new RowError('invalidNumber', this.readCell(cells, column));
    }
    return value;
  }

  private checkLimit(cells: Cells, column: ColumnName, value: number, limit: number): number {
    if (!(value <= limit + LIMIT_TOLERANCE)) {
      throw new RowError('outOfRange', this.readCell(cells, column));
    }
    return Math.min(value, limit);
  }

  private readIdentity(cells: Cells): TaskIdentity {
    return {
      taskId: this.readId(cells, 'taskId'),
      exerciseId: this.readId(cells, 'exerciseId'),
      workoutId: this.readId(cells, 'workoutId'),
      workoutTaskId: this.readId(cells, 'workoutTaskId'),
      startedAt: this.readInstant(cells, 'startedAt'),
      completedAt: this.readInstant(cells, 'completedAt'),
    };
  }

  private readId(cells: Cells, column: ColumnName): string | undefined {
    const id = this.readText(cells, column).trim();
    if (id !== '' && !isDocumentId(id)) {
      throw new RowError('invalidId', id);
    }
    return id || undefined;
  }

  private readInstant(cells: Cells, column: ColumnName): number | undefined {
    const epochMs = Date.parse(this.readCell(cells, column));
    return epochMs >= 0 ? epochMs : undefined;
  }
}

function normalizeExerciseName(cell: string): string {
  const name = cell.replace(/\s+/g, ' ').trim();
  if (name === '' || name.length > MAX_NAME_LENGTH || name.includes('\uFFFD')) {
    throw new RowError('invalidName', name);
  }
  return name;
}
