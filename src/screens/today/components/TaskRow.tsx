import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Checkbox} from '../../../components/Checkbox';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {IconButton} from '../../../components/IconButton';
import {Undo2} from '../../../components/icons';
import {EffortRow} from '../../../components/tasks/EffortRow';
import {TaskMenu} from '../../../components/tasks/TaskMenu';
import {useIsTextLarge} from '../../../components/useIsTextLarge';
import type {PlanEntry} from '../../../domain/dayPlan';
import {isWeightMissing} from '../../../domain/resolveTarget';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';

import {SwipeableRow} from './SwipeableRow';
import {TaskRowText} from './TaskRowText';
import {WeightPromptSheet} from './WeightPromptSheet';

interface TaskRowProps {
  entry: PlanEntry;
  /** A task of a future day cannot be completed or skipped. */
  isPreview: boolean;
  showsEffort: boolean;
}

export const TaskRow = memo(function TaskRowView({
  entry,
  isPreview,
  showsEffort,
}: TaskRowProps): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const {completeTask, skipTask, reopenTask, rateTask} = useTaskActions();
  // The menu is not mounted until it first opens, which keeps a long list cheap.
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  const [isAskingWeight, setIsAskingWeight] = useState(false);
  const {task, exercise} = entry;
  const name = task.exerciseName;
  const isActionable = task.status === 'planned' && !isPreview;

  function requestCompletion(): void {
    if (isWeightMissing(task.target, exercise)) {
      setIsAskingWeight(true);
    } else {
      completeTask(task);
    }
  }

  function openMenu(): void {
    setMenuState('open');
  }

  function openDetail(): void {
    navigation.navigate('TaskDetail', {date: task.date, taskId: task.id});
  }

  const swipeActions = [
    {name: 'complete', label: t('task.done'), perform: requestCompletion},
    {name: 'skip', label: t('task.skip'), perform: () => skipTask(task)},
  ];
  const actions = [
    ...(isActionable ? swipeActions : []),
    {name: 'menu', label: t('common:actions.more'), perform: openMenu},
  ];

  return (
    <>
      <SwipeableRow
        testID={`swipe-${task.exerciseId}`}
        isEnabled={isActionable}
        onSwipeRight={requestCompletion}
        onSwipeLeft={() => skipTask(task)}>
        <View className="rounded-row bg-surface-inset">
          <View className="flex-row items-center pr-1.5">
            <Pressable
              role="button"
              accessibilityActions={actions.map(action => ({
                name: action.name,
                label: action.label,
              }))}
              onAccessibilityAction={({nativeEvent}) =>
                actions.find(action => action.name === nativeEvent.actionName)?.perform()
              }
              onPress={isPreview ? openMenu : openDetail}
              onLongPress={openMenu}
              className={`min-h-[62px] flex-1 flex-row items-center gap-2.5 p-1.5 active:opacity-60 ${isTextLarge ? 'pl-3.5' : ''}`}>
              {!isTextLarge && <ExerciseThumbnail exerciseId={task.exerciseId} />}
              <TaskRowText entry={entry} />
            </Pressable>
            {task.status === 'skipped' && (
              <IconButton
                icon={Undo2}
                shape="small"
                variant="surface"
                accessibilityLabel={t('task.restore', {name})}
                onPress={() => reopenTask(task)}
              />
            )}
            {task.status !== 'skipped' && !isPreview && (
              <Checkbox
                isChecked={task.status === 'done'}
                accessibilityLabel={t('task.complete', {name})}
                onChange={isChecked => (isChecked ? requestCompletion() : reopenTask(task))}
              />
            )}
          </View>
          {showsEffort && (
            <EffortRow effort={task.effort} onChange={effort => rateTask(task, effort)} />
          )}
        </View>
      </SwipeableRow>
      {menuState !== 'unmounted' && (
        <TaskMenu
          entry={entry}
          isOpen={menuState === 'open'}
          onClose={() => setMenuState('closed')}
        />
      )}
      {isAskingWeight && (
        <WeightPromptSheet entry={entry} onClose={() => setIsAskingWeight(false)} />
      )}
    </>
  );
});
