import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {CalendarDays} from '../../components/icons';
import {MonthCalendar} from '../../components/MonthCalendar';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useResultText} from '../../components/tasks/useResultText';
import {getMonthStart} from '../../domain/dates';
import {useExercises} from '../../hooks/catalog/useExercises';
import {useMonthWorkouts} from '../../hooks/session/useMonthWorkouts';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {LoggedTaskRow} from './components/LoggedTaskRow';
import {LoggedWorkoutHeading} from './components/LoggedWorkoutHeading';
import {listHistoryItems, type HistoryItem} from './historyItems';

const NO_ITEMS: HistoryItem[] = [];
/** Enough items to fill a tall phone below the calendar. */
const BATCH_ITEM_COUNT = 8;
const WINDOW_VIEWPORT_COUNT = 5;

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation('history');
  const {formatDate} = useFormatters();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [selectedDate, setSelectedDate] = useState<string>();
  const {workouts, status, retry} = useMonthWorkouts(monthStart);
  const {exerciseMap} = useExercises();
  const getResultText = useResultText();
  const items = useMemo(() => {
    const visibleWorkouts = workouts.filter(
      ({date}) => selectedDate === undefined || date === selectedDate,
    );
    return status === 'ready' ? listHistoryItems(visibleWorkouts) : NO_ITEMS;
  }, [workouts, selectedDate, status]);
  // The calendar responds first, and the rows follow in a render of their own.
  const renderedItems = useDeferredValue(items, NO_ITEMS);
  const listStatus = renderedItems === items ? status : 'loading';
  const trainedLabel = t('trained');
  const emptyKey = selectedDate ? 'emptyDay' : 'emptyMonth';

  function changeMonth(nextMonthStart: string): void {
    setMonthStart(nextMonthStart);
    setSelectedDate(undefined);
  }

  function renderItem({item}: {item: HistoryItem}): ReactElement {
    if (item.type === 'heading') {
      return <LoggedWorkoutHeading workout={item.workout} />;
    }
    const {task, isLast} = item;
    const resultText = getResultText(task.setLogs, exerciseMap.get(task.exerciseId));
    return <LoggedTaskRow task={task} resultText={resultText} isLast={isLast} />;
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlatList
        data={renderedItems}
        keyExtractor={({key}) => key}
        renderItem={renderItem}
        initialNumToRender={BATCH_ITEM_COUNT}
        maxToRenderPerBatch={BATCH_ITEM_COUNT}
        windowSize={WINDOW_VIEWPORT_COUNT}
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
                  ? trainedLabel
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
            {listStatus === 'loading' && <Skeleton />}
            {listStatus === 'error' && <ErrorState message={t('loadError')} onRetry={retry} />}
            {listStatus === 'ready' && (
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
