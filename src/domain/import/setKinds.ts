import type {SetKind} from '../../models/target';
import {RowError} from './importError';
import {splitIntoWords} from './words';

/** `rest` and `note` are Strong's rows that are not sets. */
export type RowKind = SetKind | 'rest' | 'note';

const SET_NUMBER = /^\d*([.,]0+)?$/;

const ROW_KINDS: readonly (readonly [RegExp, RowKind])[] = [
  [/^(normal|working)$/, 'working'],
  [/^(w|warmup)$/, 'warmup'],
  [/^(d|drop|dropset)$/, 'drop'],
  // `É` is for the French échec.
  [/^(f|e|failure)$/, 'failure'],
  [/^(resttimer|ruhezeit)$/, 'rest'],
  [/^note$/, 'note'],
];

/** Parses a trimmed set type or set order cell. Throws `RowError`. */
export function parseRowKind(cell: string): RowKind {
  if (SET_NUMBER.test(cell)) {
    return 'working';
  }
  const label = splitIntoWords(cell).join('');
  const rowKind = ROW_KINDS.find(([pattern]) => pattern.test(label))?.[1];
  if (!rowKind) {
    throw new RowError('unknownSetKind', cell);
  }
  return rowKind;
}

/** The lowest RPE of efforts 2 to 5. */
const EFFORT_THRESHOLDS = [5, 7, 8.5, 9.5];

/** Maps a rate of perceived exertion, from 1 to 10, to an effort from 1 to 5. */
export function convertRpeToEffort(rpe: number): number {
  return 1 + EFFORT_THRESHOLDS.filter(threshold => rpe >= threshold).length;
}
