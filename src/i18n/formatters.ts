import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import type {TargetChange} from '../domain/resolveTarget';
import {
  getDisplayDistance,
  getDisplayWeight,
  isShortDistance,
  isShortDuration,
} from '../domain/units';
import type {Exercise} from '../models/exercise';
import type {UnitSystem} from '../models/profile';
import type {Amount, Target} from '../models/target';

type ExerciseTraits = Pick<Exercise, 'isAssisted' | 'isPerSide'>;
export type DateStyle = 'long' | 'short' | 'withYear' | 'weekday' | 'month' | 'shortMonth';

export interface ChangeText {
  /** "Up 2.5 kg: your last two sessions felt easy". */
  sentence: string;
  /** "+2.5 kg". Absent for a starting weight. */
  difference?: {label: string; isHarder: boolean};
}

export interface Formatters {
  unitSystem: UnitSystem;
  weightUnit: string;
  distanceUnit: string;
  /** "62.5 kg". */
  formatWeight(weightKg: number): string;
  /** "400 m", "5 km" or "3.1 mi". */
  formatDistance(distanceMeters: number): string;
  /** "45 s", "5 min", "2 min 30 s" or "1 h 5 min". */
  formatDuration(seconds: number): string;
  /** One set: "60 kg × 5", "10 reps" or "5 km · 30 min". */
  formatAmount(amount: Amount): string;
  /** "3 × 5 · 62.5 kg" or "5 min". */
  formatTarget(target: Target, exercise?: ExerciseTraits): string;
  formatChange(change: TargetChange, target: Target, exercise?: ExerciseTraits): ChangeText;
  formatDate(date: string, style: DateStyle): string;
}

const SEPARATOR = ' · ';
const AMOUNT_FIELDS = ['reps', 'seconds', 'distanceMeters', 'weightKg'] as const;
const DIRECTION_KEYS = ['change.up', 'change.down'] as const;
const ASSISTANCE_KEYS = ['change.moreAssistance', 'change.lessAssistance'] as const;

export function createFormatters(t: TFunction<'training'>, unitSystem: UnitSystem): Formatters {
  const weightUnit = t(`units.weight.${unitSystem}`);
  const distanceUnit = t(`units.distance.${unitSystem}`);

  function formatWeight(weightKg: number): string {
    return `${getDisplayWeight(weightKg, unitSystem)} ${weightUnit}`;
  }

  function formatDistance(distanceMeters: number): string {
    return isShortDistance(distanceMeters, unitSystem)
      ? `${Math.round(distanceMeters)} ${t('units.meters')}`
      : `${getDisplayDistance(distanceMeters, unitSystem)} ${distanceUnit}`;
  }

  function formatDuration(seconds: number): string {
    const total = Math.round(seconds);
    if (isShortDuration(total)) {
      return `${total} ${t('units.seconds')}`;
    }
    const parts = [
      [Math.floor(total / 3600), t('units.hours')],
      [Math.floor(total / 60) % 60, t('units.minutes')],
      [total % 60, t('units.seconds')],
    ];
    return parts
      .filter(([value]) => value !== 0)
      .flat()
      .join(' ');
  }

  function listMeasures({seconds, distanceMeters}: Amount): string[] {
    return [
      ...(distanceMeters ? [formatDistance(distanceMeters)] : []),
      ...(seconds ? [formatDuration(seconds)] : []),
    ];
  }

  function formatAmount(amount: Amount): string {
    const {reps, weightKg} = amount;
    const weights = weightKg ? [formatWeight(weightKg)] : [];
    if (reps === undefined) {
      return [...listMeasures(amount), ...weights].join(SEPARATOR);
    }
    return weightKg ? `${formatWeight(weightKg)} × ${reps}` : t('reps', {count: reps});
  }

  function formatTarget(target: Target, exercise?: ExerciseTraits): string {
    const {sets, reps, weightKg} = target;
    const measure = reps ?? listMeasures(target).join(SEPARATOR);
    const volume = sets === 1 && reps === undefined ? `${measure}` : `${sets} × ${measure}`;
    const text = exercise?.isPerSide ? t('perSide', {target: volume}) : volume;
    if (!weightKg) {
      return text;
    }
    const weight = formatWeight(weightKg);
    return `${text}${SEPARATOR}${exercise?.isAssisted ? t('assistance', {weight}) : weight}`;
  }

  function formatChange(
    {reason, previousTarget}: TargetChange,
    target: Target,
    exercise?: ExerciseTraits,
  ): ChangeText {
    const field = AMOUNT_FIELDS.find(name => (target[name] ?? 0) !== (previousTarget[name] ?? 0));
    if (reason === 'estimated_weight' || !field) {
      return {sentence: t('change.estimated_weight')};
    }
    const difference = (target[field] ?? 0) - (previousTarget[field] ?? 0);
    const amount = formatAmount({[field]: Math.abs(difference)});
    const isAssistance = field === 'weightKg' && exercise?.isAssisted === true;
    const isIncrease = difference > 0;
    const [increaseKey, decreaseKey] = isAssistance ? ASSISTANCE_KEYS : DIRECTION_KEYS;
    return {
      sentence: t(`change.${reason}`, {
        change: t(isIncrease ? increaseKey : decreaseKey, {amount}),
      }),
      difference: {
        label: `${isIncrease ? '+' : '−'}${amount}`,
        isHarder: isIncrease !== isAssistance,
      },
    };
  }

  function formatDate(date: string, style: DateStyle): string {
    return dayjs(date).format(t(`dateFormats.${style}`));
  }

  return {
    unitSystem,
    weightUnit,
    distanceUnit,
    formatWeight,
    formatDistance,
    formatDuration,
    formatAmount,
    formatTarget,
    formatChange,
    formatDate,
  };
}
