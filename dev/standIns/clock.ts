import {addDays} from '../../src/domain/dates';
import {createSystemClock, type Clock} from '../../src/lib/clock';

export interface ClockStandIn extends Clock {
  /** Moves the date and not the time, so that the server still accepts sync timestamps. */
  advanceDay(dayCount?: number): void;
}

/** The date starts at `startDate` and then stays fixed; without it, it follows the system clock. */
export function createClockStandIn(startDate?: string): ClockStandIn {
  const systemClock = createSystemClock();
  const listeners = new Set<() => void>();
  let offsetDays = 0;

  return {
    getNow: systemClock.getNow,
    getToday: () => addDays(startDate ?? systemClock.getToday(), offsetDays),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromSystem = systemClock.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromSystem();
      };
    },
    advanceDay(dayCount = 1) {
      offsetDays += dayCount;
      listeners.forEach(listener => listener());
    },
  };
}
