import {useId, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {Defs, LinearGradient, Stop} from 'react-native-svg';
import {useTheme} from '../themes/useTheme';
import {getPercent, getProgressAccessibilityProps} from './progressValue';

const FILL_DURATION_MS = 450;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  size?: number;
  strokeWidth?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  size = 68,
  strokeWidth = 7,
  children,
}: ProgressRingProps): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const percent = getPercent(progress);
  return (
    <View {...getProgressAccessibilityProps(accessibilityLabel, percent)}>
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        fill={percent}
        prefill={percent}
        duration={isMotionReduced ? 0 : FILL_DURATION_MS}
        rotation={0}
        lineCap="round"
        tintColor={`url(#${gradientId})`}
        backgroundColor={colors.surfaceInset}
        renderCap={() => (
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={0}
              y2={size}>
              <Stop offset={0} stopColor={colors.chartPrimary} />
              <Stop offset={1} stopColor={colors.chartSecondary} />
            </LinearGradient>
          </Defs>
        )}
      />
      <View style={StyleSheet.absoluteFill} className="items-center justify-center">
        {children}
      </View>
    </View>
  );
}
