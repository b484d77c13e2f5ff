import type {Exercise} from '../../models/exercise';
import type {SetLog} from '../../models/target';
import {addSetsToBests, type PersonalBests} from '../personalBests';

export type RecordKind = keyof PersonalBests;

export interface PersonalRecord {
  kind: RecordKind;
  value: number;
}

/** Smaller than any real step, and larger than the error of a unit conversion. */
const RECORD_MARGIN = 0.01;

/** Returns the records of `exercise` that `bests` holds. */
export function listRecords(
  bests: PersonalBests,
  exercise: Exercise | undefined,
): PersonalRecord[] {
  return getRecordKinds(exercise).flatMap(kind => {
    const value = bests[kind];
    return value === undefined ? [] : [{kind, value}];
  });
}

/** Returns the records that `setLogs` break. The first value of a kind breaks nothing. */
export function findNewRecords(
  bests: PersonalBests,
  setLogs: readonly SetLog[],
  exercise: Exercise | undefined,
): PersonalRecord[] {
  return listRecords(addSetsToBests(bests, setLogs), exercise).filter(({kind, value}) => {
    const gain = (value - (bests[kind] ?? value)) * (kind === 'lowestWeightKg' ? -1 : 1);
    return gain > RECORD_MARGIN;
  });
}

/** Returns the sets of `setLogs` that broke a record when they were logged. */
export function findRecordSets(
  bests: PersonalBests | undefined,
  setLogs: readonly SetLog[],
  exercise: Exercise | undefined,
): SetLog[] {
  if (!bests) {
    return [];
  }
  return setLogs.filter(
    (set, index) =>
      findNewRecords(addSetsToBests(bests, setLogs.slice(0, index)), [set], exercise).length > 0,
  );
}

function getRecordKinds(exercise: Exercise | undefined): RecordKind[] {
  if (exercise?.isAssisted) {
    return ['lowestWeightKg', 'reps'];
  }
  if (exercise?.category === 'warmup' || exercise?.category === 'mobility') {
    return [];
  }
  // Added weight alone gives no meaningful 1RM for a bodyweight lift.
  const weightKinds: RecordKind[] =
    exercise?.needsWeight === false ? ['weightKg'] : ['weightKg', 'oneRepMaxKg'];
  // The time of a run is not a record: longer is not better.
  return [...weightKinds, 'reps', exercise?.metric === 'distance' ? 'distanceMeters' : 'seconds'];
}
