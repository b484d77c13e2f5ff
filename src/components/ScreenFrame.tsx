import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackgroundGradient} from './gradients';

interface ScreenFrameProps {
  background: 'gradient' | 'flat';
  children: ReactNode;
}

/** Paints the background, and keeps `children` clear of the status bar and the keyboard. */
export function ScreenFrame({background, children}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface-inset">
      {background === 'gradient' && <BackgroundGradient />}
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top + 6,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
