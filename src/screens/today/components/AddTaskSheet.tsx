import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ExercisePickerSheet} from '../../../components/exercises/ExercisePickerSheet';
import {getDefaultPrescription} from '../../../domain/prescription';
import {getRecentExercises, getStarterExercises} from '../../../domain/recentExercises';
import {resolveTarget} from '../../../domain/resolveTarget';
import {useProfile} from '../../../hooks/store/useProfile';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Exercise} from '../../../models/exercise';

const LEADING_COUNT = 5;

/** Mount it to open it. */
export function AddTaskSheet({date, onClose}: {date: string; onClose(): void}): ReactElement {
  const {t} = useTranslation('today');
  const {summary, exercises} = usePlanContext();
  const {formatTarget, unitSystem} = useFormatters();
  const {addTask} = useTaskActions();
  const {equipment} = useProfile();
  const leadingSection = useMemo(() => {
    const recentExercises = getRecentExercises(summary, exercises, LEADING_COUNT);
    return recentExercises.length > 0
      ? {title: t('recent'), exercises: recentExercises}
      : {title: t('starters'), exercises: getStarterExercises(exercises, equipment, LEADING_COUNT)};
  }, [t, summary, exercises, equipment]);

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
