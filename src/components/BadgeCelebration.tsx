import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInUp, FadeOutUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBadges} from '../hooks/catalog/useBadges';
import {useMilestones} from '../hooks/tasks/useMilestones';
import type {BadgeCode} from '../models/badge';
import {FLOATING_SHADOW} from '../themes/palettes';
import {CelebrationIcon} from './CelebrationIcon';
import {Award} from './icons';
import {Text} from './Text';

const VISIBLE_DURATION_MS = 4000;
/** Keeps the title line and its buttons visible. */
const HEADER_CLEARANCE = 72;

/** Awards badges on every screen, and shows each new one briefly without blocking touches. */
export function BadgeCelebration(): ReactElement | null {
  const {t} = useTranslation('today');
  const insets = useSafeAreaInsets();
  const [queuedCodes, setQueuedCodes] = useState<BadgeCode[]>([]);
  useMilestones(codes => setQueuedCodes(current => [...current, ...codes]));
  const badge = useBadges().badges.find(({code}) => code === queuedCodes[0]);

  useEffect(() => {
    if (!badge) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(t('badgeEarned', {title: badge.title}));
    const timeoutId = setTimeout(
      () => setQueuedCodes(current => current.slice(1)),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [badge, t]);

  if (!badge) {
    return null;
  }
  return (
    <Animated.View
      key={badge.code}
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.overlay, {top: insets.top + HEADER_CLEARANCE}]}>
      <View
        className="flex-row items-center gap-3 rounded-card border-2 border-accent bg-accent-tint p-2"
        style={{boxShadow: FLOATING_SHADOW}}>
        <CelebrationIcon icon={Award} />
        <View className="flex-1">
          <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
            {t('badgeEarned', {title: badge.title})}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {badge.rule}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', left: 10, right: 10, pointerEvents: 'none'},
});
