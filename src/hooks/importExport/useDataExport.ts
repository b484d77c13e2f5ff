import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {createBackup} from '../../db/importExport/transferRecords';
import {formatWorkoutCsv, hasPerformedSets} from '../../domain/import/formatWorkoutCsv';
import {showToast} from '../../lib/toast';
import {useProfile} from '../store/useProfile';
import type {TransferRunner} from './useTransferRunner';

export interface DataExport {
  exportCsv(): void;
  exportBackup(): void;
}

export function useDataExport({runOperation}: TransferRunner): DataExport {
  const {t} = useTranslation('importExport');
  const {fileAccess, clock} = useServices();
  const store = useStore();
  const {unit} = useProfile();

  return {
    exportCsv: () =>
      runOperation(async ({startStage, hideProgress}) => {
        await startStage('exporting');
        const tasks = await store.readTasks();
        if (!tasks.some(hasPerformedSets)) {
          showToast({message: t('export.noSets'), tone: 'info'});
          return;
        }
        const text = formatWorkoutCsv(tasks, unit);
        hideProgress();
        await fileAccess.shareFile({
          name: `tickset-history-${clock.getToday()}.csv`,
          mimeType: 'text/csv',
          text,
        });
      }),

    exportBackup: () =>
      runOperation(async ({startStage, hideProgress}) => {
        await startStage('exporting');
        const text = await createBackup(store, clock.getNow());
        hideProgress();
        await fileAccess.shareFile({
          name: `tickset-backup-${clock.getToday()}.json`,
          mimeType: 'application/json',
          text,
        });
      }),
  };
}
