import type {UnitSystem} from '../../models/profile';
import {MAX_SETS, type Amount, type SetKind, type SetLog} from '../../models/target';
import {formatAmountInput, parseAmountInput, type InputError} from '../amountInput';
import {createRandomId} from '../ids';
import {isCountedSet} from '../sets';
import type {SetColumn} from './setColumns';

/** A logged or a pending set on screen. */
export interface SetRow {
  key: string;
  /** The stored values of a logged set, or the prefilled values of a pending one. */
  set: SetLog;
  isLogged: boolean;
  /** Text that has been typed and not yet stored. */
  edits: Partial<Record<keyof Amount, string>>;
  error?: InputError & {column: SetColumn};
}

export function createSetRow(set: SetLog, isLogged = false): SetRow {
  return {key: createRandomId(), set, isLogged, edits: {}};
}

/** Returns the rows for `setLogs`, followed by the `prefilledSets` that are still to do. */
export function createSetRows(
  setLogs: readonly SetLog[],
  prefilledSets: readonly SetLog[],
): SetRow[] {
  let pendingRows = prefilledSets.map(set => createSetRow(set));
  for (const set of setLogs) {
    const index = pendingRows.findIndex(row => getSetCategory(row.set) === getSetCategory(set));
    const prefilledRow = pendingRows[index];
    if (prefilledRow) {
      pendingRows = carryWeightForward(pendingRows.slice(index + 1), prefilledRow.set, set);
    }
  }
  return [...setLogs.map(set => createSetRow(set, true)), ...pendingRows].slice(0, MAX_SETS);
}

export function getLoggedSets(rows: readonly SetRow[]): SetLog[] {
  return rows.filter(row => row.isLogged).map(row => row.set);
}

/** Returns the unticked rows that finishing must ask about: counted sets and typed values. */
export function getPendingRows(rows: readonly SetRow[]): SetRow[] {
  return rows.filter(row => !row.isLogged && (isCountedSet(row.set) || hasEdits(row)));
}

/** Returns the row to do next. Rows before the last logged one come last: they were passed over. */
export function findNextRow(rows: readonly SetRow[]): SetRow | undefined {
  const lastLoggedIndex = rows.map(row => row.isLogged).lastIndexOf(true);
  return rows[lastLoggedIndex + 1] ?? getPendingRows(rows)[0];
}

export function hasEdits(row: SetRow): boolean {
  return Object.keys(row.edits).length > 0;
}

export function getRowText(row: SetRow, {field, input}: SetColumn, unitSystem: UnitSystem): string {
  return row.edits[field] ?? formatAmountInput(input, row.set[field], unitSystem);
}

/** Returns the weight that `row` shows; undefined if it is empty or invalid. */
export function getRowWeightKg({set, edits}: SetRow, unitSystem: UnitSystem): number | undefined {
  return edits.weightKg === undefined
    ? set.weightKg
    : parseAmountInput('weightKg', edits.weightKg, unitSystem).value;
}

/** Returns the duration that a timed `row` shows; undefined if it is invalid or not timed. */
export function getRowSeconds(
  row: SetRow,
  columns: readonly SetColumn[],
  unitSystem: UnitSystem,
): number | undefined {
  const column = columns.find(({field, isOptional}) => field === 'seconds' && !isOptional);
  return (
    column &&
    parseAmountInput(column.input, getRowText(row, column, unitSystem), unitSystem, row.set.seconds)
      .value
  );
}

/**
 * Returns `rows` with those in `keys` parsed and logged. A row with invalid text gets an `error`
 * instead, and keeps its text.
 */
export function logSetRows(
  rows: readonly SetRow[],
  keys: readonly string[],
  columns: readonly SetColumn[],
  unitSystem: UnitSystem,
): SetRow[] {
  let result = [...rows];
  for (const [index, {key}] of rows.entries()) {
    const row = result[index];
    if (row && keys.includes(key)) {
      const loggedRow = parseSetRow(row, columns, unitSystem);
      const laterRows = carryWeightForward(result.slice(index + 1), row.set, loggedRow.set);
      result = [...result.slice(0, index), loggedRow, ...laterRows];
    }
  }
  return result;
}

/** Returns the position of the set at `index` among the sets of its category, from 0. */
export function getCategoryIndex(sets: readonly SetLog[], index: number): number {
  const categories = sets.map(getSetCategory);
  return categories.slice(0, index).filter(category => category === categories[index]).length;
}

/** Returns the set of `lastSets` that corresponds to the set at `index` of `sets`. */
export function findMatchingSet(
  sets: readonly SetLog[],
  index: number,
  lastSets: readonly SetLog[],
): SetLog | undefined {
  const category = sets.map(getSetCategory)[index];
  return lastSets.filter(set => getSetCategory(set) === category)[getCategoryIndex(sets, index)];
}

function getSetCategory(set: SetLog): SetKind {
  return isCountedSet(set) ? 'working' : set.kind;
}

function parseSetRow(row: SetRow, columns: readonly SetColumn[], unitSystem: UnitSystem): SetRow {
  const set = {...row.set};
  for (const column of columns) {
    const text = getRowText(row, column, unitSystem);
    if (column.isOptional && text.trim() === '') {
      delete set[column.field];
      continue;
    }
    const {value, error} = parseAmountInput(column.input, text, unitSystem, row.set[column.field]);
    if (error) {
      return {...row, error: {...error, column}};
    }
    set[column.field] = value;
  }
  return {key: row.key, set, isLogged: true, edits: {}};
}

/** Gives a changed weight to the pending sets that were prefilled with the same weight. */
function carryWeightForward(
  rows: readonly SetRow[],
  prefilledSet: SetLog,
  loggedSet: SetLog,
): SetRow[] {
  const {weightKg} = loggedSet;
  const hasChanged = isCountedSet(loggedSet) && weightKg !== prefilledSet.weightKg;
  return rows.map(row =>
    hasChanged &&
    !row.isLogged &&
    isCountedSet(row.set) &&
    row.set.weightKg === prefilledSet.weightKg
      ? {...row, set: {...row.set, weightKg}, error: undefined}
      : row,
  );
}
