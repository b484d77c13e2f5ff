import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Download} from '../../../components/icons';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ProgressBar} from '../../../components/ProgressBar';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useImportLog} from '../../../hooks/importExport/useImportLog';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import type {ImportLogEntry} from '../../../models/importLog';
import {ExportCard, type ExportCardProps} from './ExportCard';
import {ImportCard} from './ImportCard';
import {ImportHistoryCard} from './ImportHistoryCard';
import {InterruptedImportCard} from './InterruptedImportCard';

interface OverviewProps extends ExportCardProps {
  onPickFile(): void;
  onFinishImport(entry: ImportLogEntry): void;
  onUndoImport(entry: ImportLogEntry): void;
}

export function Overview({
  onPickFile,
  onFinishImport,
  onUndoImport,
  ...exportActions
}: OverviewProps): ReactElement {
  const {t} = useTranslation('importExport');
  const {entries, isLoaded} = useImportLog();
  const {downloadProgress} = useSyncStatus();

  // With part of the history missing, an export would omit it and an import would overwrite it.
  if (downloadProgress !== null) {
    return (
      <Screen title={t('title')}>
        <Card>
          <EmptyState
            icon={Download}
            title={t('downloading.title')}
            message={t('downloading.message')}>
            <ProgressBar progress={downloadProgress} accessibilityLabel={t('downloading.title')} />
          </EmptyState>
        </Card>
      </Screen>
    );
  }
  if (!isLoaded) {
    return (
      <Screen title={t('title')}>
        <Card>
          <Skeleton rowCount={4} />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <OfflineNotice message={t('offline')} />
      {entries
        .filter(({status}) => status !== 'done')
        .map(entry => (
          <InterruptedImportCard
            key={entry.id}
            entry={entry}
            onFinish={onFinishImport}
            onUndo={onUndoImport}
          />
        ))}
      <ImportCard onPickFile={onPickFile} />
      <ImportHistoryCard
        entries={entries.filter(({status}) => status === 'done')}
        onUndo={onUndoImport}
      />
      <ExportCard {...exportActions} />
    </Screen>
  );
}
