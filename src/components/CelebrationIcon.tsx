import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useTheme} from '../themes/useTheme';
import {GradientTile} from './gradients';
import {Icon} from './Icon';
import type {IconComponent} from './icons';

const PARTICLE_COUNT = 12;
const PARTICLE_DISTANCE = 52;
const BURST_DURATION_MS = 900;
const ICON_SPRING = {duration: 500, dampingRatio: 0.5};

/** An icon that springs in with a burst of particles. Reduced motion shows only the icon. */
export function CelebrationIcon({icon}: {icon: IconComponent}): ReactElement {
  const scale = useSharedValue(0.4);
  const burstProgress = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(1, ICON_SPRING));
    burstProgress.set(
      withTiming(1, {duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic)}),
    );
  }, [scale, burstProgress]);
  const iconStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  return (
    <View aria-hidden className="items-center justify-center">
      {Array.from({length: PARTICLE_COUNT}, (_, index) => (
        <Particle key={index} index={index} progress={burstProgress} />
      ))}
      <Animated.View style={iconStyle}>
        <GradientTile className="h-12 w-12 rounded-full">
          <Icon icon={icon} size={26} color="surface" />
        </GradientTile>
      </Animated.View>
    </View>
  );
}

function Particle({index, progress}: {index: number; progress: SharedValue<number>}): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = [colors.chartPrimary, colors.chartSecondary, colors.streak][index % 3];
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [
      {rotate: `${(index * 360) / PARTICLE_COUNT}deg`},
      {translateY: -PARTICLE_DISTANCE * progress.get()},
    ],
  }));
  return <Animated.View style={[styles.particle, {backgroundColor}, style]} />;
}

const styles = StyleSheet.create({
  particle: {position: 'absolute', width: 5, height: 9, borderRadius: 3},
});
