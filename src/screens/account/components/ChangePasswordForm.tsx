import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../../components/PasswordField';
import {useSheetDiscardGuard} from '../../../components/Sheet';
import {useAuthActions} from '../../../hooks/useAuthActions';
import {showToast} from '../../../lib/toast';
import {MIN_PASSWORD_LENGTH} from '../../../models/credentials';
import {usePasswordForm} from '../usePasswordForm';
import {PasswordFormFields} from './PasswordFormFields';

export function ChangePasswordForm({onDone}: {onDone(): void}): ReactElement {
  const {t} = useTranslation(['account', 'onboarding']);
  const {changePassword} = useAuthActions();
  const passwordForm = usePasswordForm({
    hasNewPassword: true,
    async onSubmit(change) {
      await changePassword(change);
      showToast({tone: 'success', message: t('changePassword.done')});
      onDone();
    },
  });
  useSheetDiscardGuard(passwordForm.form.formState.isDirty);

  return (
    <PasswordFormFields
      passwordForm={passwordForm}
      label={t('changePassword.current')}
      submitLabel={t('changePassword.submit')}>
      <PasswordField
        control={passwordForm.form.control}
        name="newPassword"
        label={t('changePassword.new')}
        hint={t('onboarding:fields.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={passwordForm.submitForm}
      />
    </PasswordFormFields>
  );
}
