import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChartHeadline} from '../../../components/charts/ChartHeadline';
import {Activity} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {
  BASELINE_DAYS,
  getRecoveryBreakdown,
  MIN_BASELINE_SAMPLES,
  SLEEP_TARGET_HOURS,
} from '../../../domain/recovery';
import {useHealthFormatters} from '../../../hooks/health/useHealthFormatters';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import type {HealthCardProps} from './healthCardProps';
import {MetricBar} from './MetricBar';

export function RecoveryBreakdownCard({
  samples,
  range,
  onOpenEntry,
}: HealthCardProps): ReactElement {
  const {t} = useTranslation(['progress', 'health', 'common']);
  const {formatHealthValue} = useHealthFormatters();
  const {score, sleep, heart} = getRecoveryBreakdown(samples, range.endDate);

  function getScoreProps(part?: {score: number}): {value: string; progress: number} {
    return part
      ? {value: String(Math.round(part.score)), progress: part.score / 100}
      : {value: t('noValue'), progress: 0};
  }

  const sleepDetail = sleep
    ? t('breakdown.sleepDetail', {
        value: formatHealthValue('sleep', sleep.hours),
        target: formatHealthValue('sleep', SLEEP_TARGET_HOURS),
      })
    : t('breakdown.sleepMissing');
  const heartDetail = heart
    ? t('breakdown.heartDetail', {
        value: formatHealthValue(heart.kind, heart.value),
        baseline: formatHealthValue(heart.kind, heart.baseline),
        dayCount: BASELINE_DAYS,
      })
    : t('breakdown.heartMissing', {sampleCount: MIN_BASELINE_SAMPLES, dayCount: BASELINE_DAYS});

  return (
    <ChartCard title={t('breakdown.title')} action={<Tag tone="filled" label={t('common:pro')} />}>
      {score === null ? (
        <ChartEmptyState
          icon={Activity}
          title={t('breakdown.emptyTitle')}
          message={t('breakdown.emptyMessage')}>
          <Button
            label={t('checkIn')}
            variant="tinted"
            size="small"
            onPress={() => onOpenEntry('checkIn')}
          />
        </ChartEmptyState>
      ) : (
        <View className="gap-3">
          <ChartHeadline figure={String(score)} caption={t('breakdown.caption')} />
          <MetricBar
            label={t('health:kinds.sleep')}
            detail={sleepDetail}
            {...getScoreProps(sleep)}
          />
          <MetricBar
            label={heart ? t(`health:kinds.${heart.kind}`) : t('breakdown.heart')}
            detail={heartDetail}
            {...getScoreProps(heart)}
          />
        </View>
      )}
    </ChartCard>
  );
}
