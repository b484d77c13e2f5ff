import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Play, Trophy} from '../../../components/icons';
import {Text} from '../../../components/Text';
import type {TaskGroup} from '../../../domain/dayPlan';
import {getGroupState} from '../../../domain/dayStatus';
import {TaskRow} from './TaskRow';

const ACTION_KEYS = {
  notStarted: 'group.start',
  inProgress: 'group.resume',
  finished: 'group.summary',
} as const;

interface TaskGroupCardProps {
  group: TaskGroup;
  date: string;
  caption?: string;
  isPreview?: boolean;
  taskIdToRate: string | undefined;
}

export const TaskGroupCard = memo(function TaskGroupCardView({
  group,
  date,
  caption,
  isPreview = false,
  taskIdToRate,
}: TaskGroupCardProps): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const name = group.name ?? t('group.single');
  const state = getGroupState(group);
  const isFinished = state === 'finished';
  const hasAction = !isPreview && group.entries.some(({task}) => task.status !== 'skipped');
  const action = t(ACTION_KEYS[state]);

  return (
    <Card className="gap-[7px] pt-2">
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2">
        <View className="min-w-36 flex-1">
          <Text variant="cardTitle" role="heading">
            {name}
          </Text>
          {caption !== undefined && <Text variant="secondary">{caption}</Text>}
        </View>
        {hasAction && (
          <Button
            label={action}
            accessibilityLabel={t('group.actionLabel', {action, name})}
            variant="tinted"
            size="small"
            icon={isFinished ? Trophy : Play}
            onPress={() =>
              navigation.navigate(isFinished ? 'WorkoutSummary' : 'GuidedWorkout', {
                date,
                groupId: group.id,
              })
            }
          />
        )}
      </View>
      {group.entries.map(entry => (
        <TaskRow
          key={entry.task.id}
          entry={entry}
          isPreview={isPreview}
          showsEffort={entry.task.id === taskIdToRate}
        />
      ))}
    </Card>
  );
});
