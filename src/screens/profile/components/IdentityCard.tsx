import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {GradientTile} from '../../../components/gradients';
import {AccentText} from '../../../components/AccentText';
import {Icon} from '../../../components/Icon';
import {UserRound} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {useIsTextLarge} from '../../../components/useIsTextLarge';
import {getActiveStreakLength} from '../../../domain/streak';
import {useProfile} from '../../../hooks/store/useProfile';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useSyncStatusLabel} from '../../../hooks/useSyncStatusLabel';

export function IdentityCard(): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const {displayName, experience} = useProfile();
  const syncLabel = useSyncStatusLabel();
  const isTextLarge = useIsTextLarge();
  const [initial] = displayName ?? '';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        {!isTextLarge && (
          <GradientTile className="h-14 w-14 rounded-full">
            {initial ? (
              <Text aria-hidden variant="headline" color="surface" maxFontSizeMultiplier={1.3}>
                {initial.toUpperCase()}
              </Text>
            ) : (
              <Icon icon={UserRound} size={26} color="surface" />
            )}
          </GradientTile>
        )}
        <View className="flex-1">
          <AccentText numberOfLines={2}>{displayName ?? t('identity.noName')}</AccentText>
          <Text variant="secondary">{`${t(`common:experience.${experience}`)} · ${syncLabel}`}</Text>
        </View>
        <Button
          label={t('common:actions.edit')}
          accessibilityLabel={t('edit.title')}
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <Totals />
    </Card>
  );
}

function Totals(): ReactElement {
  const {t} = useTranslation('profile');
  const {data, summary, today} = usePlanContext();
  const totals = [
    {name: 'tasksDone', count: summary.doneTaskCount},
    {name: 'dayStreak', count: getActiveStreakLength(summary.latestStreak, today)},
    {name: 'badges', count: data.userBadges.length},
  ] as const;
  return (
    <View className="flex-row gap-[7px]">
      {totals.map(({name, count}) => (
        <View
          key={name}
          accessible
          className="flex-1 items-center rounded-row bg-surface-inset px-1 py-1.5">
          <Text variant="headline" maxFontSizeMultiplier={1.4}>
            {t('identity.total', {count})}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.6} className="text-center">
            {t(`identity.${name}`, {count})}
          </Text>
        </View>
      ))}
    </View>
  );
}
