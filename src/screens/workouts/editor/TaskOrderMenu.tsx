import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu, type MenuAction} from '../../../components/ActionMenu';
import {ArrowDown, ArrowUp, Trash} from '../../../components/icons';
import {moveTask, removeTask} from '../../../domain/workouts/editorTasks';
import {useWorkoutLabels} from '../../../hooks/workouts/useWorkoutLabels';
import type {TaskSheetProps} from './taskSheetProps';

/** The alternative to dragging. */
export function TaskOrderMenu({
  tasks,
  index,
  task,
  onChange,
  onClose,
}: TaskSheetProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {getExerciseName} = useWorkoutLabels();
  const actions: MenuAction[] = [];
  if (index > 0) {
    actions.push({
      label: t('editor.moveUp'),
      icon: ArrowUp,
      onPress: () => onChange(moveTask(tasks, index, index - 1)),
    });
  }
  if (index < tasks.length - 1) {
    actions.push({
      label: t('editor.moveDown'),
      icon: ArrowDown,
      onPress: () => onChange(moveTask(tasks, index, index + 1)),
    });
  }
  actions.push({
    label: t('editor.removeTask'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onChange(removeTask(tasks, index)),
  });
  return (
    <ActionMenu
      isOpen
      title={getExerciseName(task.exerciseId)}
      actions={actions}
      onClose={onClose}
    />
  );
}
