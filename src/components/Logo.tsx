import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GradientTile} from './gradients';
import {Icon} from './Icon';
import {Check} from './icons';
import {Text} from './Text';

export function Logo(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-2.5">
      <GradientTile className="h-10 w-10 rounded-xl">
        <Icon icon={Check} size={24} color="surface" strokeWidth={3} />
      </GradientTile>
      <Text variant="display" maxFontSizeMultiplier={1.2}>
        {t('appName')}
      </Text>
    </View>
  );
}
