import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {getPercent, getProgressAccessibilityProps} from './progressValue';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({progress, accessibilityLabel}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = getPercent(progress);
  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, percent)}
      className="h-1.5 rounded-full bg-surface-inset">
      <View className="h-full overflow-hidden rounded-full" style={{width: `${percent}%`}}>
        <LinearGradient
          colors={[colors.chartPrimary, colors.chartSecondary]}
          start={{x: 0, y: 0}}
          end={{x: 1, y: 0}}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
