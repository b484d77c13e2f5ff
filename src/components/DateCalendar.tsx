import {createContext, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useRequiredContext} from '../contexts/useRequiredContext';
import {addDays, WEEKDAY_ORDER} from '../domain/dates';
import {useFormatters} from '../hooks/useFormatters';
import {useToday} from '../hooks/useToday';
import {IconButton} from './IconButton';
import {ChevronLeft, ChevronRight} from './icons';
import {Text} from './Text';

const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface DateSelection {
  minDate?: string;
  selectedDates: readonly string[];
  onPressDate(date: string): void;
}

// The library memoizes its days and passes them only its own props.
const SelectionContext = createContext<DateSelection | null>(null);
SelectionContext.displayName = 'SelectionContext';

function CalendarDay({date}: {date?: DateData}): ReactElement | null {
  const {minDate = '', selectedDates, onPressDate} = useRequiredContext(SelectionContext);
  const {formatDate} = useFormatters();
  const today = useToday();
  if (!date) {
    return null;
  }
  const {dateString, day} = date;
  const isSelected = selectedDates.includes(dateString);
  const isDisabled = dateString < minDate;
  const unselectedClass = dateString === today ? 'bg-accent-tint' : '';
  return (
    <Pressable
      role="button"
      aria-label={formatDate(dateString, 'long')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPressDate(dateString)}
      className="h-11 items-center justify-center self-stretch active:opacity-60">
      <View
        className={`h-[38px] w-[38px] items-center justify-center rounded-full ${isSelected ? 'bg-accent' : unselectedClass} ${isDisabled ? 'opacity-30' : ''}`}>
        <Text
          variant="label"
          color={isSelected ? 'surface' : 'textPrimary'}
          maxFontSizeMultiplier={1.4}>
          {day}
        </Text>
      </View>
    </Pressable>
  );
}

function HiddenHeader(): null {
  return null;
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** A month of dates to choose from. `initialDate` selects the month that is shown first. */
export function DateCalendar({
  initialDate,
  ...selection
}: DateSelection & {initialDate: string}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  return (
    <SelectionContext value={selection}>
      <View>
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={ChevronLeft}
            shape="small"
            accessibilityLabel={t('calendar.previousMonth')}
            isDisabled={monthStart <= (selection.minDate ?? '')}
            onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
          />
          <Text variant="rowTitle" aria-live="polite" className="shrink">
            {formatDate(monthStart, 'month')}
          </Text>
          <IconButton
            icon={ChevronRight}
            shape="small"
            accessibilityLabel={t('calendar.nextMonth')}
            onPress={() => setMonthStart(getMonthStart(addDays(monthStart, 31)))}
          />
        </View>
        <View aria-hidden className="flex-row px-[5px] py-1">
          {WEEKDAY_ORDER.map(weekday => (
            <Text key={weekday} variant="secondary" className="flex-1 text-center">
              {t(`weekdays.initial.${weekday}`)}
            </Text>
          ))}
        </View>
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={1}
          hideExtraDays
          customHeader={HiddenHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </View>
    </SelectionContext>
  );
}
