import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {FONT_FAMILIES} from '../themes/typography';
import {useTheme} from '../themes/useTheme';
import {Field} from './Field';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  /** Also the accessibility label. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  /** A unit shown after the text. */
  suffix?: string;
  trailing?: ReactNode;
  /** Layout classes for the whole field. */
  className?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  suffix,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-surface-inset';
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      className={className}>
      <View
        className={`flex-row items-center gap-2 rounded-row border-2 bg-surface-inset pl-3 ${trailing ? '' : 'pr-3'} ${error ? 'border-danger' : validBorderClass}`}>
        {icon && <Icon icon={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {color: colors.textPrimary},
            style,
          ]}
        />
        {suffix !== undefined && <Text variant="secondary">{suffix}</Text>}
        {trailing}
      </View>
    </Field>
  );
}

/**
 * A field for a number. Its value is the typed text, which `parseDecimalInput` parses, so that
 * invalid text stays in the field beside its error.
 */
export function NumberField({
  isInteger = false,
  ...fieldProps
}: TextFieldProps & {isInteger?: boolean}): ReactElement {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      selectTextOnFocus
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  // The border of the container shows the focus, so the input has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 96, paddingTop: 12, textAlignVertical: 'top'},
});
