import {addDays} from '../dates';
import type {PlanEntry} from '../dayPlan';
import {isAutoAdjustedByDefault} from '../prescription';
import {getCountedSets} from '../sets';

/** Returns the task to start or resume with: in a superset, the one with the fewest sets logged. */
export function findCurrentEntry(entries: readonly PlanEntry[]): PlanEntry | undefined {
  const firstEntry = entries.find(isPlanned);
  const candidates = firstEntry ? getSuperset(entries, firstEntry).filter(isPlanned) : [];
  return candidates.sort((first, second) => countLoggedSets(first) - countLoggedSets(second))[0];
}

/**
 * Returns the task after a set of `entry`: the next of its superset, itself while it has sets left,
 * or the next planned task.
 */
export function findEntryAfterSet(
  entries: readonly PlanEntry[],
  entry: PlanEntry,
  hasSetsLeft: boolean,
): PlanEntry | undefined {
  const partner = rotateAfter(getSuperset(entries, entry), entry).find(isPlanned);
  return partner ?? (hasSetsLeft ? entry : findCurrentEntry(rotateAfter(entries, entry)));
}

/** Returns the rest after a set of `entry`. Inside a round of a superset it is 0 unless stated. */
export function getRestSeconds(
  entries: readonly PlanEntry[],
  entry: PlanEntry,
  defaultRestSeconds: number,
): number {
  const superset = getSuperset(entries, entry);
  const isRoundOpen = superset.slice(findIndex(superset, entry) + 1).some(isPlanned);
  const needsRest = !isRoundOpen && isAutoAdjustedByDefault(entry.exercise);
  return entry.restSeconds ?? (needsRest ? defaultRestSeconds : 0);
}

/** Returns false for a set that is logged afterwards. Yesterday counts, for a workout past midnight. */
export function isLiveSet(entry: PlanEntry, today: string): boolean {
  return entry.task.status !== 'done' && entry.task.date >= addDays(today, -1);
}

/** Returns the tasks that alternate with `entry`, itself included. */
function getSuperset(entries: readonly PlanEntry[], entry: PlanEntry): PlanEntry[] {
  return entry.supersetId === undefined
    ? [entry]
    : entries.filter(({supersetId}) => supersetId === entry.supersetId);
}

/** Returns the other entries, starting after `entry` and wrapping around. */
function rotateAfter(entries: readonly PlanEntry[], entry: PlanEntry): PlanEntry[] {
  const index = findIndex(entries, entry);
  return [...entries.slice(index + 1), ...entries.slice(0, index)];
}

function findIndex(entries: readonly PlanEntry[], entry: PlanEntry): number {
  return entries.findIndex(({task}) => task.id === entry.task.id);
}

function isPlanned({task}: PlanEntry): boolean {
  return task.status === 'planned';
}

function countLoggedSets({task}: PlanEntry): number {
  return getCountedSets(task.setLogs).length;
}
