import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {WorkoutReviewList} from '../../../components/session/WorkoutReviewList';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {PlanContext} from '../../../domain/dayPlan';
import {findLatestWorkout, getWorkoutReview} from '../../../domain/session/workoutReview';
import {useFormatters} from '../../../hooks/useFormatters';
import {CoachBubble} from './Bubble';

const UNCHANGED_TARGET_COUNT = 3;

interface OpeningMessageProps {
  context: PlanContext;
  canSend: boolean;
  onSend(text: string): void;
}

/** The review of the latest workout, or a greeting if there is none. It is computed on the phone. */
export function OpeningMessage({context, canSend, onSend}: OpeningMessageProps): ReactElement {
  const {t} = useTranslation(['coach', 'session']);
  const {formatDate, formatTarget} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const latest = useMemo(() => {
    const workout = findLatestWorkout(context);
    return workout && {...workout, review: getWorkoutReview(workout.group, context)};
  }, [context]);

  if (!latest) {
    return (
      <CoachBubble>
        <Text variant="bodySmall">{t('chat.greeting')}</Text>
      </CoachBubble>
    );
  }
  const {date, group, review} = latest;
  const changes = review.tasks.filter(({change}) => change);
  const listedTasks = changes.length > 0 ? changes : review.tasks.slice(0, UNCHANGED_TARGET_COUNT);
  const lines = [
    t(changes.length > 0 ? 'review.changed' : 'review.unchanged', {count: changes.length}),
    ...listedTasks.map(({entry, nextTarget}) =>
      t('review.line', {
        name: entry.task.exerciseName,
        target: formatTarget(nextTarget, entry.exercise),
      }),
    ),
    ...(review.suggestions.length > 0
      ? [t('review.suggestions', {count: review.suggestions.length})]
      : []),
  ];
  return (
    <CoachBubble isWide>
      <View>
        <Text variant="rowTitle" role="heading">
          {t('review.title', {
            name: group.name ?? t('context.singleTasks'),
            date: formatDate(date, 'short'),
          })}
        </Text>
        <Text variant="bodySmall">{lines.join('\n')}</Text>
      </View>
      <View className="-my-1 flex-row flex-wrap gap-x-2 gap-y-0.5">
        {review.tasks.length + review.suggestions.length > 0 && (
          <Button
            label={t('review.open')}
            variant="tinted"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Button
          label={t('review.ask')}
          variant="neutral"
          size="small"
          isDisabled={!canSend}
          onPress={() => onSend(t('review.question'))}
        />
        <Sheet
          isOpen={isSheetOpen}
          title={t('session:review.title')}
          onClose={() => setIsSheetOpen(false)}>
          <WorkoutReviewList review={review} />
        </Sheet>
      </View>
    </CoachBubble>
  );
}
