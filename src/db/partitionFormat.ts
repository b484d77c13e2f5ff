import type {AnyRecord} from '../models/collections';
import type {Partition} from './partitions';

type Fields = Record<string, unknown>;

/** A partition as a table. Naming each field once saves about 40% of the stored size. */
interface StoredPartition {
  fields: string[];
  /** One row per record, in the order of `fields`. Null is an absent field: no record has nulls. */
  rows: unknown[][];
  /** The indexes of the rows that the server has not accepted. */
  pendingIndexes: number[];
}

export function formatPartition({records, pendingIds}: Partition): string {
  const fieldSet = new Set<string>();
  records.forEach(record => Object.keys(record).forEach(field => fieldSet.add(field)));
  const fields = [...fieldSet];
  const pendingIdSet = new Set(pendingIds);
  const stored: StoredPartition = {
    fields,
    rows: records.map((record: Fields) => fields.map(field => record[field] ?? null)),
    pendingIndexes: records.flatMap(({id}, index) => (pendingIdSet.has(id) ? index : [])),
  };
  return JSON.stringify(stored);
}

function parseRow(fields: readonly string[], row: readonly unknown[]): AnyRecord {
  const record: Fields = {};
  for (let index = 0; index < fields.length; index += 1) {
    if (row[index] !== null) {
      record[fields[index]!] = row[index];
    }
  }
  if (row.length !== fields.length || typeof record.id !== 'string') {
    throw new TypeError(`A row must have ${fields.length} values, including a string id`);
  }
  return record as AnyRecord;
}

/**
 * Returns null for corrupt text. Records were validated when they were written, so only the
 * structure is checked here, which keeps start-up fast.
 */
export function parsePartition(text: string): Partition | null {
  try {
    const {fields, rows, pendingIndexes}: StoredPartition = JSON.parse(text);
    const records = rows.map(row => parseRow(fields, row));
    return {records, pendingIds: pendingIndexes.map(index => records[index]!.id)};
  } catch {
    return null;
  }
}
