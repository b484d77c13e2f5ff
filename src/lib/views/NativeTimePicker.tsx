import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {Platform, Pressable, Text} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {TEXT_STYLES} from '../../themes/typography';
import {useTheme} from '../../themes/useTheme';
import type {TimePickerProps} from '../services';

/** The pickers take a Date. This day has no daylight saving change, so every time exists on it. */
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
    value: new Date(`${REFERENCE_DATE}T${time}:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('HH:mm')),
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
  const is24Hour = uses24HourClock();
  const timeText = dayjs(pickerProps.value).format(is24Hour ? 'HH:mm' : 'h:mm A');
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={timeText}
      className="min-h-11 items-center justify-center rounded-control bg-surface-inset px-4 active:opacity-70"
      onPress={() => DateTimePickerAndroid.open({...pickerProps, is24Hour})}>
      <Text style={[TEXT_STYLES.rowTitle, {color: colors.textPrimary}]}>{timeText}</Text>
    </Pressable>
  );
}
