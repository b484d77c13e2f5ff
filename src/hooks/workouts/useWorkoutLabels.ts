import {useTranslation} from 'react-i18next';
import {WEEKDAY_ORDER} from '../../domain/dates';
import {estimateMinutes} from '../../domain/duration';
import type {Schedule, TaskTemplate} from '../../models/workout';
import {useExercises} from '../catalog/useExercises';
import {useFormatters} from '../useFormatters';
import {useToday} from '../useToday';

const LISTED_DATE_COUNT = 3;

interface WorkoutLabels {
  getExerciseName(exerciseId: string): string;
  /** "5 exercises · About 38 min". */
  formatSize(tasks: readonly TaskTemplate[]): string;
  /** "Tue, Fri, 14 Jan". Past dates are omitted. */
  formatSchedule(schedule: Pick<Schedule, 'weekdays' | 'dates'> | undefined): string;
}

export function useWorkoutLabels(): WorkoutLabels {
  const {t} = useTranslation(['workouts', 'common']);
  const {exerciseMap} = useExercises();
  const {formatDate} = useFormatters();
  const today = useToday();
  return {
    getExerciseName: exerciseId => exerciseMap.get(exerciseId)?.name ?? t('unknownExercise'),
    formatSize: tasks =>
      [
        t('exerciseCount', {count: tasks.length}),
        t('aboutMinutes', {count: estimateMinutes(tasks, exerciseMap)}),
      ].join(' · '),
    formatSchedule({weekdays, dates} = {weekdays: [], dates: []}) {
      if (weekdays.length === WEEKDAY_ORDER.length) {
        return t('schedule.everyDay');
      }
      const upcomingDates = dates.filter(date => date >= today).sort();
      const unlistedCount = upcomingDates.length - LISTED_DATE_COUNT;
      const parts = [
        ...WEEKDAY_ORDER.filter(day => weekdays.includes(day)).map(day =>
          t(`common:weekdays.short.${day}`),
        ),
        ...upcomingDates
          .slice(0, LISTED_DATE_COUNT)
          .map(date => (date === today ? t('today') : formatDate(date, 'short'))),
        ...(unlistedCount > 0 ? [t('schedule.moreDates', {count: unlistedCount})] : []),
      ];
      return parts.join(', ') || t('schedule.none');
    },
  };
}
