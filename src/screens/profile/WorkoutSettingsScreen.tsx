import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {FormField} from '../../components/FormField';
import {Screen} from '../../components/Screen';
import {Stepper} from '../../components/Stepper';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {useWorkoutSettingsForm} from '../../hooks/profile/useWorkoutSettingsForm';
import {useProfile} from '../../hooks/store/useProfile';
import {useFormatters} from '../../hooks/useFormatters';
import {MAX_REST_SECONDS, REST_STEP_SECONDS} from '../../models/target';
import {useSaveAndLeave} from './useSaveAndLeave';

export function WorkoutSettingsScreen(): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {unitSystem, weightUnit, formatDuration} = useFormatters();
  const updateProfile = useUpdateProfile();
  const {form, getProfileFields} = useWorkoutSettingsForm(useProfile());
  const {field: rest} = useController({control: form.control, name: 'restSeconds'});
  const {discardDialog, leaveAfter} = useSaveAndLeave(form.formState.isDirty);
  const submitForm = form.handleSubmit(values =>
    leaveAfter(updateProfile(getProfileFields(values))),
  );
  return (
    <Screen
      title={t('workoutSettings.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <Card title={t('workoutSettings.restTitle')} className="gap-1.5">
        <Field hint={t('workoutSettings.restHint')}>
          <Stepper
            label={t('workoutSettings.rest')}
            value={rest.value}
            valueText={rest.value === 0 ? t('rows.off') : formatDuration(rest.value)}
            min={0}
            max={MAX_REST_SECONDS}
            step={REST_STEP_SECONDS}
            onChange={rest.onChange}
          />
        </Field>
      </Card>
      <Card title={t('workoutSettings.barTitle')} className="gap-2.5">
        <FormField
          control={form.control}
          name="barWeightText"
          kind="decimal"
          label={t('workoutSettings.barWeight')}
          placeholder={t(`workoutSettings.standardBar.${unitSystem}`)}
          hint={t('workoutSettings.barHint')}
          suffix={weightUnit}
        />
      </Card>
      {discardDialog}
    </Screen>
  );
}
