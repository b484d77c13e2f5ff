import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useAuthActions} from '../../../hooks/useAuthActions';
import {useSession} from '../../../hooks/useSession';
import {showToast} from '../../../lib/toast';
import {usePasswordForm} from '../usePasswordForm';
import {PasswordFormFields} from './PasswordFormFields';

export function SignInAgainCard(): ReactElement {
  const {t} = useTranslation(['account', 'onboarding']);
  const email = useSession().user?.email ?? '';
  const {signIn, resetPassword} = useAuthActions();
  const passwordForm = usePasswordForm({
    onSubmit: ({currentPassword}) => signIn({email, password: currentPassword}),
  });

  async function sendResetLink(): Promise<void> {
    try {
      await resetPassword(email);
      showToast({tone: 'success', message: t('signInAgain.resetSent', {email})});
    } catch (error) {
      passwordForm.showError(error);
    }
  }

  return (
    <Card title={t('signInAgain.title')} className="gap-2.5">
      <Text variant="bodySmall" color="textSecondary">
        {t('sync.messages.signInExpired')}
      </Text>
      <PasswordFormFields
        passwordForm={passwordForm}
        label={t('onboarding:fields.password')}
        submitLabel={t('signInAgain.submit')}
      />
      <Button
        label={t('onboarding:signIn.forgotPassword')}
        variant="link"
        size="medium"
        onPress={sendResetLink}
      />
    </Card>
  );
}
