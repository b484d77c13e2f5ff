import {TextInput, View} from 'react-native';
import type {PagerProps, TimePickerProps} from '../../src/lib/services';

/** Renders only the current page. Swipe with `fireEvent(getByTestId('pager'), 'pageChange', 1)`. */
export function FakePager({pageIndex, children}: PagerProps) {
  return <View testID="pager">{children[pageIndex]}</View>;
}

/** Pick a time with `fireEvent.changeText(getByLabelText(label), '07:30')`. */
export function FakeTimePicker({time, accessibilityLabel, onChange}: TimePickerProps) {
  return <TextInput accessibilityLabel={accessibilityLabel} value={time} onChangeText={onChange} />;
}
