import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ExperienceField, PersonalFields} from '../../components/profile/PersonalFields';
import {Screen} from '../../components/Screen';
import {
  getPersonalProfileFields,
  getPersonalValues,
  usePersonalForm,
} from '../../hooks/profile/usePersonalForm';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {useProfile} from '../../hooks/store/useProfile';
import {BodyCard} from './components/BodyCard';
import {useSaveAndLeave} from './useSaveAndLeave';

export function EditProfileScreen(): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const updateProfile = useUpdateProfile();
  const {control, formState, handleSubmit} = usePersonalForm(getPersonalValues(useProfile()));
  const {discardDialog, leaveAfter} = useSaveAndLeave(formState.isDirty);
  const submitForm = handleSubmit(values =>
    leaveAfter(updateProfile(getPersonalProfileFields(values))),
  );
  return (
    <Screen
      title={t('edit.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <PersonalFields control={control} />
      <BodyCard />
      <ExperienceField control={control} />
      {discardDialog}
    </Screen>
  );
}
