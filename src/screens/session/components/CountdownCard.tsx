import {useKeepAwake} from 'expo-keep-awake';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Pause, Play, Timer} from '../../../components/icons';
import {ProgressRing} from '../../../components/ProgressRing';
import {Text} from '../../../components/Text';
import {useCountdown} from '../../../hooks/session/useCountdown';
import {useRestTimer} from '../../../hooks/session/useRestTimer';
import {useSecondsLeft} from '../../../hooks/session/useSecondsLeft';
import {formatTimerSeconds} from '../../../i18n/formatTimerSeconds';
import {playHaptic} from '../../../lib/haptics';

/** While `isOn`, each timed set starts by itself when the rest before it ends. */
export interface IntervalSwitch {
  isOn: boolean;
  setIsOn(isOn: boolean): void;
}

interface CountdownCardProps {
  /** Of one side. */
  seconds: number;
  isPerSide: boolean;
  intervals: IntervalSwitch;
  onFinished(): void;
}

/** The countdown of one timed set. Give it the set's key. */
export function CountdownCard({
  seconds,
  isPerSide,
  intervals,
  onFinished,
}: CountdownCardProps): ReactElement {
  const {t} = useTranslation('session');
  const {period, stopRest} = useRestTimer();
  const totalSeconds = isPerSide ? seconds * 2 : seconds;
  const {endsAt, pausedSeconds} = useCountdown(totalSeconds, intervals.isOn && !period, onFinished);
  const idleCaption = pausedSeconds === totalSeconds ? 'countdown.ready' : 'countdown.paused';

  function toggleTimer(): void {
    if (!intervals.isOn) {
      stopRest();
    }
    intervals.setIsOn(!intervals.isOn);
  }

  return (
    <Card padding="compact" className="flex-row items-center gap-3">
      {endsAt === undefined ? (
        <CountdownFace
          secondsLeft={pausedSeconds}
          totalSeconds={totalSeconds}
          caption={t(intervals.isOn ? 'countdown.afterRest' : idleCaption)}
        />
      ) : (
        <RunningCountdown endsAt={endsAt} totalSeconds={totalSeconds} isPerSide={isPerSide} />
      )}
      <IconButton
        icon={intervals.isOn ? Pause : Play}
        variant="filled"
        shape="circle"
        accessibilityLabel={t(intervals.isOn ? 'countdown.pause' : 'countdown.start')}
        onPress={toggleTimer}
      />
    </Card>
  );
}

function RunningCountdown({
  endsAt,
  totalSeconds,
  isPerSide,
}: {
  endsAt: number;
  totalSeconds: number;
  isPerSide: boolean;
}): ReactElement {
  const {t} = useTranslation('session');
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const secondsLeft = useSecondsLeft(endsAt);
  const isSecondSide = isPerSide && secondsLeft <= totalSeconds / 2;
  const firstCaption = isPerSide ? 'countdown.firstSide' : 'countdown.work';
  useEffect(() => playHaptic('impact'), [isSecondSide]);
  return (
    <CountdownFace
      secondsLeft={secondsLeft}
      totalSeconds={totalSeconds}
      caption={t(isSecondSide ? 'countdown.secondSide' : firstCaption)}
    />
  );
}

function CountdownFace({
  secondsLeft,
  totalSeconds,
  caption,
}: {
  secondsLeft: number;
  totalSeconds: number;
  caption: string;
}): ReactElement {
  const {t} = useTranslation('session');
  const time = formatTimerSeconds(secondsLeft);
  return (
    <>
      <ProgressRing
        size={56}
        strokeWidth={6}
        progress={secondsLeft / totalSeconds}
        accessibilityLabel={t('countdown.spoken', {time})}>
        <Icon icon={Timer} size={20} color="accent" />
      </ProgressRing>
      <View className="flex-1">
        <Text variant="figure">{time}</Text>
        <Text variant="secondary" aria-live="polite">
          {caption}
        </Text>
      </View>
    </>
  );
}
