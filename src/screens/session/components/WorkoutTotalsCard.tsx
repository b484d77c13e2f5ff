import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {CelebrationIcon} from '../../../components/CelebrationIcon';
import {Trophy} from '../../../components/icons';
import {useWorkoutStats} from '../../../components/session/useWorkoutStats';
import {StatTiles} from '../../../components/StatTiles';
import {Text} from '../../../components/Text';
import type {TaskGroup} from '../../../domain/dayPlan';
import {getDayTotals} from '../../../domain/dayStatus';
import type {WorkoutTotals} from '../../../domain/session/workoutTotals';

export function WorkoutTotalsCard({
  group,
  totals,
}: {
  group: TaskGroup;
  totals: WorkoutTotals;
}): ReactElement {
  const {t} = useTranslation('session');
  const stats = useWorkoutStats(totals);
  const {doneCount, taskCount} = getDayTotals({groups: [group]});
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <CelebrationIcon icon={Trophy} />
        <View className="flex-1">
          <Text variant="headline" role="heading">
            {group.name ?? t('summary.headline')}
          </Text>
          <Text variant="secondary">{t('summary.partial', {doneCount, count: taskCount})}</Text>
        </View>
      </View>
      <StatTiles stats={stats} />
    </Card>
  );
}
