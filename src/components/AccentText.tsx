import type {ReactElement} from 'react';
import {Text as NativeText} from 'react-native';
import {interpolateColor} from 'react-native-reanimated';
import {useTheme} from '../themes/useTheme';
import {Text, type TextProps} from './Text';

// Latin, Greek and Cyrillic. Splitting any other text could break joined letters or an emoji.
const SEPARABLE_TEXT_PATTERN = /^[\u0020-\u024F\u0370-\u0482]+$/;

/** Colours each character along the accent gradient, so that it wraps and nests like any text. */
export function AccentText({
  children,
  variant = 'headline',
  ...textProps
}: Omit<TextProps, 'children' | 'color'> & {children: string}): ReactElement {
  const {colors} = useTheme();
  const segments = SEPARABLE_TEXT_PATTERN.test(children) ? [...children] : [children];
  return (
    <Text variant={variant} {...textProps}>
      {segments.map((segment, index) => (
        <NativeText
          key={index}
          style={{
            color: interpolateColor(
              index / segments.length,
              [0, 1],
              [colors.accent, colors.accentSecondary],
            ),
          }}>
          {segment}
        </NativeText>
      ))}
    </Text>
  );
}
