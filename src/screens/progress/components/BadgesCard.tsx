import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ErrorState} from '../../../components/ErrorState';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {getBadgeProgress} from '../../../domain/badges';
import {useBadges} from '../../../hooks/catalog/useBadges';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {BADGE_CODES} from '../../../models/badge';
import {BadgeTile} from './BadgeTile';
import {ChartCard} from './ChartCard';

export const BadgesCard = memo(function BadgesCardView(): ReactElement {
  const {t} = useTranslation('progress');
  const {badges, status, retry} = useBadges();
  const context = usePlanContext();
  const {userBadges} = context.data;
  const progress = getBadgeProgress(context);
  const orderedBadges = BADGE_CODES.flatMap(code => badges.filter(badge => badge.code === code));

  return (
    <ChartCard
      title={t('badges.title')}
      action={
        <Text variant="secondary">
          {t('badges.earnedCount', {
            earnedCount: userBadges.length,
            badgeCount: BADGE_CODES.length,
          })}
        </Text>
      }>
      {status === 'loading' && <Skeleton rowCount={2} rowHeight={140} />}
      {(status === 'offline' || status === 'error') && (
        <ErrorState message={t('badges.loadFailed')} onRetry={retry} />
      )}
      <View className="flex-row flex-wrap gap-[7px]">
        {orderedBadges.map(badge => (
          <BadgeTile
            key={badge.code}
            badge={badge}
            progress={progress[badge.code]}
            earnedAt={userBadges.find(({id}) => id === badge.code)?.earnedAt}
          />
        ))}
      </View>
    </ChartCard>
  );
});
