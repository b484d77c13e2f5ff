import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField, type FormFieldProps} from './FormField';
import {IconButton} from './IconButton';
import {Eye, EyeOff} from './icons';

/** A `FormField` that hides its text until the user reveals it. */
export function PasswordField<TValues extends FieldValues, TOutput>(
  props: FormFieldProps<TValues, TOutput>,
): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          variant="plain"
          shape="small"
          accessibilityLabel={t(isRevealed ? 'password.hide' : 'password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
