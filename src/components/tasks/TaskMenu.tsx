import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanEntry} from '../../domain/dayPlan';
import {useTaskActions} from '../../hooks/tasks/useTaskActions';
import {useToday} from '../../hooks/useToday';
import {ActionMenu, type MenuAction} from '../ActionMenu';
import {ArrowLeftRight, Info, SkipForward, Target, Trash, Undo2} from '../icons';
import {EditTargetSheet} from './EditTargetSheet';
import {SwapExerciseSheet} from './SwapExerciseSheet';

interface TaskMenuProps {
  entry: PlanEntry;
  isOpen: boolean;
  onClose(): void;
  /** Listed before the standard actions. */
  extraActions?: readonly MenuAction[];
  /** Called after the task was skipped or removed. */
  onTaskClosed?(): void;
}

/** The actions on one task, with the sheets that they open. Keep it mounted after it closes. */
export function TaskMenu({
  entry,
  isOpen,
  onClose,
  extraActions = [],
  onTaskClosed,
}: TaskMenuProps): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const today = useToday();
  const {skipTask, reopenTask, removeTask} = useTaskActions();
  const [openSheet, setOpenSheet] = useState<'target' | 'swap'>();
  const {task, exercise} = entry;
  const isFuture = task.date > today;
  // A future program session can still move to another day, so nothing may be stored for it.
  const isEditable = !(isFuture && task.enrollmentId);
  const isPlanned = task.status === 'planned';

  const actions = [
    isEditable && {
      label: t('menu.editTarget'),
      icon: Target,
      onPress: () => setOpenSheet('target'),
    },
    isEditable &&
      isPlanned &&
      task.setLogs.length === 0 && {
        label: t('menu.swap'),
        icon: ArrowLeftRight,
        onPress: () => setOpenSheet('swap'),
      },
    exercise && {
      label: t('menu.howTo'),
      icon: Info,
      onPress: () => navigation.navigate('ExerciseGuide', {exerciseId: exercise.id}),
    },
    !isFuture &&
      isPlanned && {
        label: t('menu.skip'),
        icon: SkipForward,
        onPress: () => skipTask(task).then(onTaskClosed),
      },
    !isPlanned && {label: t('menu.restore'), icon: Undo2, onPress: () => reopenTask(task)},
    isEditable && {
      label: t('menu.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => removeTask(task).then(isRemoved => isRemoved && onTaskClosed?.()),
    },
  ].filter(action => !!action);

  return (
    <>
      <ActionMenu
        isOpen={isOpen}
        onClose={onClose}
        title={task.exerciseName}
        actions={[...extraActions, ...actions]}
      />
      <EditTargetSheet
        isOpen={openSheet === 'target'}
        entry={entry}
        onClose={() => setOpenSheet(undefined)}
      />
      {openSheet === 'swap' && (
        <SwapExerciseSheet entry={entry} onClose={() => setOpenSheet(undefined)} />
      )}
    </>
  );
}
