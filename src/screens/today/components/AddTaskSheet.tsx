import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ExercisePickerSheet} from '../../../components/exercises/ExercisePickerSheet';
import {getDefaultPrescription} from '../../../domain/prescription';
import {getRecentExercises} from '../../../domain/recentExercises';
import {resolveTarget} from '../../../domain/resolveTarget';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Exercise} from '../../../models/exercise';

const RECENT_COUNT = 5;

/** Mount it to open it. */
export function AddTaskSheet({date, onClose}: {date: string; onClose(): void}): ReactElement {
  const {t} = useTranslation('today');
  const {summary, exercises} = usePlanContext();
  const {formatTarget, unitSystem} = useFormatters();
  const {addTask} = useTaskActions();
  const leadingSection = useMemo(
    () => ({title: t('recent'), exercises: getRecentExercises(summary, exercises, RECENT_COUNT)}),
    [t, summary, exercises],
  );

  function getTargetText(exercise: Exercise): string {
    const {target} = resolveTarget(getDefaultPrescription(exercise), {
      summary,
      exercise,
      unitSystem,
    });
    return formatTarget(target, exercise);
  }

  function addExercise(exercise: Exercise): void {
    onClose();
    addTask(exercise, date);
  }

  return (
    <ExercisePickerSheet
      isOpen
      title={t('addTaskLabel')}
      leadingSection={leadingSection}
      getSubtitle={getTargetText}
      onSelect={addExercise}
      onClose={onClose}
    />
  );
}
