import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import type {ColorToken} from '../themes/palettes';
import {getMaxFontScale, TEXT_STYLES, type TextVariant} from '../themes/typography';
import {useTheme} from '../themes/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, else `textPrimary`. */
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color,
  style,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[TEXT_STYLES[variant], {color: colors[color ?? defaultColor]}, style]}
    />
  );
}
