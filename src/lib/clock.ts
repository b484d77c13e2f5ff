import {formatLocalDate} from '../domain/dates';

export interface Clock {
  /** Returns the time in epoch milliseconds. */
  getNow(): number;
  /** Returns the local calendar date as `YYYY-MM-DD`. */
  getToday(): string;
  /** Calls `listener` when the date may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

const DATE_CHECK_INTERVAL_MS = 15_000;

export function createSystemClock(): Clock {
  return {
    getNow: () => Date.now(),
    getToday: () => formatLocalDate(new Date()),
    // Polling also detects a manual clock change, which a timer set for midnight would miss.
    subscribe(listener) {
      const intervalId = setInterval(listener, DATE_CHECK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}
