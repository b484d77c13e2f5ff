import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Suggestion} from '../../domain/session/suggestions';
import type {TaskReview, WorkoutReview} from '../../domain/session/workoutReview';
import {useExercises} from '../../hooks/catalog/useExercises';
import {useSuggestions} from '../../hooks/session/useSuggestions';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../Button';
import {ExerciseRow} from '../exercises/ExerciseRow';
import {TargetChangeTag} from '../tasks/TargetChangeTag';
import {Text} from '../Text';

/** The suggestions and next targets after a workout, for use inside a card. */
export function WorkoutReviewList({review}: {review: WorkoutReview}): ReactElement {
  const {openSuggestions, applySuggestion, dismissSuggestion} = useSuggestions(review.suggestions);
  return (
    <View className="gap-[7px]">
      {openSuggestions.map(suggestion => (
        <SuggestionRow
          key={suggestion.id}
          suggestion={suggestion}
          onApply={() => applySuggestion(suggestion)}
          onDismiss={() => dismissSuggestion(suggestion)}
        />
      ))}
      {review.tasks.map(taskReview => (
        <NextTargetRow key={taskReview.entry.task.id} review={taskReview} />
      ))}
    </View>
  );
}

function NextTargetRow({
  review: {entry, nextTarget, change, holdReason},
}: {
  review: TaskReview;
}): ReactElement {
  const {t} = useTranslation('session');
  const {formatTarget, formatChange} = useFormatters();
  const {task, exercise} = entry;
  const reason = change
    ? formatChange(change, nextTarget, exercise).sentence
    : t(`review.hold.${holdReason}`);
  return (
    <ExerciseRow
      exerciseId={task.exerciseId}
      name={task.exerciseName}
      tag={<TargetChangeTag change={change} target={nextTarget} exercise={exercise} />}
      subtitle={`${formatTarget(nextTarget, exercise)}\n${reason}`}
    />
  );
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  onApply(): void;
  onDismiss(): void;
}

function SuggestionRow({
  suggestion: {kind, exerciseName, replacement, target},
  onApply,
  onDismiss,
}: SuggestionRowProps): ReactElement {
  const {t} = useTranslation('session');
  const {formatTarget} = useFormatters();
  const exercise = useExercises().exerciseMap.get(replacement.exerciseId);
  return (
    <View className="gap-2 rounded-row bg-accent-tint p-3">
      <Text variant="bodySmall">
        {t(`suggestion.${kind}`, {
          name: exerciseName,
          replacement: exercise?.name,
          target: formatTarget(target, exercise),
        })}
      </Text>
      <View className="flex-row gap-2">
        <Button
          label={t('suggestion.dismiss')}
          variant="surface"
          size="medium"
          className="flex-1"
          onPress={onDismiss}
        />
        <Button label={t('suggestion.apply')} size="medium" className="flex-1" onPress={onApply} />
      </View>
    </View>
  );
}
