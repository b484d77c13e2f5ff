import {useTranslation} from 'react-i18next';
import type {GoalMeasure} from '../../domain/goals/goalMeasure';
import {getDisplayWeight, roundToStep} from '../../domain/units';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a function that formats a goal's stored value with its unit, such as "72.9 kg". */
export function useGoalValueFormatter(): (measure: GoalMeasure, value: number) => string {
  const {t} = useTranslation('profile');
  const {unitSystem, weightUnit, formatAmount, formatDistance, formatDuration} = useFormatters();
  return (measure, value) => {
    switch (measure) {
      case 'oneRepMax':
      case 'bodyWeight':
        return `${roundToStep(getDisplayWeight(value, unitSystem), 0.1)} ${weightUnit}`;
      case 'reps':
        return formatAmount({reps: value});
      case 'seconds':
        return formatDuration(value);
      case 'distance':
        return formatDistance(value);
      default:
        return t(`goals.values.${measure}`, {count: value});
    }
  };
}
