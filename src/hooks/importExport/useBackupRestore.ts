import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {restoreBackup} from '../../db/importExport/transferRecords';
import {parseBackup, type Backup} from '../../domain/import/backup';
import {showToast} from '../../lib/toast';
import {pickImportFile} from './pickImportFile';
import type {TransferRunner} from './useTransferRunner';

export interface BackupRestore {
  /** A validated backup that awaits confirmation. */
  backup: Backup | null;
  pickBackup(): void;
  confirmRestore(): void;
  discardBackup(): void;
}

export function useBackupRestore({runOperation}: TransferRunner): BackupRestore {
  const {t} = useTranslation('importExport');
  const {fileAccess} = useServices();
  const store = useStore();
  const [backup, setBackup] = useState<Backup | null>(null);

  return {
    backup,

    pickBackup: () =>
      runOperation(async ({startStage}) => {
        const file = await pickImportFile(fileAccess);
        if (file) {
          await startStage('reading');
          setBackup(parseBackup(await file.readText()));
        }
      }),

    confirmRestore: () =>
      runOperation(async ({startStage}) => {
        if (backup) {
          await restoreBackup(store, backup.records, await startStage('restoring'));
          setBackup(null);
          showToast({message: t('restore.done'), tone: 'success'});
        }
      }),

    discardBackup: () => setBackup(null),
  };
}
