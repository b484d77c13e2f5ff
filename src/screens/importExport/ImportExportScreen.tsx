import {useState, type ReactElement} from 'react';
import {useBackupRestore} from '../../hooks/importExport/useBackupRestore';
import {useDataExport} from '../../hooks/importExport/useDataExport';
import {useImportActions} from '../../hooks/importExport/useImportActions';
import {useImportDraft} from '../../hooks/importExport/useImportDraft';
import {useTransferRunner} from '../../hooks/importExport/useTransferRunner';
import type {ImportLogEntry} from '../../models/importLog';
import {FailureStep} from './components/FailureStep';
import {ImportDoneStep} from './components/ImportDoneStep';
import {ImportPreviewStep} from './components/ImportPreviewStep';
import {Overview} from './components/Overview';
import {ProgressStep} from './components/ProgressStep';
import {RestoreStep} from './components/RestoreStep';
import {UnitStep} from './components/UnitStep';

/** Shows the overview, or the current step of an import, export or restore. */
export function ImportExportScreen(): ReactElement {
  const [completedImport, setCompletedImport] = useState<ImportLogEntry | null>(null);
  const runner = useTransferRunner();
  const {preview, needsUnits, pickFile, selectUnits, correctMatch, discardDraft} =
    useImportDraft(runner);
  const {startImport, finishImport, undoImport} = useImportActions(runner, setCompletedImport);
  const {backup, pickBackup, confirmRestore, discardBackup} = useBackupRestore(runner);
  const {exportCsv, exportBackup} = useDataExport(runner);

  if (runner.activity) {
    return <ProgressStep activity={runner.activity} />;
  }
  if (runner.failure) {
    return <FailureStep failure={runner.failure} onDismiss={runner.clearFailure} />;
  }
  if (completedImport) {
    return (
      <ImportDoneStep
        entry={completedImport}
        onUndo={undoImport}
        onClose={() => setCompletedImport(null)}
      />
    );
  }
  if (preview && needsUnits) {
    return (
      <UnitStep
        parsedExport={preview.draft.parsedExport}
        onSelect={selectUnits}
        onBack={discardDraft}
      />
    );
  }
  if (preview) {
    return (
      <ImportPreviewStep
        {...preview}
        onCorrect={correctMatch}
        onImport={startImport}
        onClose={discardDraft}
      />
    );
  }
  if (backup) {
    return <RestoreStep backup={backup} onRestore={confirmRestore} onBack={discardBackup} />;
  }
  return (
    <Overview
      onPickFile={pickFile}
      onFinishImport={finishImport}
      onUndoImport={undoImport}
      onExportCsv={exportCsv}
      onExportBackup={exportBackup}
      onPickBackup={pickBackup}
    />
  );
}
