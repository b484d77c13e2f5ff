import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useExercises} from '../../../hooks/catalog/useExercises';
import type {ImportLogEntry} from '../../../models/importLog';
import {UndoImportButton} from './UndoImportButton';

interface InterruptedImportCardProps {
  entry: ImportLogEntry;
  onFinish(entry: ImportLogEntry): void;
  onUndo(entry: ImportLogEntry): void;
}

export function InterruptedImportCard({
  entry,
  onFinish,
  onUndo,
}: InterruptedImportCardProps): ReactElement {
  const {t} = useTranslation('importExport');
  const isCatalogReady = useExercises().status === 'ready';
  const stage = entry.status === 'undoing' ? 'undoing' : 'importing';

  return (
    <Card className="gap-2">
      <Banner
        tone="warning"
        title={t(`interrupted.${stage}.title`)}
        message={t(`interrupted.${stage}.message`, {fileName: entry.fileName})}
      />
      {stage === 'undoing' ? (
        <Button label={t('interrupted.finishUndo')} size="medium" onPress={() => onUndo(entry)} />
      ) : (
        <>
          <Button
            label={t('interrupted.finish')}
            size="medium"
            isDisabled={!isCatalogReady}
            onPress={() => onFinish(entry)}
          />
          <UndoImportButton entry={entry} size="medium" onUndo={onUndo} />
        </>
      )}
    </Card>
  );
}
