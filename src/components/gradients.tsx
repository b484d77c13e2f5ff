import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GradientStops} from '../themes/palettes';
import {useTheme} from '../themes/useTheme';

/** Fills its parent with the theme's diagonal gradient, or with `stops`. */
export function BackgroundGradient({stops}: {stops?: GradientStops}): ReactElement {
  const {backgroundGradient} = useTheme();
  return (
    <LinearGradient
      colors={stops ?? backgroundGradient}
      locations={[0.04, 0.22, 0.7, 1]}
      start={{x: 0.1, y: 0}}
      end={{x: 0.8, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A box filled with the accent gradient. `className` sets its size; content is `surface`. */
export function GradientTile({
  className,
  children,
}: {
  className: string;
  children?: ReactNode;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <View className={`items-center justify-center overflow-hidden ${className}`}>
      <LinearGradient
        colors={[colors.accent, colors.accentSecondary]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <View>{children}</View>
    </View>
  );
}
