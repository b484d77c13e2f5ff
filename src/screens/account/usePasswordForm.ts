import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {z} from 'zod/v3';
import {
  getAuthErrorReason,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  type PasswordChange,
} from '../../models/credentials';

interface PasswordFormOptions {
  hasNewPassword?: boolean;
  /** Rejects with an `AuthError`. */
  onSubmit(values: PasswordChange): Promise<void>;
}

export interface PasswordForm {
  form: UseFormReturn<PasswordChange>;
  submitForm(): void;
  /** Shows an `AuthError` beside its field, or as `errors.root`. */
  showError(error: unknown): void;
}

/** A form that confirms the signed-in user's password, and optionally takes a new one. */
export function usePasswordForm({
  hasNewPassword = false,
  onSubmit,
}: PasswordFormOptions): PasswordForm {
  const {t} = useTranslation(['onboarding', 'account']);
  const weakPasswordMessage = t('errors.weakPassword', {count: MIN_PASSWORD_LENGTH});
  const schema = z.object({
    currentPassword: z.string().min(1, t('errors.passwordRequired')),
    newPassword: z
      .string()
      .refine(
        text => !hasNewPassword || newPasswordSchema.safeParse(text).success,
        weakPasswordMessage,
      ),
  });
  const form = useForm<PasswordChange>({
    defaultValues: {currentPassword: '', newPassword: ''},
    resolver: zodResolver(schema),
  });

  function showError(error: unknown): void {
    const reason = getAuthErrorReason(error);
    if (reason === 'invalidCredentials') {
      form.setError('currentPassword', {message: t('account:wrongPassword')});
    } else if (reason === 'weakPassword') {
      form.setError('newPassword', {message: weakPasswordMessage});
    } else {
      form.setError('root', {message: t(`errors.${reason}`)});
    }
  }

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    await onSubmit(values).catch(showError);
  });
  return {form, submitForm: () => submitForm(), showError};
}
