import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `checkbox` in a multiple choice, `radio` in a single choice, `button` for an action or filter. */
  role?: 'button' | 'checkbox' | 'radio';
  /** Use `surface` on the gradient or on a pushed screen's background. */
  background?: 'inset' | 'surface';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  background = 'inset',
  icon,
  trailingIcon,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'accent' : 'textPrimary';
  const unselectedClasses =
    background === 'inset' ? 'border-surface-inset bg-surface-inset' : 'border-surface bg-surface';
  const selectionProps =
    role === 'button' ? {'aria-selected': isSelected} : {'aria-checked': isSelected};
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70">
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-control border px-3 ${isSelected ? 'border-accent bg-accent-tint' : unselectedClasses} ${isDisabled ? 'opacity-40' : ''}`}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="bodySmall" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

/** Lays chips out on one scrolling line, or on several lines if `isWrapping`. */
export function ChipRow({
  isWrapping = false,
  children,
}: {
  isWrapping?: boolean;
  children: ReactNode;
}): ReactElement {
  if (isWrapping) {
    return <View className="flex-row flex-wrap gap-x-[7px]">{children}</View>;
  }
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-[7px]">{children}</View>
      </ScrollView>
    </View>
  );
}
