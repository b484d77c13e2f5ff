import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {Icon} from '../../../components/Icon';
import {Check, SkipForward} from '../../../components/icons';
import type {PlanEntry} from '../../../domain/dayPlan';

interface GuidedStepsProps {
  entries: readonly PlanEntry[];
  currentTaskId: string;
  onSelect(taskId: string): void;
}

/** The tasks of the workout as thumbnails, to see the position and to jump to another task. */
export const GuidedSteps = memo(function GuidedStepsView({
  entries,
  currentTaskId,
  onSelect,
}: GuidedStepsProps): ReactElement {
  const {t} = useTranslation('session');
  return (
    <Card padding="none" className="overflow-hidden">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1 p-1.5">
        {entries.map(({task}) => (
          <Pressable
            key={task.id}
            role="tab"
            aria-selected={task.id === currentTaskId}
            aria-label={t(`guided.steps.${task.status}`, {name: task.exerciseName})}
            onPress={() => onSelect(task.id)}
            className={`rounded-row border-2 p-px active:opacity-60 ${task.id === currentTaskId ? 'border-accent' : 'border-surface'}`}>
            <ExerciseThumbnail exerciseId={task.exerciseId} size={42} background="inset" />
            {task.status !== 'planned' && (
              <View
                className={`absolute -right-0.5 -top-0.5 h-[18px] w-[18px] items-center justify-center rounded-full ${task.status === 'done' ? 'bg-success-fill' : 'bg-control-border'}`}>
                <Icon
                  icon={task.status === 'done' ? Check : SkipForward}
                  size={11}
                  strokeWidth={3}
                  color="onFill"
                />
              </View>
            )}
          </Pressable>
        ))}
      </ScrollView>
    </Card>
  );
});
