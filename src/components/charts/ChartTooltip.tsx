import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';

interface ChartTooltipProps {
  text: string;
  centerX: number;
  frameWidth: number;
}

/** The selected value. It sits above the plot, clear of the finger, and inside the frame's width. */
export function ChartTooltip({text, centerX, frameWidth}: ChartTooltipProps): ReactElement {
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(centerX - width / 2, frameWidth - width));
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      className="absolute -top-3.5 rounded-lg bg-text-primary px-2 py-1"
      style={{transform: [{translateX: left}], opacity: width > 0 ? 1 : 0}}>
      <Text variant="tag" color="surface" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}
