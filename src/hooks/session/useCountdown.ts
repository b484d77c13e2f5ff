import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {playHaptic} from '../../lib/haptics';
import {useDeadline} from './useDeadline';

interface Countdown {
  /** Present while the countdown runs. */
  endsAt?: number;
  /** The time that is left while it does not run. */
  pausedSeconds: number;
}

/** Counts `totalSeconds` down from an end time while `isRunning`, and keeps its position otherwise. */
export function useCountdown(
  totalSeconds: number,
  isRunning: boolean,
  onFinished: () => void,
): Countdown {
  const {clock} = useServices();
  const [countdown, setCountdown] = useState<Countdown>({pausedSeconds: totalSeconds});

  const applyRunningState = useEffectEvent(() => {
    const {endsAt, pausedSeconds} = countdown;
    if (isRunning) {
      setCountdown({pausedSeconds, endsAt: clock.getNow() + pausedSeconds * 1000});
    } else if (endsAt !== undefined) {
      setCountdown({pausedSeconds: Math.ceil((endsAt - clock.getNow()) / 1000)});
    }
  });
  useEffect(() => applyRunningState(), [isRunning]);

  useDeadline(countdown.endsAt, () => {
    playHaptic('success');
    setCountdown({pausedSeconds: totalSeconds});
    onFinished();
  });

  return countdown;
}
