import {memo, useMemo, type ReactElement} from 'react';
import {LineChart} from 'react-native-gifted-charts';
import {useTheme} from '../../themes/useTheme';
import {PLOT_INSET} from './ChartFrame';
import {PLOT_OPTIONS} from './plotOptions';

/** A position in the plot. Both coordinates run from 0 to 1, and `y` rises. */
export interface PlotPosition {
  x: number;
  y: number;
}

interface LinePlotProps {
  /** At least two, in ascending order of `x`. */
  positions: readonly PlotPosition[];
  plotWidth: number;
}

function LinePlotView({positions, plotWidth}: LinePlotProps): ReactElement {
  const {colors} = useTheme();
  const data = useMemo(
    () =>
      positions.map(({x, y}, index) => ({
        value: y * 100,
        spacing: ((positions[index + 1]?.x ?? x) - x) * plotWidth,
      })),
    [positions, plotWidth],
  );
  const startX = positions[0]?.x ?? 0;
  const endX = positions.at(-1)?.x ?? 0;
  return (
    <LineChart
      {...PLOT_OPTIONS}
      areaChart
      hideDataPoints
      data={data}
      maxValue={100}
      width={plotWidth + 2 * PLOT_INSET}
      yAxisExtraHeight={PLOT_INSET + 1}
      initialSpacing={PLOT_INSET + startX * plotWidth}
      // The library closes the area at `spacing` times the gap count, so it must be the mean gap.
      spacing={((endX - startX) * plotWidth) / (positions.length - 1)}
      endSpacing={PLOT_INSET}
      thickness={2.5}
      strokeLinecap="round"
      color={colors.chartPrimary}
      startFillColor={colors.chartPrimary}
      endFillColor={colors.chartSecondary}
      startOpacity={0.28}
      endOpacity={0}
    />
  );
}

/** Memoized, so that moving the selection does not recompute the path. */
export const LinePlot = memo(LinePlotView);
