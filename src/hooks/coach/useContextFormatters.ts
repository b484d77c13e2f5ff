import {useTranslation} from 'react-i18next';
import type {ContextFormatters} from '../../domain/coach/coachContext';
import {findBestSet, getCountedSets, getUniformTarget} from '../../domain/sets';
import {useExercises} from '../catalog/useExercises';
import {useFormatters} from '../useFormatters';

export function useContextFormatters(): ContextFormatters {
  const {t} = useTranslation(['coach', 'session']);
  const {formatTarget, formatChange, formatAmount, formatDate} = useFormatters();
  const {exerciseMap} = useExercises();
  return {
    singleTasksName: t('context.singleTasks'),
    formatEntryTarget: ({task, exercise}) => formatTarget(task.target, exercise),
    formatEntryChange: ({task, exercise, targetChange}) =>
      targetChange && formatChange(targetChange, task.target, exercise).sentence,
    formatResult({date, setLogs, target, effort, exerciseId}) {
      const exercise = exerciseMap.get(exerciseId);
      const sets = getCountedSets(setLogs);
      const uniformTarget = getUniformTarget(sets);
      const result = uniformTarget
        ? formatTarget(uniformTarget, exercise)
        : t('context.bestSet', {
            set: formatAmount(findBestSet(sets, exercise?.isAssisted) ?? target),
          });
      const values = {date: formatDate(date, 'short'), result, effort};
      return t(effort === undefined ? 'context.result' : 'context.ratedResult', values);
    },
    formatReview: ({entry: {task, exercise}, nextTarget, change, holdReason}) =>
      t('context.review', {
        name: task.exerciseName,
        target: formatTarget(nextTarget, exercise),
        reason: change
          ? formatChange(change, nextTarget, exercise).sentence
          : t(`session:review.hold.${holdReason}`),
      }),
  };
}
