import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useAuthActions} from '../../hooks/useAuthActions';
import {CredentialsCard} from './components/CredentialsCard';
import {StepScreen} from './components/StepScreen';
import type {SignedOutScreenProps} from './types';
import {useCredentialsForm} from './useCredentialsForm';

export function SignUpScreen({navigation, route}: SignedOutScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation('onboarding');
  const {signUp} = useAuthActions();
  const credentials = useCredentialsForm({
    email: route.params?.email,
    passwordKind: 'new',
    onSubmit: signUp,
  });
  return (
    <StepScreen title={t('signUp.title')} message={t('signUp.message')}>
      <CredentialsCard {...credentials} submitLabel={t('signUp.submit')}>
        <View className="-mb-2">
          <Text variant="secondary" className="text-center">
            {t('signUp.consent')}
          </Text>
          <View className="flex-row justify-center">
            {(['terms', 'privacy'] as const).map(document => (
              <Button
                key={document}
                label={t(`signUp.${document}`)}
                variant="link"
                size="small"
                onPress={() => navigation.navigate('LegalDocument', {document})}
              />
            ))}
          </View>
        </View>
      </CredentialsCard>
      <Button
        label={t('welcome.signIn')}
        variant="plain"
        size="medium"
        onPress={() => navigation.replace('SignIn', {email: credentials.form.getValues('email')})}
      />
    </StepScreen>
  );
}
