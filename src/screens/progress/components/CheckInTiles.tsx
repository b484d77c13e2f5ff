import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ProgressRing} from '../../../components/ProgressRing';
import {Text} from '../../../components/Text';
import {useIsTextLarge} from '../../../components/useIsTextLarge';
import {addDays, listDates} from '../../../domain/dates';
import {getDailySamples} from '../../../domain/health/samples';
import {filterByRange} from '../../../domain/progress/chartPoints';
import {getRecoveryLevel, getRecoveryScore, SLEEP_TARGET_HOURS} from '../../../domain/recovery';
import {roundToStep} from '../../../domain/units';
import type {HealthCardProps} from './healthCardProps';

const SLEEP_NIGHT_COUNT = 7;

/** Today's recovery and the last week's sleep. Either opens the check-in. */
export function CheckInTiles(props: HealthCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View className={`gap-2.5 ${isTextLarge ? '' : 'flex-row'}`}>
      <RecoveryTile {...props} />
      <SleepTile {...props} />
    </View>
  );
}

function RecoveryTile({samples, range, onOpenEntry}: HealthCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const score = getRecoveryScore(samples, range.endDate);
  const level = score === null ? undefined : t(`recovery.levels.${getRecoveryLevel(score)}`);
  return (
    <Tile
      title={t('recovery.title')}
      accessibilityLabel={
        level ? t('recovery.tileLabel', {score, level}) : t('recovery.emptyTileLabel')
      }
      onPress={() => onOpenEntry('checkIn')}>
      <ProgressRing
        size={58}
        strokeWidth={6}
        progress={(score ?? 0) / 100}
        accessibilityLabel={t('recovery.title')}>
        <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
          {score ?? t('noValue')}
        </Text>
      </ProgressRing>
      <Text
        variant={level ? 'secondary' : 'label'}
        color={level ? 'textSecondary' : 'accent'}
        className="flex-1 self-center">
        {level ?? t('checkIn')}
      </Text>
    </Tile>
  );
}

function SleepTile({samples, range: {endDate}, onOpenEntry}: HealthCardProps): ReactElement {
  const {t} = useTranslation(['progress', 'health']);
  const startDate = addDays(endDate, 1 - SLEEP_NIGHT_COUNT);
  const weekSamples = getDailySamples(filterByRange(samples, {startDate, endDate}), 'sleep');
  const nightlyHours = listDates(startDate, endDate).map(
    date => weekSamples.find(sample => sample.date === date)?.value,
  );
  const maxHours = Math.max(SLEEP_TARGET_HOURS, ...weekSamples.map(({value}) => value));
  const lastHours = nightlyHours.at(-1);
  const hours = lastHours === undefined ? undefined : roundToStep(lastHours, 0.1);
  return (
    <Tile
      title={t('sleep.title')}
      accessibilityLabel={
        hours === undefined ? t('sleep.emptyTileLabel') : t('sleep.tileLabel', {hours})
      }
      onPress={() => onOpenEntry('checkIn')}>
      <Text variant="headline">
        {hours ?? t('noValue')}
        {hours !== undefined && <Text variant="secondary"> {t('health:units.sleep')}</Text>}
      </Text>
      <View className="h-[50px] flex-1 flex-row items-end gap-[3px]">
        {nightlyHours.map((value, index) => (
          <View
            key={index}
            className={`min-h-2 flex-1 rounded ${value === undefined ? 'bg-surface-inset' : 'bg-chart-primary'}`}
            style={{
              height: `${(100 * (value ?? 0)) / maxHours}%`,
              opacity: value === undefined || index === SLEEP_NIGHT_COUNT - 1 ? 1 : 0.35,
            }}
          />
        ))}
      </View>
    </Tile>
  );
}

interface TileProps {
  title: string;
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
}

function Tile({title, accessibilityLabel, onPress, children}: TileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-[112px] flex-1 justify-between gap-1 rounded-card bg-surface p-3.5 active:opacity-70">
      <Text variant="cardTitle">{title}</Text>
      <View className="flex-row items-end gap-2">{children}</View>
    </Pressable>
  );
}
