import {useTranslation} from 'react-i18next';
import {findBestSet, getCountedSets, getUniformTarget} from '../../domain/sets';
import {useFormatters} from '../../hooks/useFormatters';
import type {Exercise} from '../../models/exercise';
import type {SetLog} from '../../models/target';

/** Returns a function that describes logged sets: "3 × 5 · 60 kg", or "3 sets · best 65 kg × 5". */
export function useResultText(): (
  setLogs: readonly SetLog[],
  exercise: Exercise | undefined,
) => string {
  const {t} = useTranslation('today');
  const {formatTarget, formatAmount} = useFormatters();
  return (setLogs, exercise) => {
    const countedSets = getCountedSets(setLogs);
    const uniformTarget = getUniformTarget(countedSets);
    if (uniformTarget) {
      return formatTarget(uniformTarget, exercise);
    }
    const bestSet = findBestSet(countedSets, exercise?.isAssisted);
    return bestSet
      ? t('task.bestSet', {
          sets: t('task.setCount', {count: countedSets.length}),
          amount: formatAmount(bestSet),
        })
      : t('task.setCount', {count: setLogs.length});
  };
}
