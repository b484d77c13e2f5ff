import {z} from 'zod/v3';
import {addDays, getWeekStart, listWeekStarts} from '../domain/dates';
import {
  addTasksToSummary,
  createEmptySummary,
  packSummary,
  type HistorySummary,
} from '../domain/historySummary';
import type {Clock} from '../lib/clock';
import type {Enqueue} from '../lib/serialQueue';
import type {KeyValueStorage} from '../lib/storage';
import {dateSchema} from '../models/common';
import type {DailyTask} from '../models/dailyTask';
import {forEachChunk} from './chunks';
import {getWeekPartitionId} from './partitions';
import {PARTITION_CHUNK_SIZE, type PartitionStorage} from './partitionStorage';
import {getUserKey} from './storageKeys';
import {readStoredValue} from './storedValue';
import {listStoredWeeks} from './weekTasks';

const RECENT_DAY_COUNT = 28;

const summaryStateSchema = z.object({
  /** The summary covers the tasks before this Monday. */
  endDate: dateSchema,
  isStale: z.boolean(),
  summary: z.custom<HistorySummary>(value => typeof value?.packedResults === 'object'),
});
type SummaryState = z.infer<typeof summaryStateSchema>;

/** The stored summary of the weeks that start-up does not read. */
export interface SummaryCache {
  /** False if no stored summary was usable, so that `getState` is a placeholder until `update`. */
  readonly wasRestored: boolean;
  getState(): SummaryState;
  isCurrent(): boolean;
  /** Must run in the write queue, before the tasks of `weekStart` change. */
  invalidate(weekStart: string): Promise<void>;
  /** Folds in the weeks that have aged, or rebuilds. Concurrent calls share one run. */
  update(): Promise<void>;
}

interface SummaryCacheDependencies {
  uid: string;
  storage: KeyValueStorage;
  clock: Clock;
  partitions: PartitionStorage;
  enqueue: Enqueue;
  /** Loads the weeks from `startDate` on, which the summary does not cover. */
  loadRecentWeeks(startDate: string): Promise<void>;
}

function getRecentStartDate(today: string): string {
  return getWeekStart(addDays(today, -RECENT_DAY_COUNT));
}

export async function openSummaryCache(
  dependencies: SummaryCacheDependencies,
): Promise<SummaryCache> {
  const {uid, storage, clock, partitions, enqueue, loadRecentWeeks} = dependencies;
  const key = getUserKey(uid, 'summary');
  const getEndDate = (): string => getRecentStartDate(clock.getToday());
  const storedState = await readStoredValue(storage, key, summaryStateSchema);
  // A summary that ends later than it should was written while the clock was set ahead.
  const restoredState =
    storedState && storedState.endDate <= getEndDate() ? storedState : undefined;

  let state = restoredState ?? {
    endDate: getEndDate(),
    isStale: true,
    summary: createEmptySummary(),
  };
  let savedState = storedState;
  /** The summary that is being computed. A write to a week that it covers discards it. */
  let draft: SummaryState | undefined;
  let runningUpdate: Promise<void> | undefined;

  const isCurrent = (): boolean => !state.isStale && state.endDate === getEndDate();

  async function saveState(nextState: SummaryState): Promise<void> {
    await storage.setItem(key, JSON.stringify(nextState));
    savedState = nextState;
  }

  async function computeSummary(): Promise<void> {
    const endDate = getEndDate();
    const {base, ownDraft} = await enqueue(() => {
      const foldableState = !state.isStale && state.endDate <= endDate ? state : undefined;
      draft = {endDate, isStale: false, summary: foldableState?.summary ?? createEmptySummary()};
      return {base: foldableState, ownDraft: draft};
    });
    const weekStarts = base
      ? listWeekStarts(base.endDate, endDate)
      : await listStoredWeeks(partitions);
    const partitionIds = weekStarts
      .filter(weekStart => weekStart < endDate)
      .map(getWeekPartitionId);
    await forEachChunk(partitionIds, PARTITION_CHUNK_SIZE, async chunk => {
      if (draft === ownDraft) {
        const weeks = [...(await partitions.read(chunk)).values()];
        const tasks = weeks.flatMap(week => (week?.records ?? []) as readonly DailyTask[]);
        ownDraft.summary = addTasksToSummary(ownDraft.summary, tasks);
      }
    });
    await enqueue(async () => {
      if (draft === ownDraft) {
        await loadRecentWeeks(endDate);
        state = {...ownDraft, summary: packSummary(ownDraft.summary)};
        // A summary that lacks a corrupt week is stored as stale, so that a restart rebuilds it.
        // If this write fails, the stored state is still valid and the next start recomputes.
        await saveState({...state, isStale: partitions.corruptIds.size > 0}).catch(() => undefined);
      }
    });
  }

  async function computeUntilCurrent(): Promise<void> {
    while (!isCurrent()) {
      await computeSummary();
    }
  }

  return {
    wasRestored: restoredState !== undefined,
    getState: () => state,
    isCurrent,
    async invalidate(weekStart) {
      if (savedState && !savedState.isStale && weekStart < savedState.endDate) {
        await saveState({...savedState, isStale: true});
      }
      if (weekStart < state.endDate) {
        state = {...state, isStale: true};
      }
      if (draft && weekStart < draft.endDate) {
        draft = undefined;
      }
    },
    update() {
      runningUpdate ??= computeUntilCurrent().finally(() => {
        runningUpdate = undefined;
      });
      return runningUpdate;
    },
  };
}
