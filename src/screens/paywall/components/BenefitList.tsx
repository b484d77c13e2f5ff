import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Headphones, HeartPulse, MessageCircle, Sparkles} from '../../../components/icons';
import {Text} from '../../../components/Text';

const BENEFITS = [
  {name: 'coach', icon: MessageCircle},
  {name: 'programs', icon: Sparkles},
  {name: 'learn', icon: Headphones},
  {name: 'metrics', icon: HeartPulse},
] as const;

export function BenefitList(): ReactElement {
  const {t} = useTranslation('paywall');
  return (
    <View className="gap-2.5 p-1">
      {BENEFITS.map(({name, icon}) => (
        <View key={name} accessible className="flex-row items-center gap-2.5">
          <View className="h-10 w-10 items-center justify-center rounded-xl bg-accent-tint">
            <Icon icon={icon} size={20} color="accent" />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle">{t(`benefits.${name}.title`)}</Text>
            <Text variant="secondary">{t(`benefits.${name}.description`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
