import type {ReactElement} from 'react';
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
  const monthEnd = getMonthEnd(monthStart);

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
      {listWeekStarts(monthStart, monthEnd).map(weekStart => (
        <View key={weekStart} className="flex-row">
          {listDates(weekStart, addDays(weekStart, 6)).map(date =>
            date < monthStart || date > monthEnd ? (
              <View key={date} className="flex-1" />
            ) : (
              <DayCell
                key={date}
                date={date}
                isToday={date === today}
                {...getDay(date)}
                onPress={() => onDayPress(date)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  date,
  isToday,
  isSelected = false,
  isDisabled = false,
  isDimmed = isDisabled,
  markLabel,
  onPress,
}: CalendarDay & {date: string; isToday: boolean; onPress(): void}): ReactElement {
  const {formatDate} = useFormatters();
  const restingClass = markLabel ? 'bg-success-tint' : '';
  const restingColor = markLabel ? 'success' : 'textPrimary';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[formatDate(date, 'long'), markLabel].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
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
}
