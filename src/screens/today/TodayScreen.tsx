import {useCallback, useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {RecoveryHint} from '../../components/health/RecoveryHint';
import {IconButton} from '../../components/IconButton';
import {Plus} from '../../components/icons';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/SyncBanner';
import {TabScreen} from '../../components/TabScreen';
import {getActiveStreakLength} from '../../domain/streak';
import {useDayPlan} from '../../hooks/tasks/useDayPlan';
import {usePlanContext} from '../../hooks/tasks/usePlanContext';
import {useFormatters} from '../../hooks/useFormatters';
import {AddTaskSheet} from './components/AddTaskSheet';
import {CarriedOverGroups} from './components/CarriedOverGroups';
import {DaySummaryCard} from './components/DaySummaryCard';
import {DayTasks} from './components/DayTasks';
import {StreakPill} from './components/StreakPill';
import {useSelectedDate} from './useSelectedDate';

export function TodayScreen(): ReactElement {
  const {t} = useTranslation('today');
  const {formatDate} = useFormatters();
  const context = usePlanContext();
  const {today, summary} = context;
  const [selectedDate, selectDate] = useSelectedDate(today);
  // The week strip responds first, and the day's rows follow in an interruptible render.
  const date = useDeferredValue(selectedDate);
  const {plan, status, retry} = useDayPlan(date);
  const [isAdding, setIsAdding] = useState(false);
  const openAddTask = useCallback(() => setIsAdding(true), []);
  const isToday = date === today;

  return (
    <TabScreen
      title={isToday ? t('title') : formatDate(date, 'weekday')}
      subtitle={formatDate(date, isToday ? 'long' : 'withYear')}
      actions={
        <>
          {isToday && <StreakPill length={getActiveStreakLength(summary.latestStreak, today)} />}
          <IconButton
            icon={Plus}
            variant="filled"
            shape="circle"
            accessibilityLabel={t('addTaskLabel')}
            onPress={openAddTask}
          />
        </>
      }>
      <SyncBanner />
      <DaySummaryCard
        isLoaded={status === 'ready'}
        plan={plan}
        context={context}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
      />
      {isToday && <RecoveryHint />}
      {isToday && <CarriedOverGroups today={today} />}
      {status === 'loading' && (
        <Card>
          <Skeleton />
        </Card>
      )}
      {status === 'error' && (
        <Card>
          <ErrorState message={t('loadError')} onRetry={retry} />
        </Card>
      )}
      {status === 'ready' && <DayTasks plan={plan} context={context} onAddTask={openAddTask} />}
      {isAdding && <AddTaskSheet date={date} onClose={() => setIsAdding(false)} />}
    </TabScreen>
  );
}
