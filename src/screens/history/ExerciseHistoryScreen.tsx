import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ChartLine} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useExerciseTasks} from '../../hooks/session/useExerciseTasks';
import {usePlanContext} from '../../hooks/tasks/usePlanContext';
import type {RootScreenProps} from '../../navigation/types';
import {ExerciseOverview} from './components/ExerciseOverview';
import {ExerciseSessionCard} from './components/ExerciseSessionCard';

/** The margin that the list renders around its viewport. */
const DRAW_DISTANCE_DP = 140;

export function ExerciseHistoryScreen({route}: RootScreenProps<'ExerciseHistory'>): ReactElement {
  const {t} = useTranslation('history');
  const {exerciseId} = route.params;
  const {summary, exercises} = usePlanContext();
  const exercise = exercises.get(exerciseId);
  const {doneCount = 0, bests = {}} = summary.exercises[exerciseId] ?? {};
  const [minCount, setMinCount] = useState(1);
  const tasksQuery = useExerciseTasks(exerciseId, Math.min(minCount, doneCount));
  // Deferred, so that the chart and the list mount in an interruptible render.
  const {data: tasks = [], isPending, isError, isFetching, refetch} = useDeferredValue(tasksQuery);
  const newestFirstTasks = useMemo(() => tasks.toReversed(), [tasks]);
  const name = exercise?.name ?? tasks.at(-1)?.exerciseName ?? t('title');

  if (tasks.length === 0 || isError) {
    return (
      <Screen title={name}>
        <Card>
          {isPending && <Skeleton />}
          {isError && <ErrorState message={t('loadError')} onRetry={refetch} />}
          {!isPending && !isError && (
            <EmptyState
              icon={ChartLine}
              title={t('exercise.emptyTitle')}
              message={t('exercise.emptyMessage')}
            />
          )}
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title={name} isScrollable={false}>
      <FlashList
        data={newestFirstTasks}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <ExerciseSessionCard task={item} />}
        drawDistance={DRAW_DISTANCE_DP}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <ExerciseOverview name={name} exercise={exercise} bests={bests} tasks={tasks} />
        }
        ListFooterComponent={
          tasks.length < doneCount ? (
            <Button
              label={t('exercise.showEarlier')}
              variant="surface"
              size="medium"
              className="mt-2.5"
              isLoading={isFetching}
              onPress={() => setMinCount(tasks.length + 1)}
            />
          ) : null
        }
      />
    </Screen>
  );
}
