import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Text} from './Text';

/** An inline error that screen readers announce when it appears. */
export function FieldError({message}: {message: string}): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

interface FieldProps {
  label?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** Puts a label above a form control, and its hint or error below it. */
export function Field({label, hint, error, className = '', children}: FieldProps): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label !== undefined && <Text variant="secondary">{label}</Text>}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}
