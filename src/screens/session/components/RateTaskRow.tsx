import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {EffortRow} from '../../../components/tasks/EffortRow';
import {Text} from '../../../components/Text';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';
import type {DailyTask} from '../../../models/dailyTask';

export const RateTaskRow = memo(function RateTaskRowView({task}: {task: DailyTask}): ReactElement {
  const {rateTask} = useTaskActions();
  return (
    <View className="rounded-row bg-surface-inset pt-2">
      <Text variant="label" className="px-3">
        {task.exerciseName}
      </Text>
      <EffortRow effort={task.effort} onChange={effort => rateTask(task, effort)} />
    </View>
  );
});
