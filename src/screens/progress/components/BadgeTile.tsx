import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GradientTile} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {
  Award,
  CalendarCheck,
  Check,
  Flame,
  Trophy,
  type IconComponent,
} from '../../../components/icons';
import {ProgressRing} from '../../../components/ProgressRing';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {BadgeProgress} from '../../../domain/badges';
import {formatLocalDate} from '../../../domain/dates';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Badge, BadgeCode} from '../../../models/badge';

const BADGE_ICONS: Record<BadgeCode, IconComponent> = {
  first_task: Check,
  streak_7: Flame,
  streak_30: CalendarCheck,
  tasks_100: Award,
  program_completed: Trophy,
};

interface BadgeTileProps {
  badge: Badge;
  progress: BadgeProgress;
  /** Epoch milliseconds; undefined until the badge is earned. */
  earnedAt: number | undefined;
}

export function BadgeTile({
  badge: {code, title, rule},
  progress,
  earnedAt,
}: BadgeTileProps): ReactElement {
  const {t} = useTranslation('progress');
  const {formatDate} = useFormatters();
  const date =
    earnedAt === undefined
      ? undefined
      : formatDate(formatLocalDate(new Date(earnedAt)), 'withYear');
  return (
    <View
      accessible
      aria-label={
        date
          ? t('badges.earnedLabel', {title, rule, date})
          : t('badges.lockedLabel', {title, rule, ...progress})
      }
      className="grow basis-[45%] items-center gap-0.5 rounded-row bg-surface-inset px-2.5 py-3">
      {date ? (
        <GradientTile className="h-14 w-14 rounded-full">
          <Icon icon={BADGE_ICONS[code]} size={28} color="surface" />
        </GradientTile>
      ) : (
        <View className="rounded-full bg-surface p-[3px]">
          <ProgressRing
            size={50}
            strokeWidth={4}
            progress={progress.current / progress.required}
            accessibilityLabel={title}>
            <Icon icon={BADGE_ICONS[code]} color="textSecondary" />
          </ProgressRing>
        </View>
      )}
      <Text variant="rowTitle" className="mt-1.5 text-center">
        {title}
      </Text>
      <Text variant="secondary" className="grow text-center">
        {rule}
      </Text>
      {date ? (
        <Tag tone="success" icon={Check} label={date} className="mt-1.5" />
      ) : (
        <Tag tone="surface" label={t('badges.progress', {...progress})} className="mt-1.5" />
      )}
    </View>
  );
}
