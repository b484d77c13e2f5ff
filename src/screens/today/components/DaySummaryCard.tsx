import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {AccentText} from '../../../components/AccentText';
import {ProgressRing} from '../../../components/ProgressRing';
import {Text} from '../../../components/Text';
import type {DayPlan, PlanContext} from '../../../domain/dayPlan';
import {getDayTotals} from '../../../domain/dayStatus';
import {describeDay} from './describeDay';
import {WeekStrip} from './WeekStrip';

interface DaySummaryCardProps {
  plan: DayPlan;
  /** Until then `plan` is empty, and its totals would be wrong. */
  isLoaded: boolean;
  context: PlanContext;
  /** It changes before `plan` does. */
  selectedDate: string;
  onSelectDate(date: string): void;
}

export function DaySummaryCard({
  plan,
  isLoaded,
  context,
  selectedDate,
  onSelectDate,
}: DaySummaryCardProps): ReactElement {
  return (
    <Card className="gap-2 pb-1.5">
      {isLoaded ? (
        <DayProgress plan={plan} context={context} />
      ) : (
        <View className="h-[68px] rounded-row bg-surface-inset" />
      )}
      <WeekStrip selectedDate={selectedDate} context={context} onSelect={onSelectDate} />
    </Card>
  );
}

function DayProgress({plan, context}: Pick<DaySummaryCardProps, 'plan' | 'context'>): ReactElement {
  const {t} = useTranslation('today');
  const totals = getDayTotals(plan);
  const {doneCount, taskCount} = totals;
  const {headline, details} = describeDay(plan, totals, context, t);
  const name = plan.date === context.today ? context.data.profile?.displayName : undefined;

  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1 gap-0.5">
        <Text variant="headline">
          {headline}
          {name !== undefined && (
            <>
              , <AccentText>{name}</AccentText>
            </>
          )}
        </Text>
        <Text variant="secondary">{details}</Text>
      </View>
      <ProgressRing
        progress={taskCount === 0 ? 0 : doneCount / taskCount}
        accessibilityLabel={t('summary.ringLabel', {doneCount, taskCount})}>
        <Text
          variant={taskCount > 9 ? 'label' : 'rowTitle'}
          maxFontSizeMultiplier={1.2}>{`${doneCount}/${taskCount}`}</Text>
      </ProgressRing>
    </View>
  );
}
