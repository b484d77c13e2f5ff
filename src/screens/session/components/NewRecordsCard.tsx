import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ExerciseRow} from '../../../components/exercises/ExerciseRow';
import {Icon} from '../../../components/Icon';
import {Trophy} from '../../../components/icons';
import {useRecordText} from '../../../components/session/useRecordText';
import type {TaskGroup} from '../../../domain/dayPlan';
import {findNewRecords} from '../../../domain/session/records';
import {getPriorHistory} from '../../../domain/session/taskHistory';
import type {TaskHistory} from '../../../domain/taskQueries';
import {useTasksBeforeWeek} from '../../../hooks/session/useTasksBeforeWeek';

export function NewRecordsCard({
  date,
  group,
  history,
}: {
  date: string;
  group: TaskGroup;
  history: TaskHistory;
}): ReactElement | null {
  const {t} = useTranslation('session');
  const getRecordText = useRecordText();
  const tasksBeforeWeek = useTasksBeforeWeek(date);
  const rows = group.entries
    .filter(({task}) => task.status === 'done')
    .map(({task, exercise}) => ({
      task,
      records: findNewRecords(
        getPriorHistory(history, task, tasksBeforeWeek).exercise?.bests ?? {},
        task.setLogs,
        exercise,
      ),
    }))
    .filter(({records}) => records.length > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('summary.records')} className="gap-[7px]">
      {rows.map(({task, records}) => (
        <ExerciseRow
          key={task.id}
          exerciseId={task.exerciseId}
          name={task.exerciseName}
          subtitle={records
            .map(getRecordText)
            .map(({label, value}) => `${label}: ${value}`)
            .join('\n')}
          trailing={
            <View className="px-2">
              <Icon icon={Trophy} color="warning" />
            </View>
          }
        />
      ))}
    </Card>
  );
}
