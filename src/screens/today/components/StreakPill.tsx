import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Flame} from '../../../components/icons';
import {Text} from '../../../components/Text';

export function StreakPill({length}: {length: number}): ReactElement {
  const {t} = useTranslation('today');
  return (
    <View
      accessible
      aria-label={t('streakLabel', {count: length})}
      className="min-h-[38px] flex-row items-center gap-1.5 rounded-full bg-surface pl-2.5 pr-3.5">
      <Icon icon={Flame} size={18} color="streak" />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {t('streak', {count: length})}
      </Text>
    </View>
  );
}
