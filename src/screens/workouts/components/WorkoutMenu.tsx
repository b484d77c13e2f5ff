import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Copy, Pencil, Trash} from '../../../components/icons';
import {SettingsRow} from '../../../components/SettingsRow';
import {Sheet} from '../../../components/Sheet';
import type {WorkoutDraft} from '../../../domain/workoutRecords';
import {createDuplicateDraft} from '../../../domain/workouts/currentTargets';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useWorkoutActions} from '../../../hooks/workouts/useWorkoutActions';
import {showToast} from '../../../lib/toast';

/** Edit, Duplicate and Delete. Mount it to open it. */
export function WorkoutMenu({
  draft,
  onClose,
}: {
  draft: WorkoutDraft;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const context = usePlanContext();
  const {saveWorkout, deleteWorkout} = useWorkoutActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, name} = draft;

  function openEditor(): void {
    onClose();
    navigation.navigate('WorkoutEditor', {workoutId: id});
  }

  async function duplicateWorkout(): Promise<void> {
    onClose();
    if (await saveWorkout(createDuplicateDraft(draft, t('mine.copyName', {name}), context))) {
      showToast({message: t('mine.duplicated'), tone: 'success'});
    }
  }

  async function confirmDeletion(): Promise<void> {
    onClose();
    if (await deleteWorkout(id)) {
      showToast({message: t('mine.deleted', {name}), tone: 'info'});
    }
  }

  return (
    <>
      <Sheet isOpen={!isConfirming} title={name} onClose={onClose}>
        <View>
          <SettingsRow
            label={t('common:actions.edit')}
            icon={Pencil}
            hasChevron={false}
            onPress={openEditor}
          />
          <SettingsRow
            label={t('actions.duplicate')}
            icon={Copy}
            hasChevron={false}
            onPress={duplicateWorkout}
          />
          <SettingsRow
            label={t('common:actions.delete')}
            icon={Trash}
            hasChevron={false}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('mine.deleteTitle', {name})}
        message={t('mine.deleteMessage')}
        confirmLabel={t('mine.deleteConfirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    </>
  );
}
