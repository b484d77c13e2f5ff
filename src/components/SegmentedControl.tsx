import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from './Text';

export interface ChoiceOption<T> {
  value: T;
  label: string;
}

interface SegmentedControlProps<T> {
  options: readonly ChoiceOption<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
  accessibilityLabel: string;
  /** Use `inset` inside a card or sheet. */
  background?: 'surface' | 'inset';
}

export function SegmentedControl<T extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  background = 'surface',
}: SegmentedControlProps<T>): ReactElement {
  const isInset = background === 'inset';
  const selectedClass = isInset ? 'bg-surface' : 'bg-accent-tint';
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className={`flex-row rounded-card px-0.5 ${isInset ? 'bg-surface-inset' : 'bg-surface'}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow px-0.5 py-1 active:opacity-70">
            <View
              className={`min-h-[38px] grow items-center justify-center rounded-control px-2 ${isSelected ? selectedClass : ''}`}>
              <Text
                variant={isSelected ? 'label' : 'bodySmall'}
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
