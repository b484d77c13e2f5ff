import {useEffect} from 'react';
import {useReminderScheduler} from '../../contexts/ReminderSchedulerProvider';
import {useSession} from '../useSession';

/** Cancels all notifications after sign-out or deletion. A failure is retried at the next launch. */
export function useSignOutCancellation(): void {
  const scheduler = useReminderScheduler();
  const isSignedOut = useSession().status === 'signedOut';
  useEffect(() => {
    if (isSignedOut) {
      scheduler.cancelAll().catch(error => console.warn('Cancelling notifications failed', error));
    }
  }, [isSignedOut, scheduler]);
}
