import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Link} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {TargetChangeTag} from '../../../components/tasks/TargetChangeTag';
import {useResultText} from '../../../components/tasks/useResultText';
import {Text} from '../../../components/Text';
import type {PlanEntry} from '../../../domain/dayPlan';
import {getCountedSets} from '../../../domain/sets';
import {useFormatters} from '../../../hooks/useFormatters';

export function TaskRowText({entry}: {entry: PlanEntry}): ReactElement {
  const {t} = useTranslation('today');
  const {formatTarget} = useFormatters();
  const getResultText = useResultText();
  const {task, exercise, supersetId} = entry;
  const isPlanned = task.status === 'planned';
  const doneCount = getCountedSets(task.setLogs).length;

  return (
    <View className="flex-1">
      <Text variant="rowTitle" color={isPlanned ? 'textPrimary' : 'textSecondary'}>
        {task.exerciseName}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <Text variant="secondary" className="shrink">
          {task.status === 'done'
            ? getResultText(task.setLogs, exercise)
            : formatTarget(task.target, exercise)}
        </Text>
        {task.status === 'skipped' && <Tag label={t('task.skipped')} />}
        {isPlanned && doneCount === 0 && (
          <TargetChangeTag change={entry.targetChange} target={task.target} exercise={exercise} />
        )}
        {isPlanned && doneCount > 0 && (
          <Tag
            tone="accent"
            label={t('task.setProgress', {
              doneCount,
              setCount: Math.max(task.target.sets, doneCount),
            })}
          />
        )}
        {isPlanned && supersetId !== undefined && <Tag icon={Link} label={t('task.superset')} />}
      </View>
    </View>
  );
}
