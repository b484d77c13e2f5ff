import type {ReactElement, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/Field';
import {FormField} from '../../../components/FormField';
import {PasswordField} from '../../../components/PasswordField';
import {MIN_PASSWORD_LENGTH} from '../../../models/credentials';
import type {CredentialsForm} from '../useCredentialsForm';

interface CredentialsCardProps extends CredentialsForm {
  submitLabel: string;
  /** Shown below the submit button. */
  children?: ReactNode;
}

export function CredentialsCard({
  form,
  passwordKind,
  submitLabel,
  submitForm,
  children,
}: CredentialsCardProps): ReactElement {
  const {t} = useTranslation('onboarding');
  const {errors, isSubmitting} = useFormState({control: form.control});
  const hasPassword = passwordKind !== 'none';

  function submitFromKeyboard(): void {
    if (!isSubmitting) {
      submitForm();
    }
  }

  return (
    <Card className="gap-3">
      <FormField
        control={form.control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={() => (hasPassword ? form.setFocus('password') : submitFromKeyboard())}
      />
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('fields.password')}
          hint={
            passwordKind === 'new'
              ? t('fields.passwordHint', {count: MIN_PASSWORD_LENGTH})
              : undefined
          }
          autoComplete={passwordKind === 'new' ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submitFromKeyboard}
        />
      )}
      {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      {children}
    </Card>
  );
}
