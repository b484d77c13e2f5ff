import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {useStore} from '../../contexts/StoreContext';
import {createRandomId} from '../../domain/ids';
import {getWorkoutChanges, getWorkoutTasks} from '../../domain/workoutRecords';
import type {EditorTask} from '../../domain/workouts/editorTasks';
import {MAX_NAME_LENGTH} from '../../models/common';
import {scheduleSchema, type Workout} from '../../models/workout';
import {useWorkoutActions} from './useWorkoutActions';

export interface WorkoutValues {
  name: string;
  weekdays: number[];
  tasks: EditorTask[];
}

interface WorkoutForm {
  control: Control<WorkoutValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Shows the inline errors, or stores the workout and calls `onSaved`. */
  submit(): void;
}

/** `workout` is absent for a new workout. */
export function useWorkoutForm(
  workout: Workout | undefined,
  onSaved: (name: string) => void,
): WorkoutForm {
  const {t} = useTranslation('workouts');
  const store = useStore();
  const {changeWorkouts} = useWorkoutActions();
  // One id for the life of the form, so that a second tap on Save writes the same record.
  const [id] = useState(() => workout?.id ?? createRandomId());
  const {control, formState, handleSubmit} = useForm<WorkoutValues>({
    defaultValues: {
      name: workout?.name ?? '',
      weekdays: workout?.schedule?.weekdays ?? [],
      tasks: getWorkoutTasks(store.getSnapshot(), id),
    },
    resolver: zodResolver(
      z.object({
        name: z
          .string()
          .trim()
          .min(1, t('editor.errors.nameEmpty'))
          .max(MAX_NAME_LENGTH, t('editor.errors.nameTooLong', {max: MAX_NAME_LENGTH})),
        weekdays: scheduleSchema.shape.weekdays,
        // The task sheet has already validated each task.
        tasks: z.array(z.custom<EditorTask>()).min(1, t('editor.errors.noTasks')),
      }),
    ),
  });

  async function saveValues({name, weekdays, tasks}: WorkoutValues): Promise<void> {
    const isStored = await changeWorkouts(context => {
      const stored = context.data.workouts.find(other => other.id === id);
      const {source = 'custom', routineId} = stored ?? {};
      const schedule = {weekdays, dates: stored?.schedule?.dates ?? []};
      return getWorkoutChanges({id, name, source, routineId, schedule, tasks}, context);
    });
    if (isStored) {
      onSaved(name);
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submit: handleSubmit(saveValues),
  };
}
