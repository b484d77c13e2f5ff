import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {storeImport, undoImport} from '../../db/importExport/transferRecords';
import {createRandomId} from '../../domain/ids';
import {ImportError} from '../../domain/import/importError';
import {createImportPlan, type ImportPlan} from '../../domain/import/importPlan';
import {createImportRecords} from '../../domain/import/importRecords';
import {showToast} from '../../lib/toast';
import type {ImportLogEntry} from '../../models/importLog';
import {useExercises} from '../catalog/useExercises';
import {readImportDraft, type ImportDraft} from './importDraft';
import {pickImportFile} from './pickImportFile';
import {useImportLog} from './useImportLog';
import type {TransferControls, TransferRunner} from './useTransferRunner';

export interface ImportActions {
  startImport(draft: ImportDraft, plan: ImportPlan): void;
  /** Asks for the file of an interrupted import again, and adds what is missing. */
  finishImport(entry: ImportLogEntry): void;
  undoImport(entry: ImportLogEntry): void;
}

/** The import operations that write. `onImported` receives the log entry of a completed import. */
export function useImportActions(
  {runOperation}: TransferRunner,
  onImported: (entry: ImportLogEntry) => void,
): ImportActions {
  const {t} = useTranslation('importExport');
  const {fileAccess, clock} = useServices();
  const store = useStore();
  const {exerciseMap} = useExercises();
  const importLog = useImportLog();

  async function storePlan(
    plan: ImportPlan,
    entry: ImportLogEntry,
    controls: TransferControls,
  ): Promise<void> {
    const onProgress = await controls.startStage('importing');
    const options = {importId: entry.id, defaultWorkoutName: t('defaultWorkoutName')};
    await importLog.saveEntry(entry);
    await storeImport(store, createImportRecords(plan, options), onProgress);
    const doneEntry = {...entry, status: 'done' as const};
    await importLog.saveEntry(doneEntry);
    onImported(doneEntry);
  }

  function createLogEntry(draft: ImportDraft, plan: ImportPlan): ImportLogEntry {
    return {
      id: createRandomId(),
      status: 'importing',
      date: clock.getToday(),
      sourceApp: draft.parsedExport.sourceApp,
      fileName: draft.file.name,
      fileSizeBytes: draft.file.sizeBytes,
      workoutCount: plan.workoutCount,
      setCount: plan.setCount,
      unitSystem: draft.unitSystem,
      corrections: draft.corrections,
      earlierBadgeCodes: store.getSnapshot().userBadges.map(({id}) => id),
    };
  }

  return {
    startImport: (draft, plan) =>
      runOperation(controls => storePlan(plan, createLogEntry(draft, plan), controls)),

    finishImport: entry =>
      runOperation(async controls => {
        const file = await pickImportFile(fileAccess);
        if (!file) {
          return;
        }
        if (file.sizeBytes !== entry.fileSizeBytes) {
          throw new ImportError('differentFile', entry.fileName);
        }
        const onProgress = await controls.startStage('reading');
        const {unitSystem, corrections} = entry;
        const source = {file, text: await file.readText(), unitSystem, corrections};
        const draft = await readImportDraft(source, {store, today: clock.getToday()}, onProgress);
        const plan = createImportPlan({...draft, exercises: exerciseMap});
        await storePlan(plan, entry, controls);
      }),

    undoImport: entry =>
      runOperation(async ({startStage}) => {
        const onProgress = await startStage('undoing');
        const {id: importId, earlierBadgeCodes} = entry;
        await importLog.saveEntry({...entry, status: 'undoing'});
        await undoImport(store, {importId, earlierBadgeCodes, today: clock.getToday()}, onProgress);
        await importLog.removeEntry(importId);
        showToast({message: t('undo.done'), tone: 'success'});
      }),
  };
}
