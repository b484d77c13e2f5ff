import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRestTimer, type RestPeriod} from '../../hooks/session/useRestTimer';
import {useSecondsLeft} from '../../hooks/session/useSecondsLeft';
import {formatTimerSeconds} from '../../i18n/formatTimerSeconds';
import {TABULAR_NUMBERS} from '../../themes/typography';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Timer} from '../icons';
import {ProgressRing} from '../ProgressRing';
import {Text} from '../Text';

const ADJUSTMENT_SECONDS = 15;
const BUTTON_PROPS = {variant: 'tinted', size: 'small', maxFontSizeMultiplier: 1.2} as const;

/** Renders nothing unless a rest is running. */
export function RestTimerBar(): ReactElement | null {
  const {t} = useTranslation('session');
  const {period, extendRest, stopRest} = useRestTimer();
  if (!period) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 rounded-card border border-border bg-surface px-2 py-1">
      <RestCountdown period={period} />
      <Button
        label={t('rest.less')}
        accessibilityLabel={t('rest.lessLabel')}
        {...BUTTON_PROPS}
        onPress={() => extendRest(-ADJUSTMENT_SECONDS)}
      />
      <Button
        label={t('rest.more')}
        accessibilityLabel={t('rest.moreLabel')}
        {...BUTTON_PROPS}
        onPress={() => extendRest(ADJUSTMENT_SECONDS)}
      />
      <Button
        label={t('rest.skip')}
        accessibilityLabel={t('rest.skipLabel')}
        {...BUTTON_PROPS}
        onPress={stopRest}
      />
    </View>
  );
}

function RestCountdown({period: {startedAt, endsAt}}: {period: RestPeriod}): ReactElement {
  const {t} = useTranslation('session');
  const secondsLeft = useSecondsLeft(endsAt);
  const time = formatTimerSeconds(secondsLeft);
  return (
    <View className="min-w-[92px] flex-1 flex-row items-center gap-2">
      <ProgressRing
        size={38}
        strokeWidth={4}
        progress={(secondsLeft * 1000) / (endsAt - startedAt)}
        accessibilityLabel={t('rest.spoken', {time})}>
        <Icon icon={Timer} size={16} color="accent" />
      </ProgressRing>
      <View aria-hidden className="flex-1 flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="headline" maxFontSizeMultiplier={1.2} style={TABULAR_NUMBERS}>
          {time}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.2}>
          {t('rest.label')}
        </Text>
      </View>
    </View>
  );
}
