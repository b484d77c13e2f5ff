/**
 * Text that a spreadsheet would evaluate, for Papa Parse to prefix with an apostrophe. Text whose
 * own apostrophes precede such a character is included, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
