import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Mail} from '../../components/icons';
import {useAuthActions} from '../../hooks/useAuthActions';
import {CredentialsCard} from './components/CredentialsCard';
import {StepScreen} from './components/StepScreen';
import type {SignedOutScreenProps} from './types';
import {useCredentialsForm} from './useCredentialsForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation('onboarding');
  const {resetPassword} = useAuthActions();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const credentials = useCredentialsForm({
    email: route.params.email,
    passwordKind: 'none',
    async onSubmit({email}) {
      await resetPassword(email);
      setRecipientEmail(email);
    },
  });
  return (
    <StepScreen title={t('reset.title')} message={t('reset.message')}>
      {recipientEmail === null ? (
        <CredentialsCard {...credentials} submitLabel={t('reset.submit')} />
      ) : (
        <Card>
          <EmptyState
            icon={Mail}
            title={t('reset.sentTitle')}
            message={t('reset.sentMessage', {email: recipientEmail})}>
            <Button label={t('reset.back')} onPress={navigation.goBack} />
          </EmptyState>
        </Card>
      )}
    </StepScreen>
  );
}
