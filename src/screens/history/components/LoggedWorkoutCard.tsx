import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ExerciseRow} from '../../../components/exercises/ExerciseRow';
import {useWorkoutStats} from '../../../components/session/useWorkoutStats';
import {useResultText} from '../../../components/tasks/useResultText';
import {Text} from '../../../components/Text';
import type {LoggedWorkout} from '../../../domain/session/loggedWorkouts';
import {getWorkoutTotals} from '../../../domain/session/workoutTotals';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {useFormatters} from '../../../hooks/useFormatters';

export const LoggedWorkoutCard = memo(function LoggedWorkoutContent({
  workout: {date, name, tasks},
}: {
  workout: LoggedWorkout;
}): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {exerciseMap} = useExercises();
  const {formatDate} = useFormatters();
  const getResultText = useResultText();
  const totals = getWorkoutTotals(tasks, exerciseMap);
  const measures = useWorkoutStats(totals)
    .slice(0, -1)
    .map(({value}) => value);

  return (
    <Card className="mt-2.5 gap-[7px]">
      <View>
        <Text variant="cardTitle" role="heading">
          {name ?? t('group.single')}
        </Text>
        <Text variant="secondary">{[formatDate(date, 'long'), ...measures].join(' · ')}</Text>
      </View>
      {tasks.map(task => (
        <ExerciseRow
          key={task.id}
          exerciseId={task.exerciseId}
          name={task.exerciseName}
          subtitle={getResultText(task.setLogs, exerciseMap.get(task.exerciseId))}
          hasChevron
          onPress={() => navigation.navigate('TaskDetail', {date, taskId: task.id})}
        />
      ))}
    </Card>
  );
});
