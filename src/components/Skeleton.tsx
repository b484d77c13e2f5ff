import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulsing grey blocks that represent loading rows inside a card or sheet. */
export function Skeleton({
  rowCount = 3,
  rowHeight = 62,
}: {
  rowCount?: number;
  rowHeight?: number;
}): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className="gap-[7px]">
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} className="rounded-row bg-surface-inset" style={{height: rowHeight}} />
        ))}
      </View>
    </Animated.View>
  );
}
