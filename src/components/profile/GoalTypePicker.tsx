import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {GOAL_TYPES, type GoalType} from '../../models/goal';
import {Icon} from '../Icon';
import {
  BicepsFlexed,
  CircleCheck,
  Dumbbell,
  Footprints,
  HeartPulse,
  PersonStanding,
  Scale,
  type IconComponent,
} from '../icons';
import {Text} from '../Text';
import {useIsTextLarge} from '../useIsTextLarge';

export const GOAL_ICONS: Record<GoalType, IconComponent> = {
  strength: Dumbbell,
  endurance: Footprints,
  weight_loss: Scale,
  muscle: BicepsFlexed,
  cardio: HeartPulse,
  mobility: PersonStanding,
};

interface GoalTypePickerProps {
  role: 'checkbox' | 'radio';
  selectedTypes: readonly GoalType[];
  onPress(type: GoalType): void;
}

export function GoalTypePicker({role, selectedTypes, onPress}: GoalTypePickerProps): ReactElement {
  const {t} = useTranslation();
  const widthClass = useIsTextLarge() ? 'w-full' : 'basis-2/5';
  return (
    <View className="flex-row flex-wrap gap-[7px]">
      {GOAL_TYPES.map(type => {
        const isSelected = selectedTypes.includes(type);
        return (
          <Pressable
            key={type}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(type)}
            className={`grow ${widthClass} gap-1.5 rounded-row border-2 p-2.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent-tint' : 'border-surface-inset bg-surface-inset'}`}>
            <View className="flex-row justify-between">
              <Icon icon={GOAL_ICONS[type]} color="accent" />
              {isSelected && <Icon icon={CircleCheck} size={20} color="accent" />}
            </View>
            <Text variant="label">{t(`goalTypes.${type}`)}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
