import type {ReactElement} from 'react';
import type {DayPlan, PlanContext} from '../../../domain/dayPlan';
import {findTaskToRate, getDayTotals} from '../../../domain/dayStatus';
import {AllDoneCard} from './AllDoneCard';
import {EmptyDayCard} from './EmptyDayCard';
import {TaskGroupCard} from './TaskGroupCard';

interface DayTasksProps {
  plan: DayPlan;
  context: PlanContext;
  onAddTask(): void;
}

export function DayTasks({plan, context, onAddTask}: DayTasksProps): ReactElement {
  const {date, groups} = plan;
  if (groups.length === 0) {
    return <EmptyDayCard date={date} context={context} onAddTask={onAddTask} />;
  }
  const {doneCount, plannedCount} = getDayTotals(plan);
  const taskIdToRate = findTaskToRate(plan);
  return (
    <>
      {date === context.today && plannedCount === 0 && doneCount > 0 && (
        <AllDoneCard context={context} />
      )}
      {groups.map(group => (
        <TaskGroupCard
          key={`${date}/${group.id}`}
          group={group}
          date={date}
          isPreview={date > context.today}
          taskIdToRate={taskIdToRate}
        />
      ))}
    </>
  );
}
