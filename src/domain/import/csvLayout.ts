import type {SourceApp} from '../../models/importLog';
import {splitCsvLine, type CsvPosition} from './csvRows';
import {ImportError} from './importError';
import {DISTANCE_UNITS, findUnitFactor, WEIGHT_UNITS} from './unitFactors';
import {splitIntoWords} from './words';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header must start within this many characters; a spreadsheet may add a title above it. */
const HEADER_SEARCH_LENGTH = 4096;

/** Patterns of headings after `splitIntoWords`. A capture group holds the column's unit. */
const COLUMN_HEADINGS = {
  start: /^(?:date|datum|start time)$/,
  end: /^end time$/,
  workoutName: /^(?:workout name|title|nom de l entrainement)$/,
  workoutDuration: /^(?:duration|duration sec|workout duration|dauer|duree)$/,
  workoutNote: /^(?:workout notes|description|workout notizen|notes d entrainement)$/,
  exerciseName: /^(?:exercise|exercise name|exercise title|name der ubung|nom de l exercice)$/,
  category: /^category$/,
  setOrder: /^(?:set order|set index|reihenfolge festlegen|ordre de la serie)$/,
  setKind: /^set type$/,
  weightUnit: /^weight unit$/,
  weight: /^(?:weight|gewicht|poids)(?: (\w+))?$|^(kgs?|lbs?)$/,
  reps: /^(?:reps|wiederh)$/,
  distanceUnit: /^distance unit$/,
  distance: /^(?:distance|entfernung)(?: (\w+))?$|^(km|mi|miles)$/,
  seconds: /^(?:seconds|duration seconds|time|sekunden|secondes)$/,
  rpe: /^rpe$/,
  effort: /^effort$/,
  note: /^(?:notes|exercise notes|comment|notizen)$/,
  startedAt: /^started at$/,
  completedAt: /^completed at$/,
  taskId: /^task id$/,
  exerciseId: /^exercise id$/,
  workoutId: /^workout id$/,
  workoutTaskId: /^workout task id$/,
};
export type ColumnName = keyof typeof COLUMN_HEADINGS;
type ColumnIndexes = Partial<Record<ColumnName, number>>;

const REQUIRED_COLUMNS = [
  ['start', 'Date'],
  ['exerciseName', 'Exercise'],
  ['weight', 'Weight'],
  ['reps', 'Reps'],
] as const;

export interface CsvLayout {
  sourceApp: SourceApp;
  delimiter: string;
  headings: string[];
  columns: ColumnIndexes;
  /** Kilograms per unit, if the weight heading states a unit. */
  weightFactor: number | undefined;
  /** Metres per unit, if the distance heading states a unit. */
  distanceFactor: number | undefined;
  bodyStart: CsvPosition;
}

/** Finds the header of `text`, whose line ends must be `\n`. Throws `ImportError` if none is known. */
export function detectLayout(text: string): CsvLayout {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  let offset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    offset += line.length + 1;
    for (const delimiter of DELIMITERS.filter(candidate => line.includes(candidate))) {
      const layout = readHeader(line, delimiter, {offset, lineNumber: lineIndex + 2});
      if (layout) {
        return layout;
      }
    }
  }
  const firstLine = lines.find(line => line.trim() !== '') ?? '';
  throw new ImportError(/^\s*[{[<]/.test(firstLine) ? 'notCsv' : 'unknownHeader', firstLine);
}

function readHeader(line: string, delimiter: string, bodyStart: CsvPosition): CsvLayout | null {
  const headings = splitCsvLine(line, delimiter);
  const columns: ColumnIndexes = {};
  const unitNames: Partial<Record<ColumnName, string>> = {};
  for (const [index, heading] of headings.entries()) {
    const column = identifyColumn(heading);
    if (column && columns[column.name] === undefined) {
      columns[column.name] = index;
      unitNames[column.name] = column.unitName;
    }
  }

  const sourceApp = identifySourceApp(columns);
  if (!sourceApp) {
    return null;
  }
  const lineNumber = bodyStart.lineNumber - 1;
  const missingColumn = REQUIRED_COLUMNS.find(([name]) => columns[name] === undefined);
  if (missingColumn) {
    throw new ImportError('missingColumn', missingColumn[1], lineNumber);
  }
  const weightFactor = findUnitFactor(WEIGHT_UNITS, unitNames.weight ?? '');
  const distanceFactor = findUnitFactor(DISTANCE_UNITS, unitNames.distance ?? '');
  if ((unitNames.weight && !weightFactor) || (unitNames.distance && !distanceFactor)) {
    throw new ImportError('unknownHeader', line, lineNumber);
  }
  return {sourceApp, delimiter, headings, columns, weightFactor, distanceFactor, bodyStart};
}

function identifyColumn(heading: string): {name: ColumnName; unitName?: string} | null {
  const normalizedHeading = splitIntoWords(heading).join(' ');
  for (const [name, pattern] of Object.entries(COLUMN_HEADINGS)) {
    const match = pattern.exec(normalizedHeading);
    if (match) {
      return {name: name as ColumnName, unitName: match[1] ?? match[2]};
    }
  }
  return null;
}

function identifySourceApp(columns: ColumnIndexes): SourceApp | null {
  const hasColumns = (...names: ColumnName[]): boolean =>
    names.every(name => columns[name] !== undefined);

  if (hasColumns('taskId', 'exerciseId', 'setKind')) {
    return 'tickset';
  }
  if (hasColumns('setKind', 'workoutName')) {
    return 'hevy';
  }
  if (hasColumns('setOrder', 'workoutName')) {
    return 'strong';
  }
  return hasColumns('category', 'exerciseName') ? 'fitnotes' : null;
}

/** Returns the trimmed cell of `column`; empty if the file or the row lacks it. */
export function getCell(cells: readonly string[], layout: CsvLayout, column: ColumnName): string {
  const index = layout.columns[column];
  return index === undefined ? '' : (cells[index] ?? '').trim();
}
