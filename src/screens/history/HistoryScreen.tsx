import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {CalendarDays} from '../../components/icons';
import {MonthCalendar} from '../../components/MonthCalendar';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {getMonthStart} from '../../domain/dates';
import {useMonthWorkouts} from '../../hooks/session/useMonthWorkouts';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {LoggedWorkoutCard} from './components/LoggedWorkoutCard';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation('history');
  const {formatDate} = useFormatters();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [selectedDate, setSelectedDate] = useState<string>();
  const {workouts, status, retry} = useMonthWorkouts(monthStart);
  const visibleWorkouts = workouts.filter(
    ({date}) => selectedDate === undefined || date === selectedDate,
  );
  const emptyKey = selectedDate ? 'emptyDay' : 'emptyMonth';

  function changeMonth(nextMonthStart: string): void {
    setMonthStart(nextMonthStart);
    setSelectedDate(undefined);
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlashList
        data={status === 'ready' ? visibleWorkouts : []}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <LoggedWorkoutCard workout={item} />}
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <Card padding="compact">
            <MonthCalendar
              hasYearButtons
              monthStart={monthStart}
              today={today}
              getDay={date => ({
                isSelected: date === selectedDate,
                isDisabled: date > today,
                markLabel: workouts.some(workout => workout.date === date)
                  ? t('trained')
                  : undefined,
              })}
              onMonthChange={changeMonth}
              onDayPress={date => setSelectedDate(date === selectedDate ? undefined : date)}
            />
            {selectedDate !== undefined && (
              <Button
                label={t('wholeMonth')}
                variant="link"
                size="small"
                onPress={() => setSelectedDate(undefined)}
              />
            )}
          </Card>
        }
        ListEmptyComponent={
          <Card className="mt-2.5">
            {status === 'loading' && <Skeleton />}
            {status === 'error' && <ErrorState message={t('loadError')} onRetry={retry} />}
            {status === 'ready' && (
              <EmptyState
                icon={CalendarDays}
                title={t(`${emptyKey}.title`, {month: formatDate(monthStart, 'month')})}
                message={t(`${emptyKey}.message`)}
              />
            )}
          </Card>
        }
      />
    </Screen>
  );
}
