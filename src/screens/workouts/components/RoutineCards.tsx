import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {TaskTemplateList} from '../../../components/programs/TaskTemplateList';
import {Text} from '../../../components/Text';
import {estimateMinutes} from '../../../domain/duration';
import {getRoutineDraft} from '../../../domain/routineRecords';
import {applyCurrentTargets} from '../../../domain/workouts/currentTargets';
import {getRequiredEquipment} from '../../../domain/workouts/routineLibrary';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import type {Routine} from '../../../models/program';
import {OverviewCard} from './OverviewCard';

/** Shows the tasks that Do today would add: those of the user's copy, if there is one. */
export function RoutineCards({routine}: {routine: Routine}): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const context = usePlanContext();
  const tasks = applyCurrentTargets(getRoutineDraft(routine, context.data).tasks, context);
  const hasCopy = context.data.workouts.some(({routineId}) => routineId === routine.id);
  return (
    <>
      <OverviewCard
        title={routine.name}
        description={routine.description}
        coverExerciseId={routine.coverExerciseId}
        labels={[
          t(`common:experience.${routine.experience}`),
          ...routine.goals.map(goal => t(`common:goalTypes.${goal}`)),
        ]}
        stats={[
          {label: t('routine.minutes'), value: `${estimateMinutes(tasks, context.exercises)}`},
          {label: t('routine.exercises'), value: `${tasks.length}`},
          {label: t('routine.sets'), value: `${tasks.reduce((sum, {sets}) => sum + sets, 0)}`},
        ]}
        equipment={getRequiredEquipment(tasks, context.exercises)}
      />
      <Card title={t('editor.tasks')} className="gap-2">
        {hasCopy && <Text variant="secondary">{t('routine.copyNote')}</Text>}
        <TaskTemplateList tasks={tasks} />
      </Card>
    </>
  );
}
