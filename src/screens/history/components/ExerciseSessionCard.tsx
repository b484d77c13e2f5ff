import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ChevronRight} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {EFFORT_LEVELS, type DailyTask} from '../../../models/dailyTask';

/** The sets of one past task. A tap opens it for editing. */
export const ExerciseSessionCard = memo(function ExerciseSessionCardView({
  task,
}: {
  task: DailyTask;
}): ReactElement {
  const {t} = useTranslation(['session', 'training']);
  const navigation = useNavigation();
  const {formatDate, formatAmount} = useFormatters();
  const effort = EFFORT_LEVELS.find(level => level === task.effort);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TaskDetail', {date: task.date, taskId: task.id})}
      className="mt-2.5 gap-2 rounded-card bg-surface p-3.5 active:opacity-70">
      <View className="flex-row items-center gap-2">
        <Text variant="rowTitle" className="flex-1">
          {formatDate(task.date, 'withYear')}
        </Text>
        {effort && <Tag tone="accent" label={t(`training:effort.${effort}`)} />}
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {task.setLogs.map((set, index) => (
          <View key={index} className="flex-row gap-1.5 rounded-lg bg-surface-inset px-2 py-1">
            {set.kind !== 'working' && (
              <Text variant="label" color="warning" aria-label={t(`sets.kinds.${set.kind}`)}>
                {t(`sets.initials.${set.kind}`)}
              </Text>
            )}
            <Text variant="label">{formatAmount(set)}</Text>
          </View>
        ))}
      </View>
      {task.note !== undefined && <Text variant="secondary">{task.note}</Text>}
    </Pressable>
  );
});
