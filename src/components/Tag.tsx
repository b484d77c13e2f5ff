import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  maxFontSizeMultiplier,
  className = '',
}: TagProps): ReactElement {
  const {backgroundClass, color} = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-lg px-[7px] py-0.5 ${backgroundClass} ${className}`}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text
        variant="tag"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
