import {startTransition, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
import {clampValue} from '../../domain/clampValue';
import {findNearestIndex, type ValueAxis} from '../../domain/progress/chartScale';
import {roundToStep} from '../../domain/units';
import {Text} from '../Text';
import {ChartTooltip} from './ChartTooltip';

export const PLOT_HEIGHT = 92;
/** Room around the plot for the markers and the line's thickness. */
export const PLOT_INSET = 10;
const VALUE_LABEL_WIDTH = 30;
const DATE_LABEL_WIDTH = 72;
const MAX_LABEL_SCALE = 1.2;

/** A text at a horizontal position of the plot, from 0 to 1. */
export interface ChartLabel {
  fraction: number;
  text: string;
}

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  axis: ValueAxis;
  dateLabels: readonly ChartLabel[];
  /** The position of each value. A touch selects the nearest. */
  valueFractions: readonly number[];
  formatSelection(index: number): string;
  /** Draws the data in a box that is `PLOT_INSET` larger than the plot on every side. */
  renderPlot(plotWidth: number, selectedIndex: number | undefined): ReactNode;
}

/** The grid, labels and touch handling that line and bar charts share. */
export function ChartFrame({
  summary,
  axis,
  dateLabels,
  valueFractions,
  formatSelection,
  renderPlot,
}: ChartFrameProps): ReactElement {
  const {t} = useTranslation();
  const [frameWidth, setFrameWidth] = useState(0);
  const [touchFraction, setTouchFraction] = useState<number>();
  const plotLeft = VALUE_LABEL_WIDTH + PLOT_INSET;
  const plotWidth = frameWidth - plotLeft - PLOT_INSET;
  const selectedIndex =
    touchFraction === undefined ? undefined : findNearestIndex(valueFractions, touchFraction);

  /** The plot mounts in an interruptible render, and stays mounted while its screen is hidden. */
  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0) {
      startTransition(() => setFrameWidth(layout.width));
    }
  }

  function selectValue({nativeEvent}: GestureResponderEvent): void {
    setTouchFraction((nativeEvent.locationX - plotLeft) / plotWidth);
  }

  /** Steps through the values. The first action selects the latest one. */
  function stepSelection({nativeEvent}: AccessibilityActionEvent): void {
    const lastIndex = valueFractions.length - 1;
    const step = nativeEvent.actionName === 'next' ? 1 : -1;
    const index =
      selectedIndex === undefined ? lastIndex : clampValue(selectedIndex + step, 0, lastIndex);
    setTouchFraction(valueFractions[index]);
    AccessibilityInfo.announceForAccessibility(formatSelection(index));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      accessibilityActions={[
        {name: 'previous', label: t('chart.previousValue')},
        {name: 'next', label: t('chart.nextValue')},
      ]}
      onAccessibilityAction={stepSelection}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectValue}
      onResponderMove={selectValue}
      onResponderTerminate={() => setTouchFraction(undefined)}
      className="mt-1"
      style={{height: PLOT_HEIGHT + 2 * PLOT_INSET + 18}}>
      {plotWidth > 0 && (
        <View pointerEvents="none" className="flex-1 select-none">
          <GridLines axis={axis} />
          <View
            className="absolute"
            style={{left: VALUE_LABEL_WIDTH, right: 0, height: PLOT_HEIGHT + 2 * PLOT_INSET}}>
            {renderPlot(plotWidth, selectedIndex)}
          </View>
          {dateLabels.map(({fraction, text}) => (
            <DateLabel
              key={text}
              text={text}
              centerX={plotLeft + fraction * plotWidth}
              frameWidth={frameWidth}
            />
          ))}
          {selectedIndex !== undefined && (
            <ChartTooltip
              text={formatSelection(selectedIndex)}
              centerX={plotLeft + (valueFractions[selectedIndex] ?? 0) * plotWidth}
              frameWidth={frameWidth}
            />
          )}
        </View>
      )}
    </View>
  );
}

function GridLines({axis: {min, max}}: {axis: ValueAxis}): ReactElement[] {
  return [max, (min + max) / 2, min].map((value, index) => (
    <View
      key={value}
      className="absolute inset-x-0 h-5 flex-row items-center"
      style={{top: PLOT_INSET - 10 + (index * PLOT_HEIGHT) / 2}}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        numberOfLines={1}
        style={{minWidth: VALUE_LABEL_WIDTH + 4}}>
        {roundToStep(value, 0.01)}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  ));
}

function DateLabel({
  text,
  centerX,
  frameWidth,
}: {
  text: string;
  centerX: number;
  frameWidth: number;
}): ReactElement {
  const isAtEnd = centerX + DATE_LABEL_WIDTH / 2 > frameWidth;
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      numberOfLines={1}
      className={`absolute bottom-0 ${isAtEnd ? 'text-right' : 'text-center'}`}
      style={{
        width: DATE_LABEL_WIDTH,
        left: isAtEnd ? frameWidth - DATE_LABEL_WIDTH : centerX - DATE_LABEL_WIDTH / 2,
      }}>
      {text}
    </Text>
  );
}
