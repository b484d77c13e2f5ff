import {useTranslation} from 'react-i18next';
import type {WorkoutTotals} from '../../domain/session/workoutTotals';
import {convertFromKg} from '../../domain/units';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns the duration, volume and set count, without those that are zero. */
export function useWorkoutStats({
  durationMs,
  volumeKg,
  setCount,
}: WorkoutTotals): {label: string; value: string}[] {
  const {t} = useTranslation('session');
  const {unitSystem, weightUnit} = useFormatters();
  const minutes = Math.round(durationMs / 60_000);
  const volume = Math.round(convertFromKg(volumeKg, unitSystem));
  return [
    minutes > 0 && {label: t('summary.duration'), value: t('summary.minutes', {minutes})},
    volume > 0 && {
      label: t('summary.volume'),
      // i18next passes every option to Intl.NumberFormat, which rejects `unit: 'kg'`.
      value: t('summary.volumeValue', {volume, weightUnit}),
    },
    {label: t('summary.sets'), value: String(setCount)},
  ].filter(stat => stat !== false);
}
