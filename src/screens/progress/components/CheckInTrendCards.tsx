import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChartHeadline} from '../../../components/charts/ChartHeadline';
import {HeartPulse, Moon} from '../../../components/icons';
import {getRecoveryPoints} from '../../../domain/health/recoveryPoints';
import {getDailySamples} from '../../../domain/health/samples';
import {filterByRange} from '../../../domain/progress/chartPoints';
import {getMean} from '../../../domain/statistics';
import {useHealthFormatters} from '../../../hooks/health/useHealthFormatters';
import {formatOneDecimal} from '../../../i18n/formatOneDecimal';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import {DailyTrendChart} from './DailyTrendChart';
import type {HealthCardProps} from './healthCardProps';

const SCORE_AXIS = {min: 0, max: 100};

export function SleepTrendCard({samples, range, onOpenEntry}: HealthCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const {formatHealthValue} = useHealthFormatters();
  const points = useMemo(
    () => filterByRange(getDailySamples(samples, 'sleep'), range),
    [samples, range],
  );
  return (
    <ChartCard
      title={t('sleep.trendTitle')}
      action={
        <Button
          label={t('checkIn')}
          variant="tinted"
          size="small"
          onPress={() => onOpenEntry('checkIn')}
        />
      }>
      {points.length > 0 ? (
        <>
          <ChartHeadline
            figure={formatOneDecimal(getMean(points.map(({value}) => value)))}
            caption={t('sleep.average')}
          />
          <DailyTrendChart
            title={t('sleep.title')}
            points={points}
            range={range}
            formatValue={hours => formatHealthValue('sleep', hours)}
          />
        </>
      ) : (
        <ChartEmptyState
          icon={Moon}
          title={t('sleep.emptyTitle')}
          message={t('sleep.emptyMessage')}
        />
      )}
    </ChartCard>
  );
}

export function RecoveryTrendCard({samples, range}: HealthCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const points = useMemo(() => getRecoveryPoints(samples, range), [samples, range]);
  return (
    <ChartCard title={t('recovery.trendTitle')}>
      {points.length > 0 ? (
        <>
          <ChartHeadline
            figure={String(Math.round(getMean(points.map(({value}) => value))))}
            caption={t('recovery.average')}
          />
          <DailyTrendChart
            title={t('recovery.title')}
            points={points}
            range={range}
            axis={SCORE_AXIS}
            formatValue={score => String(Math.round(score))}
          />
        </>
      ) : (
        <ChartEmptyState
          icon={HeartPulse}
          title={t('recovery.emptyTitle')}
          message={t('recovery.emptyMessage')}
        />
      )}
    </ChartCard>
  );
}
