import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {
  addDays,
  addMonths,
  getMonthEnd,
  listDates,
  listWeekStarts,
  WEEKDAY_ORDER,
} from '../domain/dates';
import {useFormatters} from '../hooks/useFormatters';
import {useStableCallback} from '../hooks/useStableCallback';
import {IconButton} from './IconButton';
import {ChevronLeft, ChevronRight, ChevronsLeft, ChevronsRight} from './icons';
import {Text} from './Text';

export interface CalendarDay {
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but reports a press, so that the caller can say why it is refused. */
  isDimmed?: boolean;
  /** Highlights the day, and is spoken after its date. */
  markLabel?: string;
}

interface MonthCalendarProps {
  /** The first date of the month. */
  monthStart: string;
  today: string;
  hasYearButtons?: boolean;
  getDay(date: string): CalendarDay;
  onMonthChange(monthStart: string): void;
  onDayPress(date: string): void;
}

export function MonthCalendar({
  monthStart,
  today,
  hasYearButtons = false,
  getDay,
  onMonthChange,
  onDayPress,
}: MonthCalendarProps): ReactElement {
  const {t} = useTranslation(['history', 'common']);
  const {formatDate} = useFormatters();
  const handleDayPress = useStableCallback(onDayPress);
  const weeks = useMemo(
    () =>
      listCalendarWeeks(monthStart).map(dates =>
        dates.map(date => date && {date, dateLabel: formatDate(date, 'long')}),
      ),
    [monthStart, formatDate],
  );

  function getButtonProps(
    label: 'previousYear' | 'previousMonth' | 'nextMonth' | 'nextYear',
    monthCount: number,
  ): {accessibilityLabel: string; onPress(): void} {
    return {
      accessibilityLabel: t(`calendar.${label}`),
      onPress: () => onMonthChange(addMonths(monthStart, monthCount)),
    };
  }

  return (
    <View>
      <View className="flex-row items-center">
        {hasYearButtons && (
          <IconButton icon={ChevronsLeft} shape="small" {...getButtonProps('previousYear', -12)} />
        )}
        <IconButton icon={ChevronLeft} shape="small" {...getButtonProps('previousMonth', -1)} />
        <Text
          variant="rowTitle"
          role="heading"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center">
          {formatDate(monthStart, hasYearButtons ? 'shortMonth' : 'month')}
        </Text>
        <IconButton icon={ChevronRight} shape="small" {...getButtonProps('nextMonth', 1)} />
        {hasYearButtons && (
          <IconButton icon={ChevronsRight} shape="small" {...getButtonProps('nextYear', 12)} />
        )}
      </View>
      <View aria-hidden className="mt-1 flex-row">
        {WEEKDAY_ORDER.map(weekday => (
          <Text
            key={weekday}
            variant="tag"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center">
            {t(`common:weekdays.initial.${weekday}`)}
          </Text>
        ))}
      </View>
      {/* The keys are grid positions, so that another month updates the mounted cells. */}
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {days.map((day, dayIndex) =>
            day ? (
              <DayCell
                key={dayIndex}
                {...day}
                {...getDay(day.date)}
                isToday={day.date === today}
                onPress={handleDayPress}
              />
            ) : (
              <View key={dayIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** Returns seven dates per week, with `undefined` for each date outside the month. */
function listCalendarWeeks(monthStart: string): (string | undefined)[][] {
  const monthEnd = getMonthEnd(monthStart);
  return listWeekStarts(monthStart, monthEnd).map(weekStart =>
    listDates(weekStart, addDays(weekStart, 6)).map(date =>
      date < monthStart || date > monthEnd ? undefined : date,
    ),
  );
}

interface DayCellProps extends CalendarDay {
  date: string;
  dateLabel: string;
  isToday: boolean;
  onPress(date: string): void;
}

const DayCell = memo(function DayCellView({
  date,
  dateLabel,
  isToday,
  isSelected = false,
  isDisabled = false,
  isDimmed = isDisabled,
  markLabel,
  onPress,
}: DayCellProps): ReactElement {
  const restingClass = markLabel ? 'bg-success-tint' : '';
  const restingColor = markLabel ? 'success' : 'textPrimary';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[dateLabel, markLabel].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      className="h-11 flex-1 items-center justify-center active:opacity-60">
      <View
        className={`h-[38px] w-[38px] items-center justify-center rounded-full ${isSelected ? 'bg-accent' : restingClass} ${isToday ? 'border-2 border-accent' : ''} ${isDimmed ? 'opacity-40' : ''}`}>
        <Text
          variant="label"
          color={isSelected ? 'surface' : restingColor}
          maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Text>
        {markLabel !== undefined && (
          <View
            className={`absolute bottom-1 h-1 w-1 rounded-full ${isSelected ? 'bg-surface' : 'bg-success'}`}
          />
        )}
      </View>
    </Pressable>
  );
});
