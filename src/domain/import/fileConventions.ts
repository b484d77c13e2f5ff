import {getCell, type CsvLayout} from './csvLayout';
import {readCsvBatches} from './csvRows';
import {splitDateCell, type DateParts} from './dateCells';
import {findDecimalSeparator, type DecimalSeparator} from './numberCells';

const NUMBER_COLUMNS = ['weight', 'reps', 'distance', 'seconds', 'rpe'] as const;

/** What a file's unambiguous cells show about its ambiguous ones. Undefined means undecided. */
export interface FileConventions {
  decimalSeparator: DecimalSeparator | undefined;
  isDayFirst: boolean | undefined;
  monthWords: string[];
}

/** Scans the whole file. Call it only on meeting an ambiguous cell, which most files lack. */
export function detectConventions(text: string, layout: CsvLayout): FileConventions {
  const separators = new Set<DecimalSeparator>();
  const dateCells = new Set<string>();
  for (const {rows} of readCsvBatches(text, layout.delimiter, layout.bodyStart)) {
    for (const cells of rows.map(row => row.cells ?? [])) {
      dateCells.add(getCell(cells, layout, 'start'));
      for (const column of NUMBER_COLUMNS) {
        const separator = findDecimalSeparator(getCell(cells, layout, column));
        if (separator) {
          separators.add(separator);
        }
      }
    }
  }
  // A locale with decimal commas does not separate fields with commas.
  if (separators.size === 0 && layout.delimiter === ',') {
    separators.add('.');
  }

  const dates = [...dateCells].flatMap(cell => splitDateCell(cell) ?? []);
  const monthWords = dates.flatMap(parts => (parts.kind === 'named' ? parts.monthWord : []));
  return {
    decimalSeparator: separators.size === 1 ? [...separators][0] : undefined,
    isDayFirst: detectDayFirst(dates),
    monthWords: [...new Set(monthWords)],
  };
}

function detectDayFirst(dates: readonly DateParts[]): boolean | undefined {
  const hasDayFirst = dates.some(parts => parts.kind === 'unordered' && parts.first > 12);
  const hasMonthFirst = dates.some(parts => parts.kind === 'unordered' && parts.second > 12);
  return hasDayFirst === hasMonthFirst ? undefined : hasDayFirst;
}
