import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ExerciseRow} from '../../../components/exercises/ExerciseRow';
import {Icon} from '../../../components/Icon';
import {CalendarDays} from '../../../components/icons';
import {InsetRow} from '../../../components/InsetRow';
import {Text} from '../../../components/Text';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {useFormatters} from '../../../hooks/useFormatters';
import type {MoveProposal, TaskChange, TasksProposal, TaskState} from '../../../models/coach';

export function MoveRow({
  proposal: {name, scope, fromDate, toDate},
}: {
  proposal: MoveProposal;
}): ReactElement {
  const {t} = useTranslation('coach');
  const {formatDate} = useFormatters();
  const style = scope === 'once' ? 'long' : 'weekday';
  const dates = {from: formatDate(fromDate, style), to: formatDate(toDate, style)};
  return (
    <InsetRow
      title={scope === 'once' ? name : t('proposal.trainingDay')}
      subtitle={t(`proposal.move.${scope}`, dates)}
      leading={
        <View className="h-[50px] w-[50px] items-center justify-center rounded-thumbnail bg-surface">
          <Icon icon={CalendarDays} color="accent" />
        </View>
      }
    />
  );
}

export function TaskChangeRows({
  proposal: {scope, changes},
}: {
  proposal: TasksProposal;
}): ReactElement {
  const {t} = useTranslation('coach');
  const {formatDate} = useFormatters();
  return (
    <>
      {scope === 'always' && (
        <Text variant="tag" color="textSecondary">
          {t('proposal.always')}
        </Text>
      )}
      {changes.map((change, index) => (
        <Fragment key={change.taskId}>
          {scope === 'once' && change.date !== changes[index - 1]?.date && (
            <Text variant="tag" color="textSecondary">
              {t('proposal.once', {date: formatDate(change.date, 'long')})}
            </Text>
          )}
          <TaskChangeRow change={change} />
        </Fragment>
      ))}
    </>
  );
}

function TaskChangeRow({change: {before, after}}: {change: TaskChange}): ReactElement {
  const {t} = useTranslation('coach');
  const {formatTarget} = useFormatters();
  const {exerciseMap} = useExercises();
  const formatState = ({target, exerciseId}: TaskState): string =>
    formatTarget(target, exerciseMap.get(exerciseId));
  const {exerciseId, name} = after ?? before;
  const beforeKey = exerciseId === before.exerciseId ? 'proposal.was' : 'proposal.replaces';
  const afterText = after ? formatState(after) : t('proposal.removed');
  return (
    <ExerciseRow
      exerciseId={exerciseId}
      name={name}
      tag={
        <Text variant="label" color={after ? 'accent' : 'danger'}>
          {afterText}
        </Text>
      }
      subtitle={t(beforeKey, {name: before.name, target: formatState(before)})}
    />
  );
}
