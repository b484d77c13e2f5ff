import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from './Button';
import {Icon} from './Icon';
import {CircleAlert, Info, type IconComponent} from './icons';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Exclude<Tone, 'filled'>;
  icon?: IconComponent;
  action?: {label: string; onPress(): void};
}

export function Banner({message, title, tone = 'accent', icon, action}: BannerProps): ReactElement {
  const {backgroundClass, color} = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <View className={`flex-row gap-2.5 rounded-row p-3 ${backgroundClass}`}>
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} size={20} color={color} />
      <View className="flex-1 items-start gap-0.5">
        {title !== undefined && (
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
        )}
        <Text
          variant="bodySmall"
          className="max-w-full"
          color={color}
          role={isProblem ? 'alert' : undefined}
          aria-live="polite">
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            size="small"
            variant={tone === 'surface' ? 'tinted' : 'surface'}
            className="-mb-1"
          />
        )}
      </View>
    </View>
  );
}
