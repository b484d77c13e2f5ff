import type {ReactElement} from 'react';
import {Pressable, Switch, View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** The whole row is the switch, so that its touch target is at least 44 dp high. */
export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  onChange,
  accessibilityLabel = label,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-70">
      {icon && <Icon icon={icon} color="accent" />}
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isOn}
          trackColor={{false: colors.controlBorder, true: colors.accent}}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.controlBorder}
        />
      </View>
    </Pressable>
  );
}
