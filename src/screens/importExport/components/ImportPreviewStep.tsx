import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DiscardDialog} from '../../../components/DiscardDialog';
import {ExercisePickerSheet} from '../../../components/exercises/ExercisePickerSheet';
import {Link} from '../../../components/icons';
import type {ImportPlan, PlannedExercise} from '../../../domain/import/importPlan';
import type {ImportDraft} from '../../../hooks/importExport/importDraft';
import type {Exercise} from '../../../models/exercise';
import {ImportSummaryCard} from './ImportSummaryCard';
import {MatchCard} from './MatchCard';
import {RejectedRowsCard} from './RejectedRowsCard';
import {TransferStepScreen} from './TransferStepScreen';

interface ImportPreviewStepProps {
  draft: ImportDraft;
  plan: ImportPlan;
  onCorrect(matchKey: string, exerciseId: string | null): void;
  onImport(draft: ImportDraft, plan: ImportPlan): void;
  onClose(): void;
}

export function ImportPreviewStep({
  draft,
  plan,
  onCorrect,
  onImport,
  onClose,
}: ImportPreviewStepProps): ReactElement {
  const {t} = useTranslation(['importExport', 'common']);
  const [editedMatch, setEditedMatch] = useState<PlannedExercise | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasCorrections = Object.keys(draft.corrections).length > 0;
  const matchActions = {
    onChange: setEditedMatch,
    onUnmatch: ({key}: PlannedExercise) => onCorrect(key, null),
  };

  function selectExercise({id}: Exercise): void {
    if (editedMatch) {
      onCorrect(editedMatch.key, id);
    }
    setEditedMatch(null);
  }

  function confirmImport(): void {
    onImport(draft, plan);
    onClose();
  }

  const footer =
    plan.setCount > 0 ? (
      <Button label={t('preview.confirm', {count: plan.workoutCount})} onPress={confirmImport} />
    ) : (
      <Button label={t('common:actions.done')} onPress={onClose} />
    );
  return (
    <TransferStepScreen
      title={t('preview.title')}
      footer={footer}
      onBack={hasCorrections ? () => setIsDiscarding(true) : onClose}>
      <ImportSummaryCard draft={draft} plan={plan} />
      <RejectedRowsCard rows={draft.parsedExport.rejectedRows} />
      <MatchCard
        kind="custom"
        matches={plan.exercises.filter(({exercise}) => !exercise)}
        {...matchActions}
      />
      <MatchCard
        kind="matched"
        matches={plan.exercises.filter(({exercise}) => exercise)}
        {...matchActions}
      />
      <ExercisePickerSheet
        isOpen={editedMatch !== null}
        title={t('matches.pickerTitle', {name: editedMatch?.name ?? ''})}
        selectIcon={Link}
        onSelect={selectExercise}
        onClose={() => setEditedMatch(null)}
      />
      <DiscardDialog
        isOpen={isDiscarding}
        onDiscard={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </TransferStepScreen>
  );
}
