import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getSupersetLinks, isInSuperset} from '../../domain/workouts/supersets';
import {useExercises} from '../../hooks/catalog/useExercises';
import {useFormatters} from '../../hooks/useFormatters';
import {useWorkoutLabels} from '../../hooks/workouts/useWorkoutLabels';
import type {TaskTemplate} from '../../models/workout';
import {ExerciseRow} from '../exercises/ExerciseRow';
import {Link} from '../icons';
import {Tag} from '../Tag';

/** The read-only tasks of a routine or a program session. Each row opens the exercise's guide. */
export function TaskTemplateList({tasks}: {tasks: readonly TaskTemplate[]}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {exerciseMap} = useExercises();
  const {formatTarget} = useFormatters();
  const {getExerciseName} = useWorkoutLabels();
  const links = getSupersetLinks(tasks);
  return (
    <View className="gap-[7px]">
      {tasks.map(({exerciseId, ...target}, index) => (
        <ExerciseRow
          key={index}
          exerciseId={exerciseId}
          name={getExerciseName(exerciseId)}
          subtitle={formatTarget(target, exerciseMap.get(exerciseId))}
          tag={
            isInSuperset(links, index) && <Tag label={t('superset')} tone="accent" icon={Link} />
          }
          hasChevron
          onPress={() => navigation.navigate('ExerciseGuide', {exerciseId})}
        />
      ))}
    </View>
  );
}
