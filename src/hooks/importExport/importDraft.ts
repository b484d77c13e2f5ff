import type {ProgressListener} from '../../db/importExport/transferRecords';
import type {LocalStore} from '../../db/types';
import {addDays} from '../../domain/dates';
import type {MatchCorrections} from '../../domain/import/exerciseMatches';
import {createImportEntries, type ImportEntry} from '../../domain/import/importEntries';
import type {ParsedExport} from '../../domain/import/parsedExport';
import {parseWorkoutCsvInSteps} from '../../domain/import/parseWorkoutCsv';
import type {PickedFile} from '../../lib/files/fileAccess';
import type {DailyTask} from '../../models/dailyTask';
import type {UnitSystem} from '../../models/profile';
import {yieldToEventLoop} from './useTransferRunner';

/** The share of the progress bar for parsing; hashing ids and reading the history take the rest. */
const PARSING_SHARE = 0.8;

/** A file that has been read and not yet imported. */
export interface ImportDraft {
  file: PickedFile;
  text: string;
  unitSystem: UnitSystem;
  parsedExport: ParsedExport;
  entries: ImportEntry[];
  existingTasks: DailyTask[];
  corrections: MatchCorrections;
}

type DraftSource = Pick<ImportDraft, 'file' | 'text' | 'unitSystem' | 'corrections'>;

export async function readImportDraft(
  source: DraftSource,
  {store, today}: {store: LocalStore; today: string},
  onProgress: ProgressListener,
): Promise<ImportDraft> {
  const steps = parseWorkoutCsvInSteps(source.text, {
    defaultUnitSystem: source.unitSystem,
    // A workout logged in a time zone ahead of this one can have tomorrow's date.
    latestDate: addDays(today, 1),
  });
  let step = steps.next();
  while (!step.done) {
    onProgress(step.value * PARSING_SHARE);
    await yieldToEventLoop();
    step = steps.next();
  }
  const parsedExport = step.value;
  const entries = createImportEntries(parsedExport.workouts, store.uid);
  return {...source, parsedExport, entries, existingTasks: await store.readTasks()};
}
