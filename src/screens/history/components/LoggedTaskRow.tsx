import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {ExerciseRow} from '../../../components/exercises/ExerciseRow';
import type {DailyTask} from '../../../models/dailyTask';

interface LoggedTaskRowProps {
  task: DailyTask;
  resultText: string;
  /** The last row draws the bottom of the workout's card. */
  isLast: boolean;
}

export const LoggedTaskRow = memo(function LoggedTaskRowView({
  task,
  resultText,
  isLast,
}: LoggedTaskRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className={`bg-surface px-3.5 pt-[7px] ${isLast ? 'rounded-b-card pb-3.5' : ''}`}>
      <ExerciseRow
        exerciseId={task.exerciseId}
        name={task.exerciseName}
        subtitle={resultText}
        hasChevron
        onPress={() => navigation.navigate('TaskDetail', {date: task.date, taskId: task.id})}
      />
    </View>
  );
});
