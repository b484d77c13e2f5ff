import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StepsCard} from '../../components/exercises/StepsCard';
import {Screen} from '../../components/Screen';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import type {PlanEntry} from '../../domain/dayPlan';
import {hasEdits} from '../../domain/session/setRows';
import {useRestAfterSet} from '../../hooks/session/useRestAfterSet';
import {useSetLogger} from '../../hooks/session/useSetLogger';
import {useDayPlan} from '../../hooks/tasks/useDayPlan';
import type {RootScreenProps} from '../../navigation/types';
import {FinishTaskButton} from './components/FinishTaskButton';
import {TaskMenuButton} from './components/TaskMenuButton';
import {TaskPanel} from './components/TaskPanel';
import {UnavailableScreen} from './components/UnavailableScreen';

export function TaskDetailScreen({route}: RootScreenProps<'TaskDetail'>): ReactElement {
  const {date, taskId} = route.params;
  const {plan, ...loadState} = useDayPlan(date);
  const group = plan.groups.find(({entries}) => entries.some(({task}) => task.id === taskId));
  const entry = group?.entries.find(({task}) => task.id === taskId);
  return group && entry ? (
    <TaskDetail key={taskId} entries={group.entries} entry={entry} />
  ) : (
    <UnavailableScreen date={date} {...loadState} />
  );
}

function TaskDetail({
  entries,
  entry,
}: {
  entries: readonly PlanEntry[];
  entry: PlanEntry;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exercise} = entry;
  const startRest = useRestAfterSet(entries, entry);
  const logger = useSetLogger(entry, {finishesWithLastSet: false, onSetLogged: startRest});
  const [isIntervalOn, setIsIntervalOn] = useState(false);
  const {discardDialog, allowLeaving} = useDiscardGuard(logger.rows.some(hasEdits));

  function closeScreen(): void {
    allowLeaving();
    // A second tap on Save must not close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={entry.task.exerciseName}
      actions={<TaskMenuButton entry={entry} onTaskClosed={closeScreen} />}
      footer={
        <FinishTaskButton label={t('actions.save')} logger={logger} onFinished={closeScreen} />
      }>
      <TaskPanel
        entry={entry}
        logger={logger}
        intervals={{isOn: isIntervalOn, setIsOn: setIsIntervalOn}}
      />
      {exercise && (
        <StepsCard
          exercise={exercise}
          onEdit={() => navigation.navigate('CustomExerciseEditor', {exerciseId: exercise.id})}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
