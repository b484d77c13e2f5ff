import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {BUTTON_VARIANTS, type ButtonVariant} from './buttonVariants';
import {Icon} from './Icon';
import type {IconComponent} from './icons';

const SHAPE_CLASSES = {
  square: 'h-11 w-11 rounded-row',
  circle: 'h-11 w-11 rounded-full',
  small: 'h-9 w-9 rounded-xl',
};

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  variant?: ButtonVariant;
  shape?: keyof typeof SHAPE_CLASSES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'neutral',
  shape = 'square',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const {backgroundClass, color} = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-70">
      <View
        className={`items-center justify-center ${SHAPE_CLASSES[shape]} ${backgroundClass} ${isDisabled ? 'opacity-40' : ''}`}>
        <Icon icon={icon} size={shape === 'small' ? 18 : 22} color={color} />
      </View>
    </Pressable>
  );
}
