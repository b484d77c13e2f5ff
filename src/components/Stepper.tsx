import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {Minus, Plus} from './icons';
import {Text} from './Text';
import {useIsTextLarge} from './useIsTextLarge';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value as it is displayed, with its unit. */
  valueText?: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  onChange,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Text className={isTextLarge ? 'w-full' : 'min-w-24 flex-1'}>{label}</Text>
      <View className="flex-row items-center">
        <IconButton
          icon={Minus}
          variant="tinted"
          shape="small"
          accessibilityLabel={t('stepper.decrease', {label})}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="rowTitle" aria-live="polite" className="min-w-16 px-1 text-center">
          {valueText}
        </Text>
        <IconButton
          icon={Plus}
          variant="tinted"
          shape="small"
          accessibilityLabel={t('stepper.increase', {label})}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
