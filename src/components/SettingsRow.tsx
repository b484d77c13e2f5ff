import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {ChevronRight, type IconComponent} from './icons';
import {Text} from './Text';

interface SettingsRowProps {
  label: string;
  icon?: IconComponent;
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress(): void;
}

export function SettingsRow({
  label,
  icon,
  value,
  isDestructive = false,
  hasChevron = true,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60">
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color={isDestructive ? 'danger' : 'textPrimary'} className="shrink">
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="secondary" className="shrink">
            {value}
          </Text>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Pressable>
  );
}
