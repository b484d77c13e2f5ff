import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanEntry} from '../../domain/dayPlan';
import {findSubstitutes} from '../../domain/substitutes';
import {useExercises} from '../../hooks/catalog/useExercises';
import {useProfile} from '../../hooks/store/useProfile';
import {useSwapExercise, type SwapScope} from '../../hooks/tasks/useSwapExercise';
import type {Exercise} from '../../models/exercise';
import {ActionMenu} from '../ActionMenu';
import {ExercisePickerSheet} from '../exercises/ExercisePickerSheet';
import {ArrowLeftRight, Calendar, Repeat} from '../icons';

const SUBSTITUTE_COUNT = 6;

/** Asks for another exercise and then, for a task of a workout, for how long. Mount it to open it. */
export function SwapExerciseSheet({
  entry,
  onClose,
}: {
  entry: PlanEntry;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation('today');
  const {equipment} = useProfile();
  const {exercises} = useExercises();
  const swapExercise = useSwapExercise();
  const [replacement, setReplacement] = useState<Exercise>();
  const {task, exercise, workoutTaskId} = entry;

  const leadingSection = useMemo(
    () => ({
      title: t('swap.substitutes'),
      exercises: exercise
        ? findSubstitutes(exercise, exercises, equipment).slice(0, SUBSTITUTE_COUNT)
        : [],
    }),
    [t, exercise, exercises, equipment],
  );

  function selectReplacement(selected: Exercise): void {
    if (workoutTaskId) {
      setReplacement(selected);
    } else {
      onClose();
      swapExercise(task, selected, 'once');
    }
  }

  if (!replacement) {
    return (
      <ExercisePickerSheet
        isOpen
        title={t('swap.title', {name: task.exerciseName})}
        leadingSection={leadingSection}
        selectIcon={ArrowLeftRight}
        onSelect={selectReplacement}
        onClose={onClose}
      />
    );
  }
  const scopes: SwapScope[] = ['once', 'always'];
  return (
    <ActionMenu
      isOpen
      onClose={onClose}
      title={t('swap.scopeTitle', {name: replacement.name})}
      actions={scopes.map(scope => ({
        label: t(`swap.${scope}`),
        icon: scope === 'once' ? Calendar : Repeat,
        onPress: () => swapExercise(task, replacement, scope),
      }))}
    />
  );
}
