import {useKeepAwake} from 'expo-keep-awake';
import {useState, type ReactElement} from 'react';
import {findCurrentEntry} from '../../domain/session/guidedOrder';
import {getMetric} from '../../domain/substitutes';
import {useDayPlan} from '../../hooks/tasks/useDayPlan';
import type {RootScreenProps} from '../../navigation/types';
import {DoubleTapGuard} from './components/DoubleTapGuard';
import {GuidedTask} from './components/GuidedTask';
import {UnavailableScreen} from './components/UnavailableScreen';

export function GuidedWorkoutScreen({
  route,
  navigation,
}: RootScreenProps<'GuidedWorkout'>): ReactElement {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const {date, groupId} = route.params;
  const {plan, ...loadState} = useDayPlan(date);
  const [selectedTaskId, setSelectedTaskId] = useState<string>();
  const [isIntervalOn, setIsIntervalOn] = useState(false);
  const group = plan.groups.find(({id}) => id === groupId);
  if (!group) {
    return <UnavailableScreen date={date} {...loadState} />;
  }
  const {entries} = group;
  const activeEntry =
    entries.find(({task}) => task.id === selectedTaskId) ??
    findCurrentEntry(entries) ??
    entries.at(-1);

  function goToTask(taskId: string | undefined): void {
    const nextTask = entries.find(({task}) => task.id === taskId)?.task;
    if (!nextTask) {
      navigation.replace('WorkoutSummary', {date, groupId});
      return;
    }
    setSelectedTaskId(nextTask.id);
    setIsIntervalOn(isOn => isOn && getMetric(nextTask.target) === 'time');
  }

  return (
    <>
      {entries.map(entry => (
        <GuidedTask
          key={entry.task.id}
          group={group}
          entry={entry}
          isActive={entry === activeEntry}
          intervals={{isOn: isIntervalOn, setIsOn: setIsIntervalOn}}
          onGoToTask={goToTask}
        />
      ))}
      <DoubleTapGuard key={`guard/${activeEntry?.task.id}`} />
    </>
  );
}
