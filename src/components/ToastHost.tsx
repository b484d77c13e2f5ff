import {createContext, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {hideToast, type ToastOptions} from '../lib/toast';
import {FLOATING_SHADOW} from '../themes/palettes';
import {Button} from './Button';
import {Icon} from './Icon';
import {CircleAlert, CircleCheck, Info} from './icons';
import {Text} from './Text';

const BOTTOM_BAR_GAP = 8;
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

/** Receives the height of the focused screen's bottom bar, including the bottom inset. */
export const BottomBarHeightContext = createContext<((height: number) => void) | null>(null);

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
      <Text variant="bodySmall" maxFontSizeMultiplier={1.5} className="flex-1 py-1.5">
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

/** Renders the toast over `children`, above their bottom bar. */
export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  return (
    <BottomBarHeightContext value={setBottomBarHeight}>
      {children}
      {/* The library reads its own `bottomOffset` only when a toast opens. */}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0"
        style={{bottom: Math.max(bottomBarHeight, insets.bottom)}}>
        <Toast
          config={TOAST_CONFIG}
          type="notice"
          position="bottom"
          bottomOffset={BOTTOM_BAR_GAP}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
      </View>
    </BottomBarHeightContext>
  );
}
