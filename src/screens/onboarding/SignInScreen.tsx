import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useAuthActions} from '../../hooks/useAuthActions';
import {CredentialsCard} from './components/CredentialsCard';
import {StepScreen} from './components/StepScreen';
import type {SignedOutScreenProps} from './types';
import {useCredentialsForm} from './useCredentialsForm';

export function SignInScreen({navigation, route}: SignedOutScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation('onboarding');
  const {signIn} = useAuthActions();
  const credentials = useCredentialsForm({
    email: route.params?.email,
    passwordKind: 'existing',
    onSubmit: signIn,
  });
  const getEmailParams = (): {email: string} => ({email: credentials.form.getValues('email')});
  return (
    <StepScreen title={t('signIn.title')} message={t('signIn.message')}>
      <CredentialsCard {...credentials} submitLabel={t('signIn.submit')}>
        <Button
          label={t('signIn.forgotPassword')}
          variant="link"
          size="small"
          className="-my-2"
          onPress={() => navigation.navigate('ResetPassword', getEmailParams())}
        />
      </CredentialsCard>
      <Button
        label={t('signIn.signUp')}
        variant="plain"
        size="medium"
        onPress={() => navigation.replace('SignUp', getEmailParams())}
      />
    </StepScreen>
  );
}
