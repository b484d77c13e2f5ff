import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {CircleCheck} from '../../../components/icons';
import type {ImportLogEntry} from '../../../models/importLog';
import {FigureRow} from './FigureRow';
import {TransferStepScreen} from './TransferStepScreen';
import {UndoImportButton} from './UndoImportButton';

interface ImportDoneStepProps {
  entry: ImportLogEntry;
  onUndo(entry: ImportLogEntry): void;
  onClose(): void;
}

export function ImportDoneStep({entry, onUndo, onClose}: ImportDoneStepProps): ReactElement {
  const {t} = useTranslation(['importExport', 'common']);
  const navigation = useNavigation();

  function openHistory(): void {
    navigation.navigate('History');
    onClose();
  }

  function undoAndClose(): void {
    onUndo(entry);
    onClose();
  }

  return (
    <TransferStepScreen
      title={t('title')}
      onBack={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <Card>
        <EmptyState icon={CircleCheck} title={t('done.title')} message={t('done.message')}>
          <FigureRow
            counts={[
              ['workouts', entry.workoutCount],
              ['sets', entry.setCount],
            ]}
          />
          <Button
            label={t('done.viewHistory')}
            variant="tinted"
            size="medium"
            className="mt-1"
            onPress={openHistory}
          />
          <UndoImportButton entry={entry} size="medium" onUndo={undoAndClose} />
        </EmptyState>
      </Card>
    </TransferStepScreen>
  );
}
