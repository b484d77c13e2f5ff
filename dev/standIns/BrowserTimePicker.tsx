import type {ReactElement} from 'react';
import type {TimePickerProps} from '../../src/lib/services';
import {TEXT_STYLES} from '../../src/themes/typography';
import {useTheme} from '../../src/themes/useTheme';

export function BrowserTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const {fontFamily, fontSize} = TEXT_STYLES.rowTitle;
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={time}
      onChange={({target}) => target.value && onChange(target.value)}
      style={{
        minHeight: 44,
        padding: '0 12px',
        border: 'none',
        borderRadius: 13,
        backgroundColor: colors.surfaceInset,
        color: colors.textPrimary,
        colorScheme,
        fontFamily,
        fontSize,
      }}
    />
  );
}
