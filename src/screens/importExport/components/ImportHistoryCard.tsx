import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {InsetRow} from '../../../components/InsetRow';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ImportLogEntry} from '../../../models/importLog';
import {UndoImportButton} from './UndoImportButton';

interface ImportHistoryCardProps {
  entries: readonly ImportLogEntry[];
  onUndo(entry: ImportLogEntry): void;
}

export function ImportHistoryCard({entries, onUndo}: ImportHistoryCardProps): ReactElement | null {
  const {t} = useTranslation(['importExport', 'common']);
  const {formatDate} = useFormatters();
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card title={t('history.title')} className="gap-[7px]">
      {entries.map(entry => (
        <InsetRow
          key={entry.id}
          title={t('history.row', {
            app: t(`sourceApps.${entry.sourceApp}`),
            date: formatDate(entry.date, 'withYear'),
          })}
          subtitle={`${t('workoutCount', {count: entry.workoutCount})} · ${t('setCount', {count: entry.setCount})}`}
          trailing={
            <UndoImportButton
              entry={entry}
              label={t('common:actions.undo')}
              accessibilityLabel={t('history.undoLabel', {fileName: entry.fileName})}
              variant="surface"
              size="small"
              className="mr-1.5"
              onUndo={onUndo}
            />
          }
        />
      ))}
    </Card>
  );
}
