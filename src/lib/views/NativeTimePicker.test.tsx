import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {getPalette} from '../../themes/palettes';
import {ThemeContext} from '../../themes/useTheme';
import {NativeTimePicker} from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn()},
}));

/** Returns the props that the library receives: inline on iOS, and for the dialog on Android. */
function openPicker(time, onChange = jest.fn()) {
  render(
    <ThemeContext value={{...getPalette('ocean', 'light'), colorScheme: 'light'}}>
      <NativeTimePicker time={time} accessibilityLabel="Reminder time" onChange={onChange} />
    </ThemeContext>,
  );
  if (Platform.OS === 'ios') {
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }
  fireEvent.press(screen.getByRole('button', {name: 'Reminder time'}));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each(['00:00', '07:30', '23:59'])('shows %s in UTC, whatever the zone of the phone', time => {
  const {mode, timeZoneName, value} = openPicker(time);

  expect({mode, timeZoneName}).toEqual({mode: 'time', timeZoneName: 'UTC'});
  expect(value.toISOString()).toContain(`T${time}:00`);
});

test('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();

  openPicker('07:30', onChange).onValueChange({}, new Date('2001-01-15T18:05:00Z'));

  expect(onChange.mock.calls).toEqual([['18:05']]);
});
