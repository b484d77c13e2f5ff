import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {GOAL_ICONS} from '../../../components/profile/GoalTypePicker';
import {ProgressBar} from '../../../components/ProgressBar';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {getGoalStatus} from '../../../hooks/goals/useGoalActions';
import type {GoalEntry} from '../../../hooks/goals/useGoals';
import {useFormatters} from '../../../hooks/useFormatters';
import {useToday} from '../../../hooks/useToday';
import {useGoalValueFormatter} from '../useGoalValueFormatter';

export function GoalRow({entry, onPress}: {entry: GoalEntry; onPress(): void}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {formatDate} = useFormatters();
  const formatValue = useGoalValueFormatter();
  const today = useToday();
  const {goal, exerciseName, progress} = entry;
  const subject = exerciseName ?? t(`common:goalTypes.${goal.type}`);
  const title = progress
    ? t(`goals.titles.${progress.measure}`, {
        subject,
        target: formatValue(progress.measure, progress.targetValue),
      })
    : subject;
  const missingValueText = t(progress ? 'goals.noData' : 'goals.setTarget');

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 justify-center gap-1.5 py-1.5 active:opacity-60">
      <View className="flex-row items-center gap-2.5">
        <Icon
          icon={GOAL_ICONS[goal.type]}
          size={20}
          color={goal.active ? 'accent' : 'textSecondary'}
        />
        <View className="flex-1">
          <Text variant="bodySmall">{title}</Text>
          {goal.active && goal.targetDate !== undefined && (
            <Text variant="secondary" color={goal.targetDate < today ? 'warning' : 'textSecondary'}>
              {t(goal.targetDate < today ? 'goals.wasDue' : 'goals.due', {
                date: formatDate(goal.targetDate, 'withYear'),
              })}
            </Text>
          )}
        </View>
        {goal.active && progress?.fraction === 1 && (
          <Tag tone="success" label={t('goals.reached')} />
        )}
        {goal.active ? (
          <Text variant="secondary" className="max-w-[40%] text-right">
            {progress?.currentValue === undefined
              ? missingValueText
              : formatValue(progress.measure, progress.currentValue)}
          </Text>
        ) : (
          <Tag
            tone={getGoalStatus(goal) === 'achieved' ? 'success' : 'neutral'}
            label={t(`goals.statuses.${getGoalStatus(goal)}`)}
          />
        )}
      </View>
      {goal.active && progress && (
        <ProgressBar
          progress={progress.fraction}
          accessibilityLabel={t('goals.percent', {count: Math.round(progress.fraction * 100)})}
        />
      )}
    </Pressable>
  );
}
