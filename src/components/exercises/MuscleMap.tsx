import type {ReactElement} from 'react';
import {View} from 'react-native';
import Body from 'react-native-body-highlighter';
import {interpolateColor} from 'react-native-reanimated';
import {useTheme} from '../../themes/useTheme';
import {getRegionIntensities, type MuscleIntensities} from './muscleRegions';

/** The height of the drawing at scale 1. */
const BODY_HEIGHT = 400;
/** Keeps a lightly worked muscle distinct from an unworked one. */
const MIN_VISIBLE_INTENSITY = 0.25;

interface MuscleMapProps {
  intensities: MuscleIntensities;
  /** The front and back views together are as wide as they are high. */
  height?: number;
  accessibilityLabel: string;
}

export function MuscleMap({
  intensities,
  height = 200,
  accessibilityLabel,
}: MuscleMapProps): ReactElement {
  const {colors} = useTheme();
  const regions = getRegionIntensities(intensities).map(({slug, intensity}) => ({
    slug,
    color:
      intensity > 0
        ? interpolateColor(
            Math.max(intensity, MIN_VISIBLE_INTENSITY),
            [0, 1],
            [colors.figure, colors.muscle],
          )
        : colors.figure,
  }));
  const bodyProps = {data: regions, scale: height / BODY_HEIGHT, border: 'none'};

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <View aria-hidden pointerEvents="none" className="flex-row justify-center">
        <Body side="front" {...bodyProps} />
        <Body side="back" {...bodyProps} />
      </View>
    </View>
  );
}
