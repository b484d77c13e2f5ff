import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {Icon} from '../../../components/Icon';
import {GripVertical, Link} from '../../../components/icons';
import {RowLabel} from '../../../components/RowLabel';
import {Tag} from '../../../components/Tag';
import type {EditorTask} from '../../../domain/workouts/editorTasks';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkoutLabels} from '../../../hooks/workouts/useWorkoutLabels';
import {playHaptic} from '../../../lib/haptics';
import {FLOATING_SHADOW} from '../../../themes/palettes';

const HANDLE_HOLD_MS = 180;

interface DraggableTaskRowProps {
  task: EditorTask;
  isInSuperset: boolean;
  onPress(): void;
  onHandlePress(): void;
}

/** A long press anywhere starts a drag. The handle needs a shorter one. */
export function DraggableTaskRow({
  task,
  isInSuperset,
  onPress,
  onHandlePress,
}: DraggableTaskRowProps): ReactElement {
  const {t} = useTranslation('workouts');
  const drag = useReorderableDrag();
  const isDragged = useIsActive();
  const exercise = useExercises().exerciseMap.get(task.exerciseId);
  const {formatTarget, formatDuration} = useFormatters();
  const name = useWorkoutLabels().getExerciseName(task.exerciseId);
  const facts = [formatTarget(task, exercise)];
  if (task.restSeconds && task.sets > 1) {
    facts.push(t('editor.restSummary', {duration: formatDuration(task.restSeconds)}));
  }

  function startDrag(): void {
    playHaptic('impact');
    drag();
  }

  return (
    <View className="px-3.5 pb-[7px]">
      <View
        className={`flex-row rounded-row ${isDragged ? 'bg-accent-tint' : 'bg-surface-inset'}`}
        style={isDragged && {boxShadow: FLOATING_SHADOW}}>
        <Pressable
          role="button"
          onPress={onPress}
          onLongPress={startDrag}
          className="flex-1 flex-row items-center gap-2.5 p-1.5 active:opacity-80">
          <ExerciseThumbnail exerciseId={task.exerciseId} />
          <RowLabel
            title={name}
            subtitle={facts.join(' · ')}
            tag={isInSuperset && <Tag label={t('superset')} tone="accent" icon={Link} />}
          />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('editor.reorder', {name})}
          onPress={onHandlePress}
          onLongPress={startDrag}
          delayLongPress={HANDLE_HOLD_MS}
          className="w-12 items-center justify-center active:opacity-60">
          <Icon icon={GripVertical} size={20} color="textSecondary" />
        </Pressable>
      </View>
    </View>
  );
}
