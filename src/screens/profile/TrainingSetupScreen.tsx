import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TrainingFields} from '../../components/profile/TrainingFields';
import {Screen} from '../../components/Screen';
import {useTrainingForm} from '../../hooks/profile/useTrainingForm';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {useProfile} from '../../hooks/store/useProfile';
import {useSaveAndLeave} from './useSaveAndLeave';

export function TrainingSetupScreen(): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const updateProfile = useUpdateProfile();
  const {control, formState, handleSubmit} = useTrainingForm(useProfile());
  const {discardDialog, leaveAfter} = useSaveAndLeave(formState.isDirty);
  const submitForm = handleSubmit(values => leaveAfter(updateProfile(values)));
  return (
    <Screen
      title={t('training.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <TrainingFields control={control} />
      {discardDialog}
    </Screen>
  );
}
