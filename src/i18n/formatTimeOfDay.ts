import dayjs from 'dayjs';
import {uses24HourClock} from 'react-native-localize';

/** Formats an `HH:mm` time for the device's clock setting: "18:00" or "6:00 PM". */
export function formatTimeOfDay(time: string): string {
  // This date has no daylight saving change, so every time exists on it.
  return uses24HourClock() ? time : dayjs(`2001-01-15T${time}`).format('h:mm A');
}
