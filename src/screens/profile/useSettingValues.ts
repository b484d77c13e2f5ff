import {useTranslation} from 'react-i18next';
import {useEntitlement} from '../../hooks/entitlement/useEntitlement';
import {useHealthConnection} from '../../hooks/health/useHealthConnection';
import {useNotificationPermission} from '../../hooks/reminders/useNotificationPermission';
import {useProfile} from '../../hooks/store/useProfile';
import {useStoreSelector} from '../../hooks/store/useStoreSelector';
import {formatTimeOfDay} from '../../i18n/formatTimeOfDay';
import {useTheme} from '../../themes/useTheme';

type SettingName = 'training' | 'reminders' | 'health' | 'subscription' | 'appearance';

function useReminderSummary(): string {
  const {t} = useTranslation('profile');
  const {isQuiet} = useProfile();
  const {permission} = useNotificationPermission();
  const enabledSlots = useStoreSelector(snapshot => snapshot.notificationSlots).filter(
    slot => slot.enabled,
  );
  const [firstTime, ...otherTimes] = new Set(enabledSlots.map(slot => slot.time));
  if (firstTime === undefined) {
    return t('rows.off');
  }
  if (isQuiet || permission === 'denied') {
    return t(isQuiet ? 'reminders.quiet' : 'reminders.inactive');
  }
  return otherTimes.length === 0
    ? formatTimeOfDay(firstTime)
    : t('reminders.weeklyCount', {count: enabledSlots.length});
}

/** Returns the short value of each settings row; undefined while it is loading. */
export function useSettingValues(): Record<SettingName, string | undefined> {
  const {t} = useTranslation(['profile', 'paywall']);
  const {availableDays} = useProfile();
  const {appearance} = useTheme();
  const {status: healthStatus} = useHealthConnection();
  const {isPro, isLoading, entitlement} = useEntitlement();
  const proLabel = entitlement.plan ? t(`paywall:plans.${entitlement.plan}`) : t('rows.on');
  const subscription = isPro ? proLabel : t('rows.free');
  const health = t(
    healthStatus === 'connected' || healthStatus === 'noData' ? 'rows.on' : 'rows.off',
  );
  return {
    training: t('training.dayCount', {count: availableDays.length}),
    reminders: useReminderSummary(),
    health: healthStatus === 'loading' ? undefined : health,
    subscription: isLoading ? undefined : subscription,
    appearance: t(`appearance.themes.${appearance.themeName}`),
  };
}
