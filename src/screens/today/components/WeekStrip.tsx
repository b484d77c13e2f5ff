import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Check, ChevronLeft, ChevronRight} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {addDays, getWeekStart, WEEKDAY_ORDER} from '../../../domain/dates';
import type {PlanContext} from '../../../domain/dayPlan';
import {getDayState, type DayState} from '../../../domain/dayStatus';
import {useFormatters} from '../../../hooks/useFormatters';
import {SwipeableWeek} from './SwipeableWeek';

interface WeekStripProps {
  selectedDate: string;
  context: PlanContext;
  onSelect(date: string): void;
}

/** The days of one week. A swipe or a button selects the same weekday of an adjacent week. */
export function WeekStrip({selectedDate, context, onSelect}: WeekStripProps): ReactElement {
  const {t} = useTranslation('today');
  const weekStart = getWeekStart(selectedDate);

  function shiftWeek(weekCount: number): void {
    onSelect(addDays(selectedDate, 7 * weekCount));
  }

  return (
    <View>
      <SwipeableWeek onShiftWeek={shiftWeek}>
        <View className="flex-row">
          {WEEKDAY_ORDER.map((weekday, index) => {
            const date = addDays(weekStart, index);
            return (
              <DayButton
                key={date}
                date={date}
                weekday={weekday}
                state={getDayState(date, context)}
                isSelected={date === selectedDate}
                isToday={date === context.today}
                onSelect={onSelect}
              />
            );
          })}
        </View>
      </SwipeableWeek>
      <View className="-mx-1 -mt-1 flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          shape="small"
          accessibilityLabel={t('week.previous')}
          onPress={() => shiftWeek(-1)}
        />
        {selectedDate === context.today ? (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('week.current')}
          </Text>
        ) : (
          <Button
            label={t('week.backToToday')}
            variant="tinted"
            size="small"
            className="shrink"
            onPress={() => onSelect(context.today)}
          />
        )}
        <IconButton
          icon={ChevronRight}
          shape="small"
          accessibilityLabel={t('week.next')}
          onPress={() => shiftWeek(1)}
        />
      </View>
    </View>
  );
}

interface DayButtonProps {
  date: string;
  weekday: (typeof WEEKDAY_ORDER)[number];
  state: DayState;
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: string): void;
}

const DayButton = memo(function DayButtonView({
  date,
  weekday,
  state,
  isSelected,
  isToday,
  onSelect,
}: DayButtonProps): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const {formatDate} = useFormatters();
  const restingClass = state === 'done' ? 'bg-success-tint' : 'bg-surface-inset';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={t(`week.states.${state}`, {date: formatDate(date, 'long')})}
      onPress={() => onSelect(date)}
      className="flex-1 items-center gap-0.5 active:opacity-60">
      <Text
        variant="tag"
        color={isToday ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}>
        {t(`common:weekdays.initial.${weekday}`)}
      </Text>
      <View
        className={`h-[38px] w-[38px] items-center justify-center rounded-full ${isSelected ? 'bg-accent' : restingClass} ${isToday ? 'border-2 border-accent' : ''}`}>
        {state === 'done' && !isSelected ? (
          <Icon icon={Check} size={17} color="success" strokeWidth={2.5} />
        ) : (
          <Text
            variant="label"
            color={isSelected ? 'surface' : 'textPrimary'}
            maxFontSizeMultiplier={1.3}>
            {Number(date.slice(8))}
          </Text>
        )}
      </View>
      <View
        className={`mt-px h-[5px] w-[5px] rounded-full ${state === 'planned' && !isSelected ? 'bg-accent' : 'bg-surface'}`}
      />
    </Pressable>
  );
});
