import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChartHeadline} from '../../../components/charts/ChartHeadline';
import {Icon} from '../../../components/Icon';
import {CalendarCheck, ListChecks} from '../../../components/icons';
import {InsetRow} from '../../../components/InsetRow';
import {filterByRange, getChartRange, type ChartRange} from '../../../domain/progress/chartPoints';
import {
  countWeeksOnPlan,
  getCompletionPercent,
  getWeeklyCompletion,
  ON_PLAN_PERCENT,
  sumTaskCounts,
} from '../../../domain/progress/completion';
import type {DailyTask} from '../../../models/dailyTask';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import {CompletionChart} from './CompletionChart';

interface CompletionCardProps {
  /** The tasks of the longest range, because the weeks on plan do not depend on `range`. */
  tasks: readonly DailyTask[];
  range: ChartRange;
}

export function CompletionCard({tasks, range}: CompletionCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const yearWeeks = useMemo(
    () => getWeeklyCompletion(tasks, getChartRange('year', range.endDate)),
    [tasks, range.endDate],
  );
  const weeks = filterByRange(yearWeeks, range);
  const counts = sumTaskCounts(weeks);
  const onPlanCount = countWeeksOnPlan(yearWeeks);
  const coversYear = onPlanCount >= yearWeeks.length - 1;

  return (
    <ChartCard title={t('completion.title')}>
      {counts.dueCount > 0 ? (
        <>
          <ChartHeadline
            figure={t('completion.percent', {percent: getCompletionPercent(counts)})}
            caption={t('completion.caption', {...counts})}
          />
          <CompletionChart weeks={weeks} />
          <View className="mt-2">
            <InsetRow
              title={
                coversYear
                  ? t('completion.yearOnPlan')
                  : t('completion.weeksOnPlan', {count: onPlanCount})
              }
              subtitle={t('completion.onPlanRule', {percent: ON_PLAN_PERCENT})}
              leading={
                <View className="h-[50px] w-[50px] items-center justify-center rounded-thumbnail bg-surface">
                  <Icon
                    icon={CalendarCheck}
                    size={24}
                    color={onPlanCount > 0 ? 'success' : 'textSecondary'}
                  />
                </View>
              }
            />
          </View>
        </>
      ) : (
        <ChartEmptyState
          icon={ListChecks}
          title={t('completion.emptyTitle')}
          message={t('completion.emptyMessage')}
        />
      )}
    </ChartCard>
  );
}
