import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TrendChart, type TrendChartProps} from '../../../components/charts/TrendChart';
import {getWeeklyMeans} from '../../../domain/progress/chartPoints';

/** With more points than this, the day-to-day variation fills the plot and hides the trend. */
const MAX_DAILY_POINT_COUNT = 100;

/** A trend of daily values that shows weekly means when there are many. */
export function DailyTrendChart({
  points,
  formatValue,
  ...chartProps
}: TrendChartProps): ReactElement {
  const {t} = useTranslation('progress');
  const weeklyMeans = useMemo(
    () => (points.length > MAX_DAILY_POINT_COUNT ? getWeeklyMeans(points) : undefined),
    [points],
  );
  return (
    <TrendChart
      {...chartProps}
      points={weeklyMeans ?? points}
      formatValue={
        weeklyMeans ? value => t('chart.weeklyMean', {value: formatValue(value)}) : formatValue
      }
    />
  );
}
