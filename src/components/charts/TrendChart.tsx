import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ChartPoint, ChartRange} from '../../domain/progress/chartPoints';
import {
  getDateFraction,
  getValueAxis,
  listTickDates,
  type ValueAxis,
} from '../../domain/progress/chartScale';
import {useFormatters} from '../../hooks/useFormatters';
import {Text} from '../Text';
import {ChartFrame, PLOT_HEIGHT, PLOT_INSET} from './ChartFrame';
import {LinePlot, type PlotPosition} from './LinePlot';

const MARKER_SIZE = 12;

export interface TrendChartProps {
  /** Names the chart in its spoken summary. */
  title: string;
  /** At least one, inside `range`, one per date, oldest first, in the user's units. */
  points: readonly ChartPoint[];
  range: ChartRange;
  /** Returns a value with its unit. */
  formatValue(value: number): string;
  /** Defaults to the tightest axis around the values. */
  axis?: ValueAxis;
}

/** A line over dates, with the value nearest to a touch. */
export function TrendChart({
  title,
  points,
  range,
  formatValue,
  axis,
}: TrendChartProps): ReactElement {
  const {t} = useTranslation('progress');
  const {formatDate} = useFormatters();
  const values = points.map(({value}) => value);
  const {min, max} = axis ?? getValueAxis(values);
  const positions = useMemo(
    () =>
      points.map(({date, value}) => ({
        x: getDateFraction(date, range),
        y: (value - min) / (max - min),
      })),
    [points, range, min, max],
  );

  function describePoint(index: number): {value: string; date: string} {
    const {value = 0, date = range.endDate} = points.at(index) ?? {};
    return {value: formatValue(value), date: formatDate(date, 'withYear')};
  }

  const first = describePoint(0);
  const last = describePoint(-1);
  const summary =
    points.length === 1
      ? t('chart.singleSummary', {title, ...first})
      : t('chart.summary', {
          title,
          firstValue: first.value,
          firstDate: first.date,
          lastValue: last.value,
          lastDate: last.date,
          minValue: formatValue(Math.min(...values)),
          maxValue: formatValue(Math.max(...values)),
        });

  return (
    <>
      <ChartFrame
        // A new range or series clears the selection.
        key={`${title}/${range.startDate}`}
        summary={summary}
        axis={{min, max}}
        dateLabels={listTickDates(range, 4).map(date => ({
          fraction: getDateFraction(date, range),
          text: formatDate(date, 'short'),
        }))}
        valueFractions={positions.map(({x}) => x)}
        formatSelection={index => t('chart.point', describePoint(index))}
        renderPlot={(plotWidth, selectedIndex) => (
          <>
            {positions.length > 1 && <LinePlot positions={positions} plotWidth={plotWidth} />}
            <PointMarker
              position={positions.at(selectedIndex ?? -1)}
              plotWidth={plotWidth}
              isSelected={selectedIndex !== undefined}
            />
          </>
        )}
      />
      {points.length === 1 && (
        <Text variant="secondary" className="mt-1">
          {t('chart.singlePoint')}
        </Text>
      )}
    </>
  );
}

interface PointMarkerProps {
  position: PlotPosition | undefined;
  plotWidth: number;
  isSelected: boolean;
}

function PointMarker({
  position = {x: 0, y: 0},
  plotWidth,
  isSelected,
}: PointMarkerProps): ReactElement {
  const left = PLOT_INSET + position.x * plotWidth - MARKER_SIZE / 2;
  return (
    <View className="absolute inset-y-0 items-center" style={{left, width: MARKER_SIZE}}>
      {isSelected && (
        <View className="w-px bg-control-border" style={{height: PLOT_INSET + PLOT_HEIGHT}} />
      )}
      <View
        className="absolute rounded-full border-[2.5px] border-chart-primary bg-surface"
        style={{
          top: PLOT_INSET + (1 - position.y) * PLOT_HEIGHT - MARKER_SIZE / 2,
          width: MARKER_SIZE,
          height: MARKER_SIZE,
        }}
      />
    </View>
  );
}
