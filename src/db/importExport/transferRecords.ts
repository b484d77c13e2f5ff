import {getBadgeProgress} from '../../domain/badges';
import {formatBackup, type BackupRecords} from '../../domain/import/backup';
import type {ImportRecords} from '../../domain/import/importRecords';
import {getImportRemoval} from '../../domain/import/importRemoval';
import {getRestoredRecords} from '../../domain/import/restorePlan';
import {summarizeThrough} from '../../domain/taskQueries';
import type {BadgeCode} from '../../models/badge';
import type {DailyTask} from '../../models/dailyTask';
import {forEachChunk} from '../chunks';
import type {LocalStore} from '../types';

const TASKS_PER_WRITE = 250;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface UndoRequest {
  importId: string;
  /** The badges that the user had before the import. */
  earlierBadgeCodes: readonly BadgeCode[];
  today: string;
}

// Each operation orders its writes so that running it again after an interruption completes it.

export async function storeImport(
  store: LocalStore,
  {customExercises, dailyTasks}: ImportRecords,
  onProgress: ProgressListener,
): Promise<void> {
  await store.write(() => ({customExercises}));
  // The latest sessions go first, because they set the targets if the import is interrupted.
  await writeTasks(store, [...dailyTasks].reverse(), onProgress);
}

/** Removes the records of an import, and the badges that only they had earned. */
export async function undoImport(
  store: LocalStore,
  {importId, earlierBadgeCodes, today}: UndoRequest,
  onProgress: ProgressListener,
): Promise<void> {
  await store.loadAllSessions();
  const tasks = await store.readTasks();
  const {customExercises, dailyTasks} = getImportRemoval(importId, tasks, store.getSnapshot());
  await writeTasks(store, dailyTasks, onProgress);
  await store.write(data => {
    const progress = getBadgeProgress({data, today, summary: summarizeThrough(data, today)});
    const userBadges = data.userBadges
      .filter(
        ({id}) => !earlierBadgeCodes.includes(id) && progress[id].current < progress[id].required,
      )
      .map(badge => ({...badge, deleted: true}));
    return {customExercises, userBadges};
  });
}

export async function createBackup(store: LocalStore, exportedAt: number): Promise<string> {
  await store.loadAllSessions();
  const tasks = await store.readTasks();
  return formatBackup(store.getSnapshot(), tasks, exportedAt);
}

export async function restoreBackup(
  store: LocalStore,
  backup: BackupRecords,
  onProgress: ProgressListener,
): Promise<void> {
  await store.loadAllSessions();
  const tasks = await store.readTasks();
  const {dailyTasks, customExercises, userBadges, workoutTasks, ...remainingRecords} =
    getRestoredRecords(backup, store.getSnapshot(), tasks);
  // Badges precede the history, which would otherwise earn them again with today's date. Schedules
  // follow it, because the app fills the gaps in the history of a scheduled workout.
  await store.write(() => ({customExercises, userBadges, workoutTasks}));
  await writeTasks(store, dailyTasks, onProgress);
  await store.write(() => remainingRecords);
}

/** Resolves once the history summary includes `tasks`. */
async function writeTasks(
  store: LocalStore,
  tasks: readonly DailyTask[],
  onProgress: ProgressListener,
): Promise<void> {
  let writtenCount = 0;
  await forEachChunk(tasks, TASKS_PER_WRITE, async dailyTasks => {
    await store.write(() => ({dailyTasks}));
    writtenCount += dailyTasks.length;
    onProgress(writtenCount / tasks.length);
  });
  await store.waitForSummary();
}
