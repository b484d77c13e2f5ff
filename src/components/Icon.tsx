import {memo, type ReactElement} from 'react';
import type {ColorToken} from '../themes/palettes';
import {useTheme} from '../themes/useTheme';
import type {IconComponent} from './icons';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

/** A decorative icon. The control around it carries the accessibility label. */
export const Icon = memo(function IconView({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />;
});
