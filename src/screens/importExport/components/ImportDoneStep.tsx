import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CelebrationIcon} from '../../../components/CelebrationIcon';
import {EmptyState} from '../../../components/EmptyState';
import {Check} from '../../../components/icons';
import type {ImportLogEntry} from '../../../models/importLog';
import {FigureRow} from './FigureRow';
import {StepScreen} from './StepScreen';
import {UndoImportButton} from './UndoImportButton';

interface ImportDoneStepProps {
  entry: ImportLogEntry;
  onUndo(entry: ImportLogEntry): void;
  onClose(): void;
}

export function ImportDoneStep({entry, onUndo, onClose}: ImportDoneStepProps): ReactElement {
  const {t} = useTranslation('importExport');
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
    <StepScreen title={t('title')} onBack={onClose}>
      <Card>
        <EmptyState
          picture={<CelebrationIcon icon={Check} />}
          title={t('done.title')}
          message={t('done.message')}>
          <FigureRow
            counts={[
              ['workouts', entry.workoutCount],
              ['sets', entry.setCount],
            ]}
          />
          <Button label={t('done.viewHistory')} className="mt-2" onPress={openHistory} />
          <UndoImportButton entry={entry} onUndo={undoAndClose} />
        </EmptyState>
      </Card>
    </StepScreen>
  );
}
