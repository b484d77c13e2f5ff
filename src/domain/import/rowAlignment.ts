import type {CsvLayout} from './csvLayout';
import {RowError} from './importError';

const NUMBER_OR_BLANK = /^[\d\s.,]*$/;

/** Returns true for a blank row, and for a repeated header as in two concatenated exports. */
export function isFillerRow(cells: readonly string[], {headings}: CsvLayout): boolean {
  return (
    cells.every(cell => cell.trim() === '') ||
    headings.every((heading, index) => heading === cells[index]?.replace('\uFEFF', ''))
  );
}

/** Returns `cells` in the positions of the header. Throws `RowError` if they do not fit it. */
export function alignRow(cells: string[], layout: CsvLayout): string[] {
  const alignedCells = layout.sourceApp === 'fitnotes' ? joinSplitName(cells, layout) : cells;
  if (hasSurplusCells(alignedCells, layout) || hasMissingCells(alignedCells, layout)) {
    throw new RowError('fieldCount', cells.join(layout.delimiter));
  }
  return alignedCells;
}

/** An empty surplus cell counts too: an unquoted `62,5` shifts an empty last cell out of the row. */
function hasSurplusCells(cells: readonly string[], {headings}: CsvLayout): boolean {
  return cells.length > headings.length;
}

/** A short row is complete only if it is what remains after removing its trailing empty cells. */
function hasMissingCells(cells: readonly string[], {headings, columns}: CsvLayout): boolean {
  const hasAllColumns = cells.length >= headings.length || headings[cells.length] === '';
  const lastRequiredIndex = Math.max(columns.weight ?? 0, columns.reps ?? 0);
  return !hasAllColumns && (cells.at(-1) === '' || cells.length <= lastRequiredIndex);
}

/**
 * FitNotes does not quote commas in exercise names. The name extends to the category, which is the
 * last text cell before the weight. A surplus cell elsewhere leaves the row unchanged.
 */
function joinSplitName(cells: string[], {columns, headings}: CsvLayout): string[] {
  const {exerciseName: nameIndex = 0, weight: weightIndex = 0} = columns;
  const surplusCount = cells.length - 1 - headings.findLastIndex(heading => heading !== '');
  if (surplusCount <= 0 || weightIndex !== nameIndex + 2) {
    return cells;
  }
  const shift = cells
    .slice(weightIndex, weightIndex + surplusCount + 1)
    .findIndex(cell => NUMBER_OR_BLANK.test(cell));
  if (shift <= 0) {
    return cells;
  }
  const nameCellCount = shift + 1;
  const name = cells.slice(nameIndex, nameIndex + nameCellCount).join(',');
  return [...cells.slice(0, nameIndex), name, ...cells.slice(nameIndex + nameCellCount)];
}
