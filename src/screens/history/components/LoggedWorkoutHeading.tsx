import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWorkoutStats} from '../../../components/session/useWorkoutStats';
import {Text} from '../../../components/Text';
import type {LoggedWorkout} from '../../../domain/session/loggedWorkouts';
import {getWorkoutTotals} from '../../../domain/session/workoutTotals';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {useFormatters} from '../../../hooks/useFormatters';

/** The top of a workout's card. `LoggedTaskRow` draws the rest. */
export const LoggedWorkoutHeading = memo(function LoggedWorkoutHeadingView({
  workout: {date, name, tasks},
}: {
  workout: LoggedWorkout;
}): ReactElement {
  const {t} = useTranslation('today');
  const {exerciseMap} = useExercises();
  const {formatDate} = useFormatters();
  const totals = getWorkoutTotals(tasks, exerciseMap);
  const measures = useWorkoutStats(totals)
    .slice(0, -1)
    .map(({value}) => value);

  return (
    <View className="mt-2.5 rounded-t-card bg-surface px-3.5 pt-3.5">
      <Text variant="cardTitle" role="heading">
        {name ?? t('group.single')}
      </Text>
      <Text variant="secondary">{[formatDate(date, 'long'), ...measures].join(' · ')}</Text>
    </View>
  );
});
