import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  convertCustomExercise,
  createCustomExercise,
  isExerciseNameTaken,
  type CustomExerciseDraft,
} from '../../domain/customExercises';
import {createRandomId} from '../../domain/ids';
import {MAX_NAME_LENGTH} from '../../models/common';
import {customExerciseSchema, MAX_INSTRUCTIONS_LENGTH, type Exercise} from '../../models/exercise';
import {useWriteRecords} from '../store/useWriteRecords';
import {useExercises} from './useExercises';

interface CustomExerciseFormOptions {
  /** Absent for a new exercise. */
  exerciseId?: string;
  initialDraft: CustomExerciseDraft;
  onSaved(exercise: Exercise): void;
}

interface CustomExerciseForm {
  control: Control<CustomExerciseDraft>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Shows the inline errors, or stores the exercise and calls `onSaved`. */
  submit(): void;
}

export function useCustomExerciseForm({
  exerciseId,
  initialDraft,
  onSaved,
}: CustomExerciseFormOptions): CustomExerciseForm {
  // One id for the life of the form, so that a second tap on Save writes the same record.
  const [id] = useState(() => exerciseId ?? createRandomId());
  const writeRecords = useWriteRecords();
  const {control, formState, handleSubmit} = useForm<CustomExerciseDraft>({
    defaultValues: initialDraft,
    resolver: zodResolver(useDraftSchema(id)),
  });

  async function saveDraft(draft: CustomExerciseDraft): Promise<void> {
    const record = createCustomExercise(id, draft);
    const isStored = await writeRecords(({customExercises}) => {
      // An imported exercise keeps its `importId` and `isAssisted`, which the form does not show.
      const {importId, isAssisted} = customExercises.find(stored => stored.id === id) ?? {};
      return {customExercises: [{...record, importId, isAssisted}]};
    });
    if (isStored) {
      onSaved(convertCustomExercise(record));
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submit: handleSubmit(saveDraft),
  };
}

function useDraftSchema(exerciseId: string): z.ZodType<CustomExerciseDraft> {
  const {t} = useTranslation('exercises');
  const {exercises} = useExercises();
  return customExerciseSchema
    .pick({category: true, metric: true, needsWeight: true, muscles: true, equipment: true})
    .extend({
      name: z
        .string()
        .trim()
        .min(1, t('editor.errors.nameRequired'))
        .max(MAX_NAME_LENGTH, t('editor.errors.nameTooLong', {count: MAX_NAME_LENGTH}))
        .refine(
          name => !isExerciseNameTaken(name, exercises, exerciseId),
          t('editor.errors.nameTaken'),
        ),
      instructions: z
        .string()
        .trim()
        .max(
          MAX_INSTRUCTIONS_LENGTH,
          t('editor.errors.instructionsTooLong', {count: MAX_INSTRUCTIONS_LENGTH}),
        ),
    });
}
