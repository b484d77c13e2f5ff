import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {StrengthTrend} from '../../../components/charts/StrengthTrend';
import {Chip} from '../../../components/Chip';
import {ChevronDown, Dumbbell} from '../../../components/icons';
import {filterByRange, type ChartRange} from '../../../domain/progress/chartPoints';
import {
  findDefaultExercise,
  getStrengthSeries,
  listTrainedExercises,
} from '../../../domain/progress/strength';
import {useExercises} from '../../../hooks/catalog/useExercises';
import type {DailyTask} from '../../../models/dailyTask';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import {TrainedExerciseSheet} from './TrainedExerciseSheet';

interface StrengthCardProps {
  /** The tasks of the longest range, so that the choice of exercises is the same in every range. */
  tasks: readonly DailyTask[];
  range: ChartRange;
}

export function StrengthCard({tasks, range}: StrengthCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const {exerciseMap} = useExercises();
  const [selectedId, setSelectedId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const trainedExercises = useMemo(() => listTrainedExercises(tasks), [tasks]);
  const selection =
    trainedExercises.find(({exerciseId}) => exerciseId === selectedId) ??
    findDefaultExercise(trainedExercises, exerciseMap, range.startDate);
  const series = useMemo(
    () =>
      selection &&
      getStrengthSeries(
        filterByRange(selection.tasks, range),
        exerciseMap.get(selection.exerciseId),
      ),
    [selection, range, exerciseMap],
  );

  if (!selection || !series) {
    return (
      <ChartCard title={t('strength.title')}>
        <ChartEmptyState
          icon={Dumbbell}
          title={t('strength.emptyTitle')}
          message={t('strength.emptyMessage')}>
          <Button
            label={t('strength.emptyAction')}
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate('Tabs', {screen: 'Today'}, {pop: true})}
          />
        </ChartEmptyState>
      </ChartCard>
    );
  }

  const {name} = selection;
  return (
    <ChartCard
      title={t('strength.title')}
      action={
        <Chip
          label={name}
          trailingIcon={ChevronDown}
          accessibilityLabel={t('strength.changeExercise', {name})}
          onPress={() => setIsChoosing(true)}
        />
      }>
      {series.points.length > 0 ? (
        <StrengthTrend exerciseName={name} series={series} range={range} />
      ) : (
        <ChartEmptyState
          icon={Dumbbell}
          title={t('strength.emptyRangeTitle')}
          message={t('strength.emptyRangeMessage')}
        />
      )}
      <TrainedExerciseSheet
        isOpen={isChoosing}
        exercises={trainedExercises}
        selectedId={selection.exerciseId}
        onSelect={setSelectedId}
        onClose={() => setIsChoosing(false)}
      />
    </ChartCard>
  );
}
