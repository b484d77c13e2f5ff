import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {hideToast, type ToastOptions} from '../lib/toast';
import {FLOATING_SHADOW} from '../themes/palettes';
import {Button} from './Button';
import {Icon} from './Icon';
import {CircleAlert, CircleCheck, Info} from './icons';
import {Text} from './Text';

/** Clears the tab bar and a footer with one button. */
const BOTTOM_CLEARANCE = 82;

const TONE_ICONS = {
  success: {icon: CircleCheck, color: 'success'},
  info: {icon: Info, color: 'accent'},
  error: {icon: CircleAlert, color: 'danger'},
} as const;

function Notice({message, tone = 'info', action}: ToastOptions): ReactElement {
  return (
    <View
      className="mx-4 min-h-[54px] flex-row items-center gap-2.5 self-stretch rounded-card border border-control-border/70 bg-surface py-1 pl-3.5 pr-2.5"
      style={{boxShadow: FLOATING_SHADOW}}>
      <Icon {...TONE_ICONS[tone]} />
      <Text variant="bodySmall" className="flex-1 py-1.5">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          size="small"
          variant="tinted"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  notice: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible ? <Notice {...props} /> : null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}
