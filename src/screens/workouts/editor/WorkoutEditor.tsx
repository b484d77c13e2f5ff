import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Controller, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {FormField} from '../../../components/FormField';
import {Screen} from '../../../components/Screen';
import {useDiscardGuard} from '../../../components/useDiscardGuard';
import {WeekdayToggles} from '../../../components/WeekdayToggles';
import {useWorkoutForm} from '../../../hooks/workouts/useWorkoutForm';
import {showToast} from '../../../lib/toast';
import type {Workout} from '../../../models/workout';
import {TaskList} from './TaskList';

/** `workout` is absent for a new workout. */
export function WorkoutEditor({workout}: {workout: Workout | undefined}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {control, isDirty, isSubmitting, submit} = useWorkoutForm(workout, closeEditor);
  const {field, fieldState} = useController({control, name: 'tasks'});
  const {discardDialog, allowLeaving} = useDiscardGuard(isDirty);

  function closeEditor(name: string): void {
    showToast({message: t('editor.saved', {name}), tone: 'success'});
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(workout ? 'editor.editTitle' : 'newWorkout')}
      isScrollable={false}
      footer={<Button label={t('editor.save')} isLoading={isSubmitting} onPress={submit} />}>
      <TaskList tasks={field.value} error={fieldState.error?.message} onChange={field.onChange}>
        <Card className="gap-2.5">
          <FormField
            control={control}
            name="name"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            returnKeyType="done"
          />
          <Field label={t('schedule.repeatsOn')}>
            <Controller
              control={control}
              name="weekdays"
              render={({field: {value, onChange}}) => (
                <WeekdayToggles value={value} onChange={onChange} />
              )}
            />
          </Field>
        </Card>
      </TaskList>
      {discardDialog}
    </Screen>
  );
}
