import {MAX_NAME_LENGTH} from '../../models/common';
import {MAX_EFFORT} from '../../models/dailyTask';
import {MAX_REPS, MAX_SECONDS} from '../../models/target';
import type {ColumnName, CsvLayout} from './csvLayout';
import type {LocalTime} from './dateCells';
import {createDateParser} from './dateParser';
import {isDocumentId} from './documentIds';
import {detectConventions, type FileConventions} from './fileConventions';
import {unescapeFormula} from './formulaEscape';
import {RowError} from './importError';
import {memoizeByText, memoizeLastText} from './memoizeByText';
import {
  clampToLimit,
  parseDurationText,
  parseNumberCell,
  parseWorkoutDuration,
} from './numberCells';
import {convertRpeToEffort, parseRowKind, type RowKind} from './setKinds';
import {DISTANCE_UNITS, parseUnitCell, WEIGHT_UNITS} from './unitFactors';

const MAX_RPE = 10;
/** Their values do not recur after the rows of one task, so that a full cache would only cost. */
const TASK_COLUMNS: readonly ColumnName[] = ['taskId', 'startedAt', 'completedAt'];

export type Cells = readonly string[];

/** Returns the value of one column of an aligned row. Throws `RowError` if it is invalid. */
type ColumnReader<T> = (cells: Cells) => T;

/** An absent column reads as an empty cell, and an empty amount as 0. */
export interface ColumnReaders {
  readRowKind: ColumnReader<RowKind>;
  /** Null for an invalid date. */
  readStart: ColumnReader<LocalTime | null>;
  readEnd: ColumnReader<LocalTime | null>;
  readWorkoutName: ColumnReader<string>;
  readWorkoutNote: ColumnReader<string>;
  readWorkoutSeconds: ColumnReader<number | undefined>;
  readExerciseName: ColumnReader<string>;
  /** NaN unless the file numbers this set. */
  readSetNumber: ColumnReader<number>;
  readReps: ColumnReader<number>;
  readWeight: ColumnReader<number>;
  /** Kilograms per unit, if the row or the heading states a unit. */
  readWeightFactor: ColumnReader<number | undefined>;
  readDistance: ColumnReader<number>;
  /** Metres per unit, if the row or the heading states a unit. */
  readDistanceFactor: ColumnReader<number | undefined>;
  readSeconds: ColumnReader<number>;
  readNote: ColumnReader<string>;
  readRpeAsEffort: ColumnReader<number | undefined>;
  readEffort: ColumnReader<number | undefined>;
  readTaskId: ColumnReader<string | undefined>;
  readExerciseId: ColumnReader<string | undefined>;
  readWorkoutId: ColumnReader<string | undefined>;
  readWorkoutTaskId: ColumnReader<string | undefined>;
  readStartedAt: ColumnReader<number | undefined>;
  readCompletedAt: ColumnReader<number | undefined>;
}

/** Returns the readers of one file. Each parses a distinct cell only once. */
export function createColumnReaders(text: string, layout: CsvLayout): ColumnReaders {
  const isOwnExport = layout.sourceApp === 'tickset';
  let conventions: FileConventions | undefined;
  const getConventions = (): FileConventions => (conventions ??= detectConventions(text, layout));
  const parseDate = createDateParser(getConventions);

  function createRawReader<T>(column: ColumnName, parse: (cell: string) => T): ColumnReader<T> {
    const index = layout.columns[column];
    if (index === undefined) {
      const emptyValue = parse('');
      return () => emptyValue;
    }
    const parseOnce = TASK_COLUMNS.includes(column) ? memoizeLastText(parse) : memoizeByText(parse);
    return cells => parseOnce(cells[index] ?? '');
  }

  function createReader<T>(column: ColumnName, parse: (cell: string) => T): ColumnReader<T> {
    return createRawReader(column, cell => parse(cell.trim()));
  }

  function createTextReader<T>(column: ColumnName, parse: (cell: string) => T): ColumnReader<T> {
    return createRawReader(column, cell =>
      parse(isOwnExport ? unescapeFormula(cell) : cell.trim()),
    );
  }

  /** Other apps may write a line break as a literal `\n`. */
  function parseNote(cell: string): string {
    return isOwnExport ? cell : cell.replaceAll('\\n', '\n');
  }

  function parseNumber(cell: string): number {
    return cell === '' ? 0 : parseNumberCell(cell, () => getConventions().decimalSeparator);
  }

  function parseInteger(cell: string, limit: number): number {
    const value = clampToLimit(parseNumber(cell), limit, cell);
    if (!Number.isInteger(value)) {
      throw new RowError('invalidNumber', cell);
    }
    return value;
  }

  function parseSeconds(cell: string): number {
    return clampToLimit(parseDurationText(cell) ?? parseNumber(cell), MAX_SECONDS, cell);
  }

  function parseRpeAsEffort(cell: string): number | undefined {
    const rpe = clampToLimit(parseNumber(cell), MAX_RPE, cell);
    return rpe > 0 ? convertRpeToEffort(rpe) : undefined;
  }

  const kindColumn = layout.columns.setKind === undefined ? 'setOrder' : 'setKind';
  return {
    readRowKind: createReader(kindColumn, parseRowKind),
    readStart: createReader('start', parseDate),
    readEnd: createReader('end', parseDate),
    readWorkoutName: createTextReader('workoutName', cell => cell.slice(0, MAX_NAME_LENGTH)),
    readWorkoutNote: createTextReader('workoutNote', parseNote),
    readWorkoutSeconds: createReader('workoutDuration', parseWorkoutDuration),
    readExerciseName: createTextReader('exerciseName', parseExerciseName),
    readSetNumber: createReader('setOrder', cell => parseInt(cell, 10)),
    readReps: createReader('reps', cell => parseInteger(cell, MAX_REPS)),
    readWeight: createReader('weight', parseNumber),
    readWeightFactor: createReader('weightUnit', cell =>
      cell ? parseUnitCell(WEIGHT_UNITS, cell) : layout.weightFactor,
    ),
    readDistance: createReader('distance', parseNumber),
    readDistanceFactor: createReader('distanceUnit', cell =>
      cell ? parseUnitCell(DISTANCE_UNITS, cell) : layout.distanceFactor,
    ),
    readSeconds: createReader('seconds', parseSeconds),
    readNote: createTextReader('note', parseNote),
    readRpeAsEffort: createReader('rpe', parseRpeAsEffort),
    readEffort: createReader('effort', cell => parseInteger(cell, MAX_EFFORT) || undefined),
    readTaskId: createTextReader('taskId', parseId),
    readExerciseId: createTextReader('exerciseId', parseId),
    readWorkoutId: createTextReader('workoutId', parseId),
    readWorkoutTaskId: createTextReader('workoutTaskId', parseId),
    readStartedAt: createReader('startedAt', parseInstant),
    readCompletedAt: createReader('completedAt', parseInstant),
  };
}

function parseExerciseName(cell: string): string {
  const name = cell.replace(/\s+/g, ' ').trim();
  if (name === '' || name.length > MAX_NAME_LENGTH || name.includes('\uFFFD')) {
    throw new RowError('invalidName', name);
  }
  return name;
}

function parseId(cell: string): string | undefined {
  const id = cell.trim();
  if (id !== '' && !isDocumentId(id)) {
    throw new RowError('invalidId', id);
  }
  return id || undefined;
}

function parseInstant(cell: string): number | undefined {
  const epochMs = Date.parse(cell);
  return epochMs >= 0 ? epochMs : undefined;
}
