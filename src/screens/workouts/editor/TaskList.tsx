import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {FieldError} from '../../../components/Field';
import {Text} from '../../../components/Text';
import {estimateMinutes} from '../../../domain/duration';
import {applyCurrentTargets} from '../../../domain/workouts/currentTargets';
import {moveTask, type EditorTask} from '../../../domain/workouts/editorTasks';
import {getSupersetLinks, isInSuperset} from '../../../domain/workouts/supersets';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useTheme} from '../../../themes/useTheme';
import {AddExerciseButton} from './AddExerciseButton';
import {DraggableTaskRow} from './DraggableTaskRow';
import {TaskOrderMenu} from './TaskOrderMenu';
import {TaskSettingsSheet} from './TaskSettingsSheet';

const DRAG_ACTIVATION_OFFSET = 5;
const CELL_ANIMATIONS = {opacity: 1};

interface TaskListProps {
  tasks: EditorTask[];
  error?: string;
  onChange(tasks: EditorTask[]): void;
  /** Shown above the tasks, and scrolled with them. */
  children: ReactNode;
}

/**
 * The list is the editor's only scroll view, so that it scrolls during a drag. Its content has the
 * colour of a card, and the header and the footer paint the card's corners.
 */
export function TaskList({tasks, error, onChange, children}: TaskListProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {colors} = useTheme();
  const context = usePlanContext();
  const [openSheet, setOpenSheet] = useState<{kind: 'settings' | 'order'; index: number}>();
  // Only a vertical movement activates the drag, which leaves the back swipe to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
    [],
  );
  const currentTasks = applyCurrentTargets(tasks, context);
  const links = getSupersetLinks(tasks);
  const task = openSheet && tasks[openSheet.index];
  const sheetProps = task && {
    tasks,
    index: openSheet.index,
    task,
    onChange,
    onClose: () => setOpenSheet(undefined),
  };

  return (
    <>
      <ReorderableList
        data={currentTasks}
        keyExtractor={({id}) => id}
        renderItem={({item, index}) => (
          <DraggableTaskRow
            task={item}
            isInSuperset={isInSuperset(links, index)}
            onPress={() => setOpenSheet({kind: 'settings', index})}
            onHandlePress={() => setOpenSheet({kind: 'order', index})}
          />
        )}
        onReorder={({from, to}) => onChange(moveTask(tasks, from, to))}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{backgroundColor: colors.surface}}
        ListHeaderComponent={
          <View className="gap-2.5 bg-surface-inset">
            {children}
            <View className="flex-row items-center justify-between gap-2 rounded-t-card bg-surface px-3.5 pb-2 pt-3.5">
              <Text variant="cardTitle" role="heading">
                {t('editor.tasks')}
              </Text>
              {tasks.length > 0 && (
                <Text variant="secondary">
                  {t('aboutMinutes', {count: estimateMinutes(currentTasks, context.exercises)})}
                </Text>
              )}
            </View>
          </View>
        }
        ListFooterComponent={
          <View className="bg-surface-inset">
            <View className="gap-2 rounded-b-card bg-surface px-3.5 pb-3.5">
              {error !== undefined && <FieldError message={error} />}
              {tasks.length === 0 && error === undefined && (
                <Text variant="secondary">{t('editor.noTasks')}</Text>
              )}
              <AddExerciseButton onAdd={newTask => onChange([...tasks, newTask])} />
            </View>
          </View>
        }
      />
      {sheetProps && openSheet?.kind === 'settings' && <TaskSettingsSheet {...sheetProps} />}
      {sheetProps && openSheet?.kind === 'order' && <TaskOrderMenu {...sheetProps} />}
    </>
  );
}
