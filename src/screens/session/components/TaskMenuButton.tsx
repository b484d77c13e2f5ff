import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {ChartLine, Ellipsis} from '../../../components/icons';
import {TaskMenu} from '../../../components/tasks/TaskMenu';
import type {PlanEntry} from '../../../domain/dayPlan';

export function TaskMenuButton({
  entry,
  onTaskClosed,
}: {
  entry: PlanEntry;
  onTaskClosed(): void;
}): ReactElement {
  const {t} = useTranslation(['session', 'common']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const historyAction = {
    label: t('history'),
    icon: ChartLine,
    onPress: () => navigation.navigate('ExerciseHistory', {exerciseId: entry.task.exerciseId}),
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <TaskMenu
        entry={entry}
        isOpen={isOpen}
        extraActions={[historyAction]}
        onClose={() => setIsOpen(false)}
        onTaskClosed={onTaskClosed}
      />
    </>
  );
}
