import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {IconButton} from '../../../components/IconButton';
import {CalendarDays, Ellipsis, Play} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {WorkoutDraft} from '../../../domain/workoutRecords';
import {createScheduleInput, isScheduleEmpty} from '../../../domain/workouts/scheduleInput';
import {useToday} from '../../../hooks/useToday';
import {useDoToday} from '../../../hooks/workouts/useDoToday';
import {useWorkoutLabels} from '../../../hooks/workouts/useWorkoutLabels';

const THUMBNAIL_COUNT = 4;

export interface WorkoutSheet {
  kind: 'menu' | 'schedule';
  workoutId: string;
}

interface WorkoutCardProps {
  draft: WorkoutDraft;
  onOpenSheet(sheet: WorkoutSheet): void;
}

export const WorkoutCard = memo(function WorkoutCardView({
  draft,
  onOpenSheet,
}: WorkoutCardProps): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const doToday = useDoToday();
  const {formatSize, formatSchedule} = useWorkoutLabels();
  const {id, name, tasks} = draft;
  const schedule = createScheduleInput(draft.schedule, useToday());
  return (
    <Card className="mb-2.5 gap-2.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('WorkoutEditor', {workoutId: id})}
        className="items-start gap-2.5 active:opacity-60">
        <View className="max-w-full items-start gap-0.5 pr-10">
          <Text variant="cardTitle">{name}</Text>
          <Text variant="secondary">{formatSize(tasks)}</Text>
          <Tag
            label={formatSchedule(schedule)}
            icon={CalendarDays}
            tone={isScheduleEmpty(schedule) ? 'neutral' : 'success'}
            className="mt-1"
          />
        </View>
        <View aria-hidden className="flex-row items-center gap-[7px]">
          {tasks.slice(0, THUMBNAIL_COUNT).map(({exerciseId}, index) => (
            <ExerciseThumbnail key={index} exerciseId={exerciseId} background="inset" />
          ))}
          {tasks.length > THUMBNAIL_COUNT && (
            <Text
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              className="pl-1">
              +{tasks.length - THUMBNAIL_COUNT}
            </Text>
          )}
        </View>
      </Pressable>
      <View className="absolute right-2 top-2">
        <IconButton
          icon={Ellipsis}
          shape="small"
          accessibilityLabel={t('actions.moreLabel', {name})}
          onPress={() => onOpenSheet({kind: 'menu', workoutId: id})}
        />
      </View>
      <View className="flex-row flex-wrap gap-[7px]">
        <Button
          label={t('actions.doToday')}
          accessibilityLabel={t('actions.doTodayLabel', {name})}
          icon={Play}
          variant="tinted"
          size="medium"
          className="grow"
          onPress={() => doToday(() => draft)}
        />
        <Button
          label={t('actions.schedule')}
          accessibilityLabel={t('actions.scheduleLabel', {name})}
          icon={CalendarDays}
          variant="neutral"
          size="medium"
          className="grow"
          onPress={() => onOpenSheet({kind: 'schedule', workoutId: id})}
        />
      </View>
    </Card>
  );
});
