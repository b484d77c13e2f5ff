import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {HealthProvider} from '../../lib/health/healthStore';
import {Icon} from '../Icon';
import {CircleCheck, Eye, Lock} from '../icons';
import {Text} from '../Text';

/** States what is read from `provider` and where it stays. */
export function HealthPrivacyList({provider}: {provider: HealthProvider}): ReactElement {
  const {t} = useTranslation('health');
  const rows = [
    {icon: Eye, text: t(`prompt.reads.${provider}`)},
    {icon: Lock, text: t('prompt.private')},
    {icon: CircleCheck, text: t('prompt.optional')},
  ];
  return (
    <View className="gap-[7px]">
      {rows.map(({icon, text}) => (
        <View
          key={text}
          className="min-h-[54px] flex-row items-center gap-3 rounded-row bg-surface-inset px-3.5 py-2">
          <Icon icon={icon} color="accent" />
          <Text variant="bodySmall" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
