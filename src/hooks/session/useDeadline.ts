import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';

/**
 * Calls `onReached` once the time passes `deadlineMs`, with how late the call is. Timers do not run
 * in the background, so the deadline is checked again on foreground.
 */
export function useDeadline(
  deadlineMs: number | undefined,
  onReached: (delayMs: number) => void,
): void {
  const {clock} = useServices();
  const notifyReached = useEffectEvent(onReached);

  useEffect(() => {
    if (deadlineMs === undefined) {
      return undefined;
    }
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const subscription = AppState.addEventListener('change', () => checkDeadline(deadlineMs));

    function checkDeadline(deadline: number): void {
      clearTimeout(timeoutId);
      const remainingMs = deadline - clock.getNow();
      if (remainingMs > 0) {
        timeoutId = setTimeout(() => checkDeadline(deadline), remainingMs);
      } else {
        subscription.remove();
        notifyReached(-remainingMs);
      }
    }

    checkDeadline(deadlineMs);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [deadlineMs, clock]);
}
