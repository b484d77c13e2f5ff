import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {WorkoutReviewList} from '../../components/session/WorkoutReviewList';
import {getWorkoutReview, type WorkoutReview} from '../../domain/session/workoutReview';
import {getWorkoutTotals} from '../../domain/session/workoutTotals';
import {useDayPlan} from '../../hooks/tasks/useDayPlan';
import {usePlanContext} from '../../hooks/tasks/usePlanContext';
import type {RootScreenProps} from '../../navigation/types';
import {NewBadgesCard} from './components/NewBadgesCard';
import {NewRecordsCard} from './components/NewRecordsCard';
import {RateTaskRow} from './components/RateTaskRow';
import {UnavailableScreen} from './components/UnavailableScreen';
import {WorkoutTotalsCard} from './components/WorkoutTotalsCard';

export function WorkoutSummaryScreen({
  route,
  navigation,
}: RootScreenProps<'WorkoutSummary'>): ReactElement {
  const {t} = useTranslation(['session', 'common']);
  const {date, groupId} = route.params;
  const context = usePlanContext();
  const {plan, ...loadState} = useDayPlan(date);
  const group = plan.groups.find(({id}) => id === groupId);
  if (!group) {
    return <UnavailableScreen date={date} {...loadState} />;
  }
  const totals = getWorkoutTotals(
    group.entries.map(({task}) => task),
    context.exercises,
  );
  const review = getWorkoutReview(group, context);

  return (
    <Screen
      title={t('summary.title')}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}>
      <WorkoutTotalsCard group={group} totals={totals} />
      <NewBadgesCard period={totals.period} />
      <NewRecordsCard date={date} group={group} history={context.data} />
      <UnratedTasksCard review={review} />
      {review.tasks.length + review.suggestions.length > 0 && (
        <Card title={t('review.title')} className="gap-[7px]">
          <WorkoutReviewList review={review} />
        </Card>
      )}
    </Screen>
  );
}

/** Lists the tasks that were unrated when the screen opened, so that a rating can be corrected. */
function UnratedTasksCard({review}: {review: WorkoutReview}): ReactElement | null {
  const {t} = useTranslation('session');
  const tasks = review.tasks.map(({entry}) => entry.task);
  const [unratedIds] = useState(() =>
    tasks.filter(task => task.effort === undefined).map(({id}) => id),
  );
  if (unratedIds.length === 0) {
    return null;
  }
  return (
    <Card title={t('summary.unrated')} className="gap-[7px]">
      {tasks
        .filter(({id}) => unratedIds.includes(id))
        .map(task => (
          <RateTaskRow key={task.id} task={task} />
        ))}
    </Card>
  );
}
