import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ExercisePickerSheet} from '../../../components/exercises/ExercisePickerSheet';
import {Plus} from '../../../components/icons';
import {getRecentExercises, getStarterExercises} from '../../../domain/recentExercises';
import {createEditorTask, type EditorTask} from '../../../domain/workouts/editorTasks';
import {useProfile} from '../../../hooks/store/useProfile';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';

const SUGGESTION_COUNT = 5;

export function AddExerciseButton({onAdd}: {onAdd(task: EditorTask): void}): ReactElement {
  const {t} = useTranslation('workouts');
  const context = usePlanContext();
  const {equipment} = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const leadingSection = useMemo(() => {
    const suggestions = new Set([
      ...getRecentExercises(context.summary, context.exercises, SUGGESTION_COUNT),
      ...getStarterExercises(context.exercises, equipment, SUGGESTION_COUNT),
    ]);
    return {title: t('editor.suggested'), exercises: [...suggestions].slice(0, SUGGESTION_COUNT)};
  }, [t, context, equipment]);

  return (
    <>
      <Button
        label={t('editor.addExercise')}
        icon={Plus}
        variant="tinted"
        size="medium"
        onPress={() => setIsOpen(true)}
      />
      <ExercisePickerSheet
        isOpen={isOpen}
        title={t('editor.addExercise')}
        leadingSection={leadingSection}
        onClose={() => setIsOpen(false)}
        onSelect={exercise => {
          setIsOpen(false);
          onAdd(createEditorTask(exercise, context));
        }}
      />
    </>
  );
}
