import {useTranslation} from 'react-i18next';
import {countDaysBetween} from '../../../domain/dates';
import type {PlanContext} from '../../../domain/dayPlan';
import {findNextWorkout} from '../../../domain/schedule';
import {useFormatters} from '../../../hooks/useFormatters';

/** Returns the sentence that names the next workout, if one is scheduled. */
export function useNextWorkoutText(context: PlanContext): string | undefined {
  const {t} = useTranslation('today');
  const {formatDate} = useFormatters();
  const next = findNextWorkout(context);
  if (!next) {
    return undefined;
  }
  const dayCount = countDaysBetween(context.today, next.date);
  const day = formatDate(next.date, dayCount < 7 ? 'weekday' : 'long');
  return t(dayCount === 1 ? 'nextWorkout.tomorrow' : 'nextWorkout.later', {
    name: next.workout.name,
    day,
  });
}
