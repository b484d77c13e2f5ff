import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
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
      <Text color={isDestructive ? 'danger' : 'textPrimary'} className="flex-1">
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="secondary" className="max-w-[40%] text-right">
          {value}
        </Text>
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Pressable>
  );
}
