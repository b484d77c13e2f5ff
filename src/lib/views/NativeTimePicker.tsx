import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform, Pressable, Text} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {formatTimeOfDay} from '../../i18n/formatTimeOfDay';
import {TEXT_STYLES} from '../../themes/typography';
import {useTheme} from '../../themes/useTheme';
import type {TimePickerProps} from '../services';

/** The pickers take a Date. Only its time of day is used. */
const REFERENCE_DATE = '2001-01-15';

/** Shows the time, and opens the system's picker when pressed. */
export function NativeTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const pickerProps = {
    mode: 'time' as const,
    // Hermes keeps the zone that the process started in, so after travel its local time would
    // differ from the picker's.
    timeZoneName: 'UTC',
    value: new Date(`${REFERENCE_DATE}T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        accentColor={colors.accent}
        themeVariant={colorScheme}
      />
    );
  }

  // Android's picker is a dialog with no inline view.
  const timeText = formatTimeOfDay(time);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={timeText}
      className="min-h-11 items-center justify-center rounded-control bg-surface-inset px-4 active:opacity-70"
      onPress={() => DateTimePickerAndroid.open({...pickerProps, is24Hour: uses24HourClock()})}>
      <Text style={[TEXT_STYLES.rowTitle, {color: colors.textPrimary}]}>{timeText}</Text>
    </Pressable>
  );
}
