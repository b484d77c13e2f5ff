import {detectLayout} from './csvLayout';
import {readCsvBatches, type CsvRow} from './csvRows';
import {ImportError, RowError} from './importError';
import type {ParsedExport, RejectedRow} from './parsedExport';
import {alignRow, isFillerRow} from './rowAlignment';
import {SetRowReader, type ParseOptions} from './setRowReader';
import {WorkoutCollector} from './workoutCollector';

const MAX_REJECTED_ROWS = 50_000;

/**
 * Parses a Strong, Hevy, FitNotes or Tickset export. Every set row is either in `workouts` or in
 * `rejectedRows`. Throws `ImportError` if `text` is no known export.
 */
export function parseWorkoutCsv(text: string, options: ParseOptions): ParsedExport {
  const steps = parseWorkoutCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** As `parseWorkoutCsv`, but yields the fraction parsed so that the caller can render progress. */
export function* parseWorkoutCsvInSteps(
  fileText: string,
  options: ParseOptions,
): Generator<number, ParsedExport> {
  const text = normalizeText(fileText);
  const layout = detectLayout(text);
  const reader = new SetRowReader(text, layout, options);
  const collector = new WorkoutCollector(layout.columns.setOrder !== undefined);
  const rejectedRows: RejectedRow[] = [];

  function collectRow({cells}: CsvRow): void {
    if (!cells) {
      throw new RowError('malformedQuotes');
    }
    const setRow = isFillerRow(cells, layout) ? null : reader.readRow(alignRow(cells, layout));
    if (setRow) {
      collector.addRow(setRow);
    }
  }

  for (const {rows, end} of readCsvBatches(text, layout.delimiter, layout.bodyStart)) {
    for (const row of rows) {
      try {
        collectRow(row);
      } catch (error) {
        if (error instanceof ImportError) {
          // A cell parser does not know its line.
          throw new ImportError(error.code, error.value, error.lineNumber ?? row.lineNumber);
        }
        if (!(error instanceof RowError)) {
          throw error;
        }
        const {message: reason, code, value} = error;
        rejectedRows.push({lineNumber: row.lineNumber, reason, code, value});
      }
    }
    if (rejectedRows.length > MAX_REJECTED_ROWS) {
      throw new ImportError('tooManyBadRows', '', rejectedRows[0]?.lineNumber);
    }
    yield end.offset / text.length;
  }

  return {
    sourceApp: layout.sourceApp,
    workouts: collector.listWorkouts(),
    rejectedRows,
    usesDefaultUnits: reader.usesDefaultUnits,
  };
}

/** Removes a byte order mark and unifies line ends, because Papa Parse expects one kind per file. */
function normalizeText(text: string): string {
  if (text.trim() === '') {
    throw new ImportError('empty');
  }
  if (text.includes('\0')) {
    throw new ImportError('notText');
  }
  return text
    .replace(/^\uFEFF/, '')
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n');
}
