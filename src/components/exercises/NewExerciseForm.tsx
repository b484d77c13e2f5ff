import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {createCustomExerciseDraft} from '../../domain/customExercises';
import {useCustomExerciseForm} from '../../hooks/catalog/useCustomExerciseForm';
import type {Exercise} from '../../models/exercise';
import {Button} from '../Button';
import {useSheetDiscardGuard} from '../Sheet';
import {CustomExerciseFields} from './CustomExerciseFields';

interface NewExerciseFormProps {
  initialName: string;
  onSaved(exercise: Exercise): void;
}

/** The content of a tall sheet that creates an exercise without leaving the picker. */
export function NewExerciseForm({initialName, onSaved}: NewExerciseFormProps): ReactElement {
  const {t} = useTranslation('exercises');
  const form = useCustomExerciseForm({
    initialDraft: createCustomExerciseDraft(initialName),
    onSaved,
  });
  useSheetDiscardGuard(form.isDirty);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        className="flex-1">
        <CustomExerciseFields control={form.control} />
      </ScrollView>
      <Button
        label={t('editor.saveAndSelect')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
