import {MS_PER_DAY} from '../dates';

/**
 * Returns a function that converts a `YYYY-MM-DD` date and an `HH:mm` time in `timeZone` to epoch
 * milliseconds. A repeated time resolves to its first instant, and a skipped time to the same
 * distance after the clock change.
 *
 * `Date` cannot do this: Hermes keeps the zone that the process started in, even after travel.
 */
export function createZonedTimeConverter(timeZone: string): (date: string, time: string) => number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  function getOffsetMs(timestampMs: number): number {
    const parts = formatter.formatToParts(timestampMs);
    const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
      Number(parts.find(part => part.type === type)?.value);
    // With `hour12: false`, some engines format midnight as 24.
    const hour = getPart('hour') % 24;
    return (
      Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'), hour, getPart('minute')) -
      timestampMs
    );
  }

  return (date, time) => {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const earlierOffsetMs = getOffsetMs(wallClockMs - MS_PER_DAY);
    const laterOffsetMs = getOffsetMs(wallClockMs + MS_PER_DAY);
    const isAfterChange =
      earlierOffsetMs !== laterOffsetMs &&
      getOffsetMs(wallClockMs - earlierOffsetMs) !== earlierOffsetMs &&
      getOffsetMs(wallClockMs - laterOffsetMs) === laterOffsetMs;
    return wallClockMs - (isAfterChange ? laterOffsetMs : earlierOffsetMs);
  };
}
