import {useEffect, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {Icon} from './Icon';
import {Check} from './icons';

const CHECK_SPRING = {duration: 350, dampingRatio: 0.55};

/** The 30 dp mark without a touch target. It springs in unless reduced motion is on. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  const scale = useSharedValue(isChecked ? 1 : 0);
  useEffect(() => {
    scale.set(isChecked ? withSpring(1, CHECK_SPRING) : 0);
  }, [isChecked, scale]);
  const fillStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  return (
    <View className="h-[30px] w-[30px]">
      {isChecked ? (
        <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
          <View className="flex-1 items-center justify-center rounded-full bg-success-fill">
            <Icon icon={Check} size={18} color="onFill" strokeWidth={3} />
          </View>
        </Animated.View>
      ) : (
        <View className="flex-1 rounded-full border-2 border-control-border" />
      )}
    </View>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  accessibilityLabel: string;
  onChange(isChecked: boolean): void;
}

export function Checkbox({isChecked, accessibilityLabel, onChange}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="h-11 w-11 items-center justify-center active:opacity-60">
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
