import type {TFunction} from 'i18next';
import type {DayPlan, PlanContext} from '../../../domain/dayPlan';
import type {DayTotals} from '../../../domain/dayStatus';
import {getActiveStreakLength} from '../../../domain/streak';

interface DayText {
  headline: string;
  details: string;
}

/** Returns the two lines of the card at the top of Today. */
export function describeDay(
  plan: DayPlan,
  totals: DayTotals,
  context: PlanContext,
  t: TFunction<'today'>,
): DayText {
  const {headline, details} =
    plan.date === context.today
      ? describeToday(totals, context, t)
      : describeOtherDay(totals, plan.date > context.today, t);
  const program = plan.groups.find(group => group.program)?.program;
  return {headline, details: program ? `${details} · ${t('programWeek', program)}` : details};
}

function describeToday(
  totals: DayTotals,
  {summary, today}: PlanContext,
  t: TFunction<'today'>,
): DayText {
  if (totals.plannedCount > 0) {
    return {
      headline: t('summary.remaining', {count: totals.plannedCount}),
      details: t('summary.minutesLeft', {count: totals.minutesLeft}),
    };
  }
  if (totals.doneCount > 0) {
    return {
      headline: t('summary.allDone'),
      details: t('summary.logged', {count: totals.doneCount}),
    };
  }
  const greeting = t(summary.doneTaskCount === 0 ? 'summary.welcome' : 'summary.hello');
  const hasStreak = getActiveStreakLength(summary.latestStreak, today) > 0;
  return {
    headline: totals.taskCount > 0 ? t('summary.allSkipped') : greeting,
    details: t(hasStreak ? 'summary.keepStreak' : 'summary.startStreak'),
  };
}

function describeOtherDay(
  {taskCount, doneCount, minutesLeft}: DayTotals,
  isFuture: boolean,
  t: TFunction<'today'>,
): DayText {
  if (!isFuture) {
    return {
      headline:
        doneCount > 0 ? t('summary.logged', {count: doneCount}) : t('summary.nothingLogged'),
      details: t('summary.logLate'),
    };
  }
  return taskCount > 0
    ? {
        headline: t('summary.planned', {count: taskCount}),
        details: t('summary.minutes', {count: minutesLeft}),
      }
    : {headline: t('summary.nothingPlanned'), details: t('summary.planAhead')};
}
