import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../../components/Icon';
import {Check, SkipForward} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {playHaptic} from '../../../lib/haptics';
import {ACTIVATION_DISTANCE, RETURN_DURATION_MS, SCROLL_DISTANCE} from './swipeThresholds';

const ACTION_DISTANCE = 88;
const MAX_DISTANCE = 140;

interface SwipeableRowProps {
  testID: string;
  isEnabled: boolean;
  onSwipeRight(): void;
  onSwipeLeft(): void;
  children: ReactNode;
}

/** Reveals "Done" on a swipe to the right and "Skip" on a swipe to the left. */
export function SwipeableRow({
  testID,
  isEnabled,
  onSwipeRight,
  onSwipeLeft,
  children,
}: SwipeableRowProps): ReactElement {
  const [revealedAction, setRevealedAction] = useState<'done' | 'skip'>();
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({translationX}) => {
      offset.set(Math.min(Math.max(translationX, -MAX_DISTANCE), MAX_DISTANCE));
    })
    .onEnd(({translationX}, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= ACTION_DISTANCE) {
        scheduleOnRN(translationX > 0 ? onSwipeRight : onSwipeLeft);
      }
      offset.set(withTiming(0, {duration: RETURN_DURATION_MS}));
    });

  useAnimatedReaction(
    () => Math.sign(offset.get()),
    (direction, previousDirection) => {
      if (previousDirection !== null && direction !== previousDirection) {
        const action = direction > 0 ? 'done' : 'skip';
        scheduleOnRN(setRevealedAction, direction === 0 ? undefined : action);
      }
    },
  );
  useAnimatedReaction(
    () => Math.abs(offset.get()) >= ACTION_DISTANCE,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) {
        scheduleOnRN(playHaptic, 'impact');
      }
    },
  );
  const rowStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden rounded-row">
        {revealedAction && <RevealedAction action={revealedAction} />}
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function RevealedAction({action}: {action: 'done' | 'skip'}): ReactElement {
  const {t} = useTranslation('today');
  const isDone = action === 'done';
  const color = isDone ? 'onFill' : 'textPrimary';
  return (
    <View
      aria-hidden
      className={`absolute inset-0 flex-row items-center gap-1.5 px-3.5 ${isDone ? 'bg-success-fill' : 'justify-end bg-border'}`}>
      <Icon icon={isDone ? Check : SkipForward} size={20} color={color} />
      <Text variant="rowTitle" color={color}>
        {t(`task.${action}`)}
      </Text>
    </View>
  );
}
