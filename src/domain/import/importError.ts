export const MAX_FILE_BYTES = 25_000_000;

const FILE_ERROR_MESSAGES = {
  tooLarge: `File size exceeds ${MAX_FILE_BYTES} bytes`,
  empty: 'File is empty',
  notText: 'File is not UTF-8 text',
  notCsv: 'File is JSON or markup, expected CSV',
  unknownHeader: 'Header is not that of a Strong, Hevy, FitNotes or Tickset export',
  missingColumn: 'Header lacks a required column',
  ambiguousDate: 'Day and month of date are ambiguous, expected YYYY-MM-DD',
  tooManyBadRows: 'Count of unreadable rows exceeds the limit',
  differentFile: 'File size differs from that of the interrupted import',
  notBackup: 'File is not a Tickset JSON backup',
  newerBackup: 'Backup version is not supported',
  damagedBackup: 'Backup is truncated or has an invalid record',
};
export type FileErrorCode = keyof typeof FILE_ERROR_MESSAGES;

const ROW_ERROR_MESSAGES = {
  malformedQuotes: 'Quoted field is not terminated',
  fieldCount: 'Field count differs from that of the header',
  invalidDate: 'Date is invalid',
  futureDate: 'Date is in the future',
  invalidName: 'Exercise name is empty, too long or not UTF-8',
  invalidId: 'Record id is not a valid document id',
  invalidNumber: 'Value is not a valid non-negative number',
  ambiguousNumber: 'Separator could be a decimal or a thousands separator',
  outOfRange: 'Value exceeds the limit of its column',
  unknownUnit: 'Unit is unknown',
  unknownSetKind: 'Set type is unknown',
};
export type RowErrorCode = keyof typeof ROW_ERROR_MESSAGES;

const MAX_VALUE_LENGTH = 60;

/** A fault that makes the whole file unusable. The only error type that the parsers throw. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: FileErrorCode;
  /** The offending text, truncated for display. */
  readonly value: string;
  readonly lineNumber: number | undefined;

  constructor(code: FileErrorCode, value = '', lineNumber?: number) {
    const location = lineNumber === undefined ? '' : ` (line ${lineNumber})`;
    super(formatMessage(FILE_ERROR_MESSAGES[code], value) + location);
    this.code = code;
    this.value = value.slice(0, MAX_VALUE_LENGTH);
    this.lineNumber = lineNumber;
  }
}

/** A fault in one row. The parser lists the row as rejected and continues. */
export class RowError extends Error {
  override readonly name = 'RowError';
  readonly code: RowErrorCode;
  /** The offending text, truncated for display. */
  readonly value: string;

  constructor(code: RowErrorCode, value = '') {
    super(formatMessage(ROW_ERROR_MESSAGES[code], value));
    this.code = code;
    this.value = value.slice(0, MAX_VALUE_LENGTH);
  }
}

function formatMessage(description: string, value: string): string {
  return value ? `${description}: "${value.slice(0, MAX_VALUE_LENGTH)}"` : description;
}
