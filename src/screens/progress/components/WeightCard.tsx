import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChartHeadline} from '../../../components/charts/ChartHeadline';
import {TrendChart} from '../../../components/charts/TrendChart';
import {Lock, Plus, Scale} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {getCurrentBmi} from '../../../domain/health/bmi';
import {getDailySamples} from '../../../domain/health/samples';
import {filterByRange, getChange, type ChartPoint} from '../../../domain/progress/chartPoints';
import {convertFromKg, roundToStep} from '../../../domain/units';
import {useHealthConnection} from '../../../hooks/health/useHealthConnection';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatOneDecimal} from '../../../i18n/formatOneDecimal';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import type {HealthCardProps} from './healthCardProps';
import {HealthSettingsButton} from './HealthSettingsButton';

export function WeightCard({samples, range, onOpenEntry}: HealthCardProps): ReactElement {
  const {t} = useTranslation(['progress', 'health', 'common']);
  const {unitSystem, weightUnit: unit, formatDate} = useFormatters();
  const {provider} = useHealthConnection();
  const {latestPoint, points, bmi} = useMemo(() => {
    const allPoints = getDailySamples(samples, 'weight').map(({date, value}) => ({
      date,
      value: roundToStep(convertFromKg(value, unitSystem), 0.1),
    }));
    return {
      latestPoint: allPoints.at(-1),
      points: filterByRange(allPoints, range),
      bmi: getCurrentBmi(samples),
    };
  }, [samples, range, unitSystem]);
  const formatValue = (value: number): string => `${formatOneDecimal(value)} ${unit}`;

  return (
    <ChartCard
      title={t('weight.title')}
      action={
        <Button
          label={t('common:actions.add')}
          accessibilityLabel={t('weight.add')}
          icon={Plus}
          variant="tinted"
          size="small"
          onPress={() => onOpenEntry('weight')}
        />
      }>
      {latestPoint ? (
        <>
          <ChartHeadline
            figure={formatOneDecimal(latestPoint.value)}
            caption={
              bmi === undefined ? unit : t('weight.unitWithBmi', {unit, bmi: formatOneDecimal(bmi)})
            }>
            <Tag icon={Lock} label={t('health:deviceOnly')} className="ml-auto" />
          </ChartHeadline>
          {points.length > 0 ? (
            <TrendChart
              title={t('weight.title')}
              points={points}
              range={range}
              formatValue={formatValue}
            />
          ) : (
            <ChartEmptyState
              icon={Scale}
              title={t('weight.emptyRangeTitle')}
              message={t('weight.emptyRangeMessage', {
                date: formatDate(latestPoint.date, 'withYear'),
              })}
            />
          )}
          <WeightChange points={points} formatValue={formatValue} />
          {bmi === undefined && (
            <Button
              label={t('weight.addHeight')}
              variant="neutral"
              size="small"
              className="-mb-1 self-start"
              onPress={() => onOpenEntry('height')}
            />
          )}
        </>
      ) : (
        <ChartEmptyState
          icon={Scale}
          title={t('weight.emptyTitle')}
          message={t('weight.emptyMessage', {provider: t(`health:providers.${provider}`)})}>
          <HealthSettingsButton />
        </ChartEmptyState>
      )}
    </ChartCard>
  );
}

interface WeightChangeProps {
  points: readonly ChartPoint[];
  formatValue(value: number): string;
}

function WeightChange({points, formatValue}: WeightChangeProps): ReactElement | null {
  const {t} = useTranslation('progress');
  const {formatDate} = useFormatters();
  const change = getChange(points);
  if (change === undefined || !points[0]) {
    return null;
  }
  const values = {amount: formatValue(Math.abs(change)), date: formatDate(points[0].date, 'short')};
  const direction = change > 0 ? 'up' : 'down';
  return (
    <Text variant="secondary" className="mt-1">
      {t(`weight.${change === 0 ? 'steady' : direction}`, values)}
    </Text>
  );
}
