import type {ReactElement, ReactNode} from 'react';
import type {PlanEntry} from '../../../domain/dayPlan';
import {findNextRow, getRowSeconds} from '../../../domain/session/setRows';
import type {SetLogger} from '../../../hooks/session/useSetLogger';
import {useFormatters} from '../../../hooks/useFormatters';
import {CountdownCard, type IntervalSwitch} from './CountdownCard';
import {EffortCard} from './EffortCard';
import {NoteCard} from './NoteCard';
import {RestAlertHint} from './RestAlertHint';
import {SetTable} from './SetTable';
import {TargetCard} from './TargetCard';

interface TaskPanelProps {
  entry: PlanEntry;
  logger: SetLogger;
  intervals: IntervalSwitch;
  /** Shown in place of the effort scale. It is below the sets, so that they never move. */
  children?: ReactNode;
}

/** The cards with which one task is logged. */
export function TaskPanel({
  entry: {task, exercise, targetChange},
  logger,
  intervals,
  children,
}: TaskPanelProps): ReactElement {
  const {unitSystem} = useFormatters();
  const nextRow = findNextRow(logger.rows);
  const seconds = nextRow && getRowSeconds(nextRow, logger.columns, unitSystem);
  return (
    <>
      <TargetCard
        exercise={exercise}
        target={task.target}
        change={targetChange}
        isDone={task.status === 'done'}
      />
      {nextRow && seconds !== undefined && (
        <CountdownCard
          key={`${nextRow.key}/${seconds}`}
          seconds={seconds}
          isPerSide={exercise?.isPerSide ?? false}
          intervals={intervals}
          onFinished={() => logger.rowActions.toggleRow(nextRow.key)}
        />
      )}
      <SetTable logger={logger} exercise={exercise} />
      {children ?? <EffortCard task={task} />}
      <NoteCard task={task} lastNote={logger.priorHistory.exercise?.lastNote} />
      <RestAlertHint />
    </>
  );
}
