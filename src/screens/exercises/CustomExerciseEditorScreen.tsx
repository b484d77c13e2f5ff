import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {CustomExerciseFields} from '../../components/exercises/CustomExerciseFields';
import {IconButton} from '../../components/IconButton';
import {Trash} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {createCustomExerciseDraft} from '../../domain/customExercises';
import {useCustomExerciseForm} from '../../hooks/catalog/useCustomExerciseForm';
import {useDeleteCustomExercise} from '../../hooks/catalog/useDeleteCustomExercise';
import {useStoreSelector} from '../../hooks/store/useStoreSelector';
import {showToast} from '../../lib/toast';
import type {RootScreenProps} from '../../navigation/types';

export function CustomExerciseEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CustomExerciseEditor'>): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);
  const deleteCustomExercise = useDeleteCustomExercise();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const storedExercise = useStoreSelector(({customExercises}) =>
    customExercises.find(({id}) => id === route.params?.exerciseId),
  );
  const form = useCustomExerciseForm({
    exerciseId: storedExercise?.id,
    initialDraft: storedExercise ?? createCustomExerciseDraft(route.params?.name),
    onSaved: ({name}) => {
      showToast({message: t('editor.saved', {name}), tone: 'success'});
      allowLeaving();
      navigation.goBack();
    },
  });
  const {discardDialog, allowLeaving} = useDiscardGuard(form.isDirty);

  async function deleteExercise(exerciseId: string): Promise<void> {
    setIsConfirmingDeletion(false);
    if (await deleteCustomExercise(exerciseId)) {
      allowLeaving();
      // The screen below is the page of the deleted exercise, so it closes too.
      const previousRouteName = navigation.getState().routes.at(-2)?.name;
      navigation.pop(previousRouteName === 'ExerciseGuide' ? 2 : 1);
    }
  }

  return (
    <Screen
      title={t(storedExercise ? 'editor.editTitle' : 'editor.createTitle')}
      actions={
        storedExercise && (
          <IconButton
            icon={Trash}
            variant="danger"
            accessibilityLabel={t('editor.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Card>
        <CustomExerciseFields control={form.control} />
      </Card>
      {storedExercise && (
        <ConfirmDialog
          isOpen={isConfirmingDeletion}
          isDestructive
          title={t('editor.deleteTitle', {name: storedExercise.name})}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => deleteExercise(storedExercise.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
