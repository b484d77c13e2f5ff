import Papa from 'papaparse';
import {ImportError} from './importError';

/** The characters tokenised per batch, and therefore the maximum length of a row. */
const WINDOW_LENGTH = 64 * 1024;
/** Each malformed row restarts the tokeniser, so this bounds the running time. */
const MAX_MALFORMED_ROWS = 500;

export interface CsvPosition {
  offset: number;
  lineNumber: number;
}

export interface CsvRow {
  lineNumber: number;
  /** Null if the row's quoting is malformed. */
  cells: string[] | null;
}

export interface CsvBatch {
  rows: CsvRow[];
  end: CsvPosition;
}

export function splitCsvLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, {delimiter, newline: '\n'}).data[0] ?? [];
}

/**
 * Yields the rows of `text`, whose line ends must be `\n`, in batches of bounded size. A row with
 * an unterminated quote consumes only its first line, so that the rows after it are still read.
 */
export function* readCsvBatches(
  text: string,
  delimiter: string,
  start: CsvPosition,
): Generator<CsvBatch> {
  let position = start;
  let malformedCount = 0;
  while (position.offset < text.length) {
    let batch = readBatch(text, delimiter, position);
    if (batch.rows.length === 0) {
      malformedCount += 1;
      if (malformedCount > MAX_MALFORMED_ROWS) {
        throw new ImportError('tooManyBadRows', '', position.lineNumber);
      }
      batch = skipMalformedLine(text, position);
    }
    position = batch.end;
    yield batch;
  }
}

/** Returns the rows from `start` up to the first that is malformed or cut by the window's end. */
function readBatch(text: string, delimiter: string, start: CsvPosition): CsvBatch {
  const window = text.slice(start.offset, start.offset + WINDOW_LENGTH);
  const isLastWindow = start.offset + window.length === text.length;
  const {data, errors} = Papa.parse<string[]>(window, {delimiter, newline: '\n'});
  const lineStarts = listLineStarts(window);
  const hasMultiLineRow = lineStarts.length !== data.length;
  const errorCodesByRow = new Map(errors.map(({row, code}) => [row, code]));
  const completeRows = isLastWindow ? data : data.slice(0, -1);

  const rows: CsvRow[] = [];
  let lineIndex = 0;
  for (const cells of completeRows) {
    const lineCount = hasMultiLineRow ? listLineStarts(cells.join('')).length : 1;
    const errorCode = errorCodesByRow.get(rows.length);
    // An unescaped quote is harmless if its field still ends on the same line.
    if (errorCode === 'MissingQuotes' || (errorCode && lineCount > 1)) {
      break;
    }
    rows.push({lineNumber: start.lineNumber + lineIndex, cells});
    lineIndex += lineCount;
  }
  const offset = start.offset + (lineStarts[lineIndex] ?? window.length);
  return {rows, end: {offset, lineNumber: start.lineNumber + lineIndex}};
}

function skipMalformedLine(text: string, {offset, lineNumber}: CsvPosition): CsvBatch {
  const breakIndex = text.indexOf('\n', offset);
  return {
    rows: [{lineNumber, cells: null}],
    end: {offset: breakIndex === -1 ? text.length : breakIndex + 1, lineNumber: lineNumber + 1},
  };
}

function listLineStarts(text: string): number[] {
  const offsets = [0];
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    offsets.push(index + 1);
  }
  return offsets;
}
