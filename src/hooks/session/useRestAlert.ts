import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {playHaptic} from '../../lib/haptics';
import {useDeadline} from './useDeadline';
import {useRestTimer} from './useRestTimer';

const NOTIFICATION_ID = 'restTimer';
/** A later call means that the rest ended in the background, where the notification reported it. */
const MAX_HAPTIC_DELAY_MS = 1500;

/** Ends the rest with a haptic in the foreground or a notification in the background. Mount it once. */
export function useRestAlert(): void {
  const {t} = useTranslation('session');
  const {clock, reminders} = useServices();
  const {period, stopRest} = useRestTimer();
  const endsAt = period?.endsAt;

  useDeadline(endsAt, delayMs => {
    stopRest();
    if (delayMs < MAX_HAPTIC_DELAY_MS) {
      playHaptic('success');
    }
  });

  useEffect(() => {
    if (endsAt === undefined) {
      return undefined;
    }
    function reportFailure(error: unknown): void {
      console.warn('The rest notification could not be updated', error);
    }
    // A notification from before a restart would alert a second time.
    reminders.cancel(NOTIFICATION_ID).catch(reportFailure);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        reminders.cancel(NOTIFICATION_ID).catch(reportFailure);
      } else if (state === 'background' && endsAt > clock.getNow()) {
        const text = {
          title: t('rest.notificationTitle'),
          body: t('rest.notificationBody'),
          channelName: t('rest.channelName'),
        };
        reminders
          .schedule({id: NOTIFICATION_ID, kind: 'restTimer', timestampMs: endsAt, ...text})
          .catch(reportFailure);
      }
    });
    return () => subscription.remove();
  }, [endsAt, clock, reminders, t]);
}
