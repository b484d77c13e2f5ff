import {useMemo, useState} from 'react';
import type {PlanEntry} from '../../domain/dayPlan';
import {isWeightSuspicious} from '../../domain/resolveTarget';
import {getSetColumns, type SetColumn} from '../../domain/session/setColumns';
import {createSetRow, hasEdits, logSetRows, type SetRow} from '../../domain/session/setRows';
import type {PriorHistory} from '../../domain/session/taskHistory';
import {playHaptic} from '../../lib/haptics';
import {MAX_SETS, type Amount, type SetKind, type SetLog} from '../../models/target';
import {useFormatters} from '../useFormatters';
import {useStableCallback} from '../useStableCallback';
import {useStableValue} from '../useStableValue';
import {usePriorHistory} from './usePriorHistory';
import {useSetRows} from './useSetRows';

interface SetLoggerOptions {
  /** Marks the task done with its last set. */
  finishesWithLastSet: boolean;
  onSetLogged(hasSetsLeft: boolean): void;
}

/** The functions keep their identity, so that a row renders only when its own values change. */
export interface SetRowActions {
  changeText(key: string, field: keyof Amount, text: string): void;
  /** Stores the edits of a logged row. */
  commitText(key: string): void;
  toggleRow(key: string): void;
}

export interface SetLogger {
  rows: readonly SetRow[];
  columns: readonly SetColumn[];
  priorHistory: PriorHistory;
  rowActions: SetRowActions;
  /** A weight that waits for the user's confirmation. */
  confirmation?: {weightKg: number; confirm(): void; cancel(): void};
  addSet(): void;
  addWarmupSets(sets: readonly SetLog[]): void;
  changeKind(key: string, kind: SetKind): void;
  removeRow(key: string): void;
  /** Stores all edits, and optionally the pending sets, and marks the task done. */
  finishTask(options: {logsPendingSets: boolean; onFinished(): void}): void;
}

export function useSetLogger(entry: PlanEntry, options: SetLoggerOptions): SetLogger {
  const {task, exercise} = entry;
  const {unitSystem} = useFormatters();
  const priorHistory = usePriorHistory(task);
  const {rows, setRows, storeRows} = useSetRows(entry, priorHistory);
  const columns = useStableValue(getSetColumns(task, exercise, unitSystem));
  const [confirmation, setConfirmation] = useState<SetLogger['confirmation']>();

  function updateRow(key: string, update: (row: SetRow) => SetRow): SetRow[] {
    return rows.map(row => (row.key === key ? update(row) : row));
  }

  /** Calls `storeLoggedRows` if the rows in `keys` are valid, after confirming an unusual weight. */
  function validateRows(
    keys: readonly string[],
    storeLoggedRows: (loggedRows: SetRow[]) => void,
  ): void {
    const loggedRows = logSetRows(rows, keys, columns, unitSystem);
    if (loggedRows.some(row => row.error && keys.includes(row.key))) {
      playHaptic('warning');
      setRows(rows.map((row, index) => ({...row, error: loggedRows[index]?.error})));
      return;
    }
    const weightKg = loggedRows
      .filter((row, index) => keys.includes(row.key) && rows[index]?.edits.weightKg !== undefined)
      .map(row => row.set.weightKg ?? 0)
      .find(weight => isWeightSuspicious(weight, task.target));
    if (weightKg === undefined) {
      storeLoggedRows(loggedRows);
      return;
    }
    const cancel = (): void => setConfirmation(undefined);
    setConfirmation({
      weightKg,
      cancel,
      confirm() {
        cancel();
        storeLoggedRows(loggedRows);
      },
    });
  }

  function logRow(key: string): void {
    validateRows([key], async loggedRows => {
      const hasSetsLeft = loggedRows.some(row => !row.isLogged && row.set.kind !== 'warmup');
      playHaptic('impact');
      if (
        await storeRows(loggedRows, {finishesTask: options.finishesWithLastSet && !hasSetsLeft})
      ) {
        options.onSetLogged(hasSetsLeft);
      }
    });
  }

  const changeText = useStableCallback<SetRowActions['changeText']>((key, field, text) =>
    setRows(
      updateRow(key, row => ({...row, edits: {...row.edits, [field]: text}, error: undefined})),
    ),
  );
  const commitText = useStableCallback<SetRowActions['commitText']>(key => {
    if (rows.some(row => row.key === key && row.isLogged && hasEdits(row))) {
      validateRows([key], storeRows);
    }
  });
  const toggleRow = useStableCallback<SetRowActions['toggleRow']>(key => {
    const row = rows.find(other => other.key === key);
    if (row?.isLogged) {
      storeRows(updateRow(key, () => ({...row, isLogged: false})));
    } else if (row) {
      logRow(key);
    }
  });

  /** A change to a pending row is not stored, so that it does not create a record. */
  function applyRowChange(key: string, nextRows: readonly SetRow[]): void {
    if (rows.some(row => row.key === key && row.isLogged)) {
      storeRows(nextRows);
    } else {
      setRows(nextRows);
    }
  }

  return {
    rows,
    columns,
    priorHistory,
    confirmation,
    rowActions: useMemo(
      () => ({changeText, commitText, toggleRow}),
      [changeText, commitText, toggleRow],
    ),
    addSet() {
      const {set, edits} = rows.at(-1) ?? createSetRow({kind: 'working'});
      setRows([...rows, {...createSetRow({...set, kind: 'working'}), edits}].slice(0, MAX_SETS));
    },
    addWarmupSets: sets =>
      setRows([...sets.slice(0, MAX_SETS - rows.length).map(set => createSetRow(set)), ...rows]),
    changeKind: (key, kind) =>
      applyRowChange(
        key,
        updateRow(key, row => ({...row, set: {...row.set, kind}})),
      ),
    removeRow: key =>
      applyRowChange(
        key,
        rows.filter(row => row.key !== key),
      ),
    finishTask({logsPendingSets, onFinished}) {
      const keys = rows
        .filter(row => (row.isLogged ? hasEdits(row) : logsPendingSets))
        .map(({key}) => key);
      validateRows(keys, async loggedRows => {
        if (await storeRows(loggedRows, {finishesTask: true})) {
          playHaptic('success');
          onFinished();
        }
      });
    },
  };
}
