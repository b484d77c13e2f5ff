import type {Amount, SetKind} from '../models/target';
import type {CompletedTask} from './progression';

/** A done task, reduced to what later targets depend on. */
export interface TaskResult extends CompletedTask {
  date: string;
  sessionIndex?: number;
}

// The packed form is part of the stored summary. One result is:
// `date,sessionIndex,effort;sets,<amount>;kind,<amount>;kind,<amount>`.
const RESULT_SEPARATOR = '|';
const ROW_SEPARATOR = ';';
const VALUE_SEPARATOR = ',';
const AMOUNT_FIELDS = ['reps', 'weightKg', 'seconds', 'distanceMeters'] as const;

/** Returns `results`, which must not be empty, as text of about a quarter of their JSON size. */
export function packResults(results: readonly TaskResult[]): string {
  return results.map(packResult).join(RESULT_SEPARATOR);
}

export function unpackResults(text: string): TaskResult[] {
  return text.split(RESULT_SEPARATOR).map(unpackResult);
}

function packResult({date, sessionIndex, effort, target, setLogs}: TaskResult): string {
  const rows = [
    [date, sessionIndex, effort],
    [target.sets, ...AMOUNT_FIELDS.map(field => target[field])],
    ...setLogs.map(set => [set.kind, ...AMOUNT_FIELDS.map(field => set[field])]),
  ];
  // `join` writes an absent value as empty text.
  return rows.map(row => row.join(VALUE_SEPARATOR)).join(ROW_SEPARATOR);
}

function unpackResult(text: string): TaskResult {
  const [headerRow = [], targetRow = [], ...setRows] = text
    .split(ROW_SEPARATOR)
    .map(row => row.split(VALUE_SEPARATOR));
  const [date = '', sessionIndex, effort] = headerRow;
  const [sets, ...targetValues] = targetRow;
  return {
    date,
    sessionIndex: sessionIndex ? Number(sessionIndex) : undefined,
    effort: effort ? Number(effort) : null,
    target: {sets: Number(sets), ...unpackAmount(targetValues)},
    setLogs: setRows.map(([kind, ...values]) => ({kind: kind as SetKind, ...unpackAmount(values)})),
  };
}

function unpackAmount(values: readonly string[]): Amount {
  const amount: Amount = {};
  AMOUNT_FIELDS.forEach((field, index) => {
    if (values[index]) {
      amount[field] = Number(values[index]);
    }
  });
  return amount;
}
