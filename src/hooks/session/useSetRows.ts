import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {PlanEntry} from '../../domain/dayPlan';
import {getProgressionKey} from '../../domain/prescription';
import {isSameTarget} from '../../domain/progression';
import {getPrefilledSets} from '../../domain/session/prefill';
import {createSetRows, getLoggedSets, type SetRow} from '../../domain/session/setRows';
import type {PriorHistory} from '../../domain/session/taskHistory';
import {finishTask, reopenEmptyTask, replaceSetLogs} from '../../domain/taskUpdates';
import type {SetLog} from '../../models/target';
import {useUpdateTask} from '../tasks/useUpdateTask';

export interface SetRowsState {
  rows: readonly SetRow[];
  /** Changes only what is on screen. */
  setRows(rows: readonly SetRow[]): void;
  /** Shows `rows` and stores their logged sets. If that fails, it restores the rows before. */
  storeRows(rows: readonly SetRow[], options?: {finishesTask: boolean}): Promise<boolean>;
}

/** Holds the set rows of a task, and rebuilds them when the task is changed from elsewhere. */
export function useSetRows({task, exercise}: PlanEntry, {lastSession}: PriorHistory): SetRowsState {
  const updateTask = useUpdateTask();
  const activeWriteCount = useRef(0);

  function createRows(): SetRow[] {
    const shapeSource = task.isTargetEdited ? undefined : lastSession;
    const isComplete = task.status === 'done' && task.setLogs.length > 0;
    return createSetRows(
      task.setLogs,
      isComplete ? [] : getPrefilledSets(task.target, shapeSource, exercise?.isAssisted),
    );
  }
  const [rows, setRows] = useState<readonly SetRow[]>(createRows);

  const prescriptionKey = getProgressionKey(task);
  const shownPrescriptionKey = useRef(prescriptionKey);
  const rebuildIfOutdated = useEffectEvent(() => {
    const hasOtherSets =
      activeWriteCount.current === 0 && !areSetsEqual(getLoggedSets(rows), task.setLogs);
    if (hasOtherSets || shownPrescriptionKey.current !== prescriptionKey) {
      shownPrescriptionKey.current = prescriptionKey;
      setRows(createRows());
    }
  });
  useEffect(() => rebuildIfOutdated(), [prescriptionKey, task.setLogs]);

  // The undo waits until the user leaves, so that ticking a set again loses no rating or time.
  const isUndoPending = useRef(false);
  const applyPendingUndo = useEffectEvent(() => {
    if (isUndoPending.current) {
      void updateTask(task, reopenEmptyTask);
    }
  });
  useEffect(() => () => applyPendingUndo(), []);

  async function storeRows(
    nextRows: readonly SetRow[],
    options?: {finishesTask: boolean},
  ): Promise<boolean> {
    const setLogs = getLoggedSets(nextRows);
    isUndoPending.current =
      task.status === 'done' && setLogs.length === 0 && !options?.finishesTask;
    setRows(nextRows);
    activeWriteCount.current += 1;
    const isStored = await updateTask(task, (currentTask, now) => {
      const updatedTask = replaceSetLogs(currentTask, setLogs, now);
      return options?.finishesTask ? finishTask(updatedTask, now) : updatedTask;
    });
    activeWriteCount.current -= 1;
    if (!isStored) {
      setRows(rows);
    }
    return isStored;
  }

  return {rows, setRows, storeRows};
}

function areSetsEqual(first: readonly SetLog[], second: readonly SetLog[]): boolean {
  return (
    first.length === second.length && first.every((set, index) => isSameSet(set, second[index]))
  );
}

function isSameSet(first: SetLog, second: SetLog | undefined): boolean {
  return first.kind === second?.kind && isSameTarget({...first, sets: 1}, {...second, sets: 1});
}
