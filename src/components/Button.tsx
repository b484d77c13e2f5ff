import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {BUTTON_VARIANTS, type ButtonVariant} from './buttonVariants';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';

const SIZE_CLASSES = {
  large: 'min-h-[54px] rounded-card px-4 py-2',
  medium: 'min-h-11 rounded-row px-3.5 py-1.5',
  small: 'min-h-[34px] rounded-xl px-3 py-1',
  pill: 'min-h-[38px] rounded-full px-3.5 py-1',
};

/** Buttons share a row or are pinned over content, so their labels grow less than body text. */
const MAX_FONT_SCALES = {large: 1.6, medium: 1.6, small: 1.6, pill: 1.2};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  /** Layout classes for the touch target. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = MAX_FONT_SCALES[size],
  className = '',
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {backgroundClass, color} = BUTTON_VARIANTS[variant];
  const isCompact = size === 'small' || size === 'pill';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full justify-center active:opacity-70 ${className}`}>
      <View
        className={`flex-row items-center justify-center gap-1.5 ${SIZE_CLASSES[size]} ${backgroundClass} ${isDisabled ? 'opacity-40' : ''}`}>
        {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} size={isCompact ? 16 : 19} color={color} />}
        <Text
          variant={isCompact ? 'label' : 'rowTitle'}
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
