import type {ReactElement, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/Field';
import {PasswordField} from '../../../components/PasswordField';
import type {PasswordForm} from '../usePasswordForm';

interface PasswordFormFieldsProps {
  passwordForm: PasswordForm;
  label: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The new password's field, if the form has one. */
  children?: ReactNode;
}

/** The current password's field, the form's error and the submit button. */
export function PasswordFormFields({
  passwordForm: {form, submitForm},
  label,
  submitLabel,
  isDestructive = false,
  children,
}: PasswordFormFieldsProps): ReactElement {
  const {errors, isSubmitting} = useFormState({control: form.control});

  // The return key never starts a destructive action.
  function handleReturnKey(): void {
    if (children) {
      form.setFocus('newPassword');
    } else if (!isDestructive) {
      submitForm();
    }
  }

  return (
    <>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={label}
        autoComplete="current-password"
        enterKeyHint={children ? 'next' : 'done'}
        onSubmitEditing={handleReturnKey}
      />
      {children}
      {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
