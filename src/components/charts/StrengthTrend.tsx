import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getChange, type ChartPoint, type ChartRange} from '../../domain/progress/chartPoints';
import type {StrengthSeries} from '../../domain/progress/strength';
import {convertFromKg, getDisplayDistance, roundToStep} from '../../domain/units';
import {useFormatters} from '../../hooks/useFormatters';
import {TrendingDown, TrendingUp} from '../icons';
import {Tag} from '../Tag';
import {ChartHeadline} from './ChartHeadline';
import {TrendChart} from './TrendChart';

/** A series with a longer set is shown in minutes, or in kilometres or miles. */
const MAX_SECONDS_SHOWN = 300;
const MAX_METERS_SHOWN = 400;

interface StrengthTrendProps {
  exerciseName: string;
  /** With at least one point, all inside `range`. */
  series: StrengthSeries;
  range: ChartRange;
}

/** The latest value, the change and the chart of one exercise. */
export function StrengthTrend({exerciseName, series, range}: StrengthTrendProps): ReactElement {
  const {t} = useTranslation('progress');
  const {formatAmount} = useFormatters();
  const {points, unit} = useDisplaySeries(series);
  const change = roundToStep(getChange(points) ?? 0, 0.01);
  const isImprovement = series.measure === 'assistanceKg' ? change < 0 : change > 0;

  function formatValue(value: number): string {
    return series.measure === 'reps' ? formatAmount({reps: value}) : `${value} ${unit}`;
  }

  return (
    <>
      <ChartHeadline
        figure={String(points.at(-1)?.value)}
        caption={t(`strength.measures.${series.measure}`, {unit})}>
        {change !== 0 && (
          <Tag
            tone={isImprovement ? 'success' : 'neutral'}
            icon={change > 0 ? TrendingUp : TrendingDown}
            label={`${change > 0 ? '+' : '−'}${formatValue(Math.abs(change))}`}
          />
        )}
      </ChartHeadline>
      <TrendChart title={exerciseName} points={points} range={range} formatValue={formatValue} />
    </>
  );
}

/** Returns the points rounded and in the user's units. */
function useDisplaySeries({measure, points}: StrengthSeries): {points: ChartPoint[]; unit: string} {
  const {t} = useTranslation('training');
  const {unitSystem, weightUnit, distanceUnit} = useFormatters();
  return useMemo(() => {
    const maxValue = Math.max(...points.map(({value}) => value));
    const convertPoints = (convertValue: (value: number) => number): ChartPoint[] =>
      points.map(({date, value}) => ({date, value: convertValue(value)}));
    switch (measure) {
      case 'oneRepMaxKg':
      case 'assistanceKg':
        return {
          unit: weightUnit,
          points: convertPoints(kg => roundToStep(convertFromKg(kg, unitSystem), 0.1)),
        };
      case 'seconds':
        return maxValue > MAX_SECONDS_SHOWN
          ? {
              unit: t('units.minutes'),
              points: convertPoints(seconds => roundToStep(seconds / 60, 0.1)),
            }
          : {unit: t('units.seconds'), points: convertPoints(Math.round)};
      case 'distanceMeters':
        return maxValue > MAX_METERS_SHOWN
          ? {
              unit: distanceUnit,
              points: convertPoints(meters => getDisplayDistance(meters, unitSystem)),
            }
          : {unit: t('units.meters'), points: convertPoints(Math.round)};
      case 'reps':
        return {unit: '', points};
    }
  }, [measure, points, t, unitSystem, weightUnit, distanceUnit]);
}
