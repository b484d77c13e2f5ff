import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import type {PlanEntry, TaskGroup} from '../../../domain/dayPlan';
import {findTaskToRate} from '../../../domain/dayStatus';
import {findEntryAfterSet} from '../../../domain/session/guidedOrder';
import {useRestAfterSet} from '../../../hooks/session/useRestAfterSet';
import {useSetLogger} from '../../../hooks/session/useSetLogger';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';
import {useStableCallback} from '../../../hooks/useStableCallback';
import type {IntervalSwitch} from './CountdownCard';
import {FinishTaskButton} from './FinishTaskButton';
import {GuidedSteps} from './GuidedSteps';
import {RateTaskRow} from './RateTaskRow';
import {TaskMenuButton} from './TaskMenuButton';
import {TaskPanel} from './TaskPanel';

interface GuidedTaskProps {
  group: TaskGroup;
  entry: PlanEntry;
  /** An inactive task renders nothing, and stays mounted to keep its typed values. */
  isActive: boolean;
  intervals: IntervalSwitch;
  /** `taskId` is undefined when no task is left. */
  onGoToTask(taskId: string | undefined): void;
}

export function GuidedTask({
  group,
  entry,
  isActive,
  intervals,
  onGoToTask,
}: GuidedTaskProps): ReactElement | null {
  const {t} = useTranslation('session');
  const {skipTask} = useTaskActions();
  const {entries} = group;
  const {task} = entry;
  const startRest = useRestAfterSet(entries, entry);
  const selectTask = useStableCallback(onGoToTask);

  function goToNextTask(hasSetsLeft = false): void {
    onGoToTask(findEntryAfterSet(entries, entry, hasSetsLeft)?.task.id);
  }

  const logger = useSetLogger(entry, {
    finishesWithLastSet: true,
    onSetLogged(hasSetsLeft) {
      startRest(hasSetsLeft);
      goToNextTask(hasSetsLeft);
    },
  });

  if (!isActive) {
    return null;
  }
  const taskIdToRate = findTaskToRate({groups: [group]});
  const unratedTask = entries.find(
    other => other !== entry && other.task.id === taskIdToRate && !other.task.effort,
  )?.task;
  const isLastTask = findEntryAfterSet(entries, entry, false) === undefined;

  return (
    <Screen
      title={task.exerciseName}
      actions={<TaskMenuButton entry={entry} onTaskClosed={() => goToNextTask()} />}
      footer={
        <View className="flex-row gap-2">
          {task.status === 'planned' && (
            <Button
              label={t('guided.skip')}
              variant="surface"
              onPress={() => skipTask(task).then(() => goToNextTask())}
            />
          )}
          <FinishTaskButton
            label={t(isLastTask ? 'guided.finish' : 'guided.next')}
            logger={logger}
            className="flex-1"
            onFinished={() => goToNextTask()}
          />
        </View>
      }>
      <GuidedSteps entries={entries} currentTaskId={task.id} onSelect={selectTask} />
      <TaskPanel entry={entry} logger={logger} intervals={intervals}>
        {unratedTask && (
          <Card padding="compact">
            <RateTaskRow task={unratedTask} />
          </Card>
        )}
      </TaskPanel>
    </Screen>
  );
}
