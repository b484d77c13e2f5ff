import {zodResolver} from '@hookform/resolvers/zod';
import {Keyboard} from 'react-native';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  emailSchema,
  getAuthErrorReason,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../models/credentials';

interface CredentialValues {
  email: string;
  password: string;
}

type PasswordKind = 'new' | 'existing' | 'none';

interface CredentialsFormOptions {
  email?: string;
  passwordKind: PasswordKind;
  /** Rejects with an `AuthError`. */
  onSubmit(values: CredentialValues): Promise<void>;
}

export interface CredentialsForm {
  passwordKind: PasswordKind;
  form: UseFormReturn<CredentialValues>;
  submitForm(): void;
}

const ERROR_FIELDS = {
  invalidEmail: 'email',
  emailInUse: 'email',
  weakPassword: 'password',
  invalidCredentials: 'root',
  tooManyRequests: 'root',
  userDisabled: 'root',
  network: 'root',
  unknown: 'root',
} as const;

/** A form that shows each refusal beside its field, or as `errors.root`, and keeps the text. */
export function useCredentialsForm({
  email = '',
  passwordKind,
  onSubmit,
}: CredentialsFormOptions): CredentialsForm {
  const {t} = useTranslation('onboarding');
  const passwordSchemas = {
    new: z
      .string()
      .refine(
        password => newPasswordSchema.safeParse(password).success,
        t('errors.weakPassword', {count: MIN_PASSWORD_LENGTH}),
      ),
    existing: z.string().min(1, t('errors.passwordRequired')),
    none: z.string(),
  };
  const schema = z.object({
    email: z
      .string()
      .trim()
      .refine(text => emailSchema.safeParse(text).success, t('errors.invalidEmail')),
    password: passwordSchemas[passwordKind],
  });
  const form = useForm<CredentialValues>({
    defaultValues: {email, password: ''},
    resolver: zodResolver(schema),
  });

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const reason = getAuthErrorReason(error);
      form.setError(ERROR_FIELDS[reason], {
        message: t(`errors.${reason}`, {count: MIN_PASSWORD_LENGTH}),
      });
    }
  });

  return {form, passwordKind, submitForm};
}
