import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useDeferredValue, useEffect, useMemo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {getTimeZone} from 'react-native-localize';
import {useReminderScheduler} from '../../contexts/ReminderSchedulerProvider';
import {useServices} from '../../contexts/ServicesContext';
import {planReminders, type PlannedReminder} from '../../domain/reminders/reminderPlan';
import {subscribeToActivation} from '../../lib/foregroundState';
import type {WallClockReminder} from '../../lib/reminders/reminderScheduler';
import {showToast} from '../../lib/toast';
import {usePlanContext} from '../tasks/usePlanContext';
import {useStableValue} from '../useStableValue';
import {useNotificationPermission} from './useNotificationPermission';

const MAX_LISTED_NAMES = 3;

function describeReminder(
  {date, time, plannedNames}: PlannedReminder,
  t: TFunction<'profile'>,
): WallClockReminder {
  const names = plannedNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const unlistedCount = plannedNames.length - MAX_LISTED_NAMES;
  const plannedBody =
    unlistedCount > 0
      ? t('notification.plannedAndMore', {names, count: unlistedCount})
      : t('notification.planned', {names});
  return {
    date,
    time,
    channelName: t('notification.channelName'),
    title: t('notification.title'),
    body: plannedNames.length > 0 ? plannedBody : t('notification.nothingPlanned'),
  };
}

/** Keeps the scheduled reminders in step with the slots and tasks, and opens Today on a tap. */
export function useReminderEffects(): void {
  const {t} = useTranslation('profile');
  const {reminders, clock} = useServices();
  const navigation = useNavigation();
  const scheduler = useReminderScheduler();
  const {permission} = useNotificationPermission();
  const context = useDeferredValue(usePlanContext());
  const plan = useStableValue(useMemo(() => planReminders(context), [context]));
  const timeZone = useSyncExternalStore(clock.subscribe, getTimeZone);

  useEffect(() => {
    if (permission === undefined) {
      return undefined;
    }
    const activePlan =
      permission === 'granted' ? plan.map(reminder => describeReminder(reminder, t)) : [];

    function reconcileReminders(): void {
      scheduler.reconcile(activePlan, getTimeZone()).catch(error => {
        console.warn('Reconciling reminders failed', error);
        if (activePlan.length > 0) {
          showToast({tone: 'error', message: t('reminders.scheduleFailed')});
        }
      });
    }

    reconcileReminders();
    return subscribeToActivation(reconcileReminders);
  }, [permission, plan, scheduler, t, timeZone]);

  useEffect(
    () =>
      reminders.subscribeToPress(kind => {
        if (kind === 'reminder') {
          navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
        }
      }),
    [navigation, reminders],
  );
}
