import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ACTIVATION_DISTANCE, RETURN_DURATION_MS, SCROLL_DISTANCE} from './swipeThresholds';

const ACTION_DISTANCE = 48;
/** The share of the drag distance by which the days move. */
const DRAG_FACTOR = 0.3;

interface SwipeableWeekProps {
  onShiftWeek(weekCount: number): void;
  children: ReactNode;
}

/** Shifts one week back on a swipe to the right, and one week forward on a swipe to the left. */
export function SwipeableWeek({onShiftWeek, children}: SwipeableWeekProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId('swipe-week')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({translationX}) => {
      offset.set(translationX * DRAG_FACTOR);
    })
    .onEnd(({translationX}, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= ACTION_DISTANCE) {
        scheduleOnRN(onShiftWeek, translationX > 0 ? -1 : 1);
      }
      offset.set(withTiming(0, {duration: RETURN_DURATION_MS}));
    });
  const style = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="-mx-2 overflow-hidden">
        <Animated.View style={style}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
