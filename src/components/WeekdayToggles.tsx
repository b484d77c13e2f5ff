import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {WEEKDAY_ORDER} from '../domain/dates';
import {Text} from './Text';

interface WeekdayTogglesProps {
  /** The selected weekdays; 0 is Sunday. */
  value: readonly number[];
  /** Receives the selection in ascending order. */
  onChange(weekdays: number[]): void;
}

export function WeekdayToggles({value, onChange}: WeekdayTogglesProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="-mx-[3px] flex-row">
      {WEEKDAY_ORDER.map(weekday => {
        const isSelected = value.includes(weekday);
        const toggledValue = isSelected
          ? value.filter(other => other !== weekday)
          : [...value, weekday];
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={t(`weekdays.long.${weekday}`)}
            aria-checked={isSelected}
            onPress={() => onChange(toggledValue.sort())}
            className="flex-1 px-[3px] active:opacity-70">
            <View
              className={`min-h-11 items-center justify-center rounded-row ${isSelected ? 'bg-accent' : 'bg-surface-inset'}`}>
              <Text
                variant="label"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? 'surface' : 'textPrimary'}>
                {t(`weekdays.initial.${weekday}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
