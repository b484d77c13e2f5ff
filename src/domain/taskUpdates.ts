import type {DailyTask} from '../models/dailyTask';
import type {Exercise} from '../models/exercise';
import {MAX_SETS, type SetLog, type Target} from '../models/target';
import {createRandomId} from './ids';
import {getDefaultPrescription, getProgressionKey} from './prescription';
import {isSameTarget} from './progression';
import {getCountedSets} from './sets';

/** Returns true while history, and not the stored record, decides the target of `task`. */
export function isTargetOpen(task: DailyTask): boolean {
  return task.status === 'planned' && task.setLogs.length === 0 && !task.isTargetEdited;
}

/** Returns a planned task that belongs to no workout. */
export function createSingleTask(exercise: Exercise, date: string, position: number): DailyTask {
  return {
    id: createRandomId(),
    updatedAt: 0,
    deleted: false,
    date,
    position,
    status: 'planned',
    setLogs: [],
    ...getExerciseFields(exercise),
  };
}

/** Returns `task` with another exercise. It must have no logged sets. */
export function swapTaskExercise(task: DailyTask, exercise: Exercise): DailyTask {
  return {...task, ...getExerciseFields(exercise)};
}

export function editTaskTarget(task: DailyTask, target: Target): DailyTask {
  return {...task, target, isTargetEdited: true};
}

/**
 * Returns `task` with `setLogs` and the `actual…` fields that summarize them. Logging a set ends
 * a skip, and the first set after an undo restarts `startedAt`.
 */
export function replaceSetLogs(task: DailyTask, setLogs: SetLog[], now: number): DailyTask {
  const updatedTask = {...task, setLogs, ...summarizeSetLogs(setLogs)};
  if (task.status === 'done' || setLogs.length <= task.setLogs.length) {
    return updatedTask;
  }
  return {
    ...updatedTask,
    status: 'planned',
    startedAt: task.setLogs.length === 0 ? now : task.startedAt,
  };
}

/** Marks `task` done with the sets that it has. */
export function finishTask(task: DailyTask, now: number): DailyTask {
  return {
    ...task,
    status: 'done',
    startedAt: task.startedAt ?? now,
    completedAt: task.completedAt ?? now,
  };
}

/** Marks `task` done, and logs each set that is still missing as its target. */
export function completeTaskAsPlanned(task: DailyTask, now: number): DailyTask {
  const {sets, ...amount} = task.target;
  const missingCount = Math.max(sets - getCountedSets(task.setLogs).length, 0);
  const missingSets = Array.from({length: missingCount}, (): SetLog => ({
    ...amount,
    kind: 'working',
  }));
  return finishTask(
    replaceSetLogs(task, [...task.setLogs, ...missingSets].slice(0, MAX_SETS), now),
    now,
  );
}

export function skipTask(task: DailyTask): DailyTask {
  return {...task, status: 'skipped', completedAt: undefined};
}

/** Returns `task` as planned again, with `setLogs`. It keeps `startedAt` for the merge rule. */
export function reopenTask(task: DailyTask, setLogs: SetLog[]): DailyTask {
  return {
    ...task,
    status: 'planned',
    completedAt: undefined,
    effort: undefined,
    setLogs,
    ...summarizeSetLogs(setLogs),
  };
}

/** Undoes `task` if it is done and has no set. */
export function reopenEmptyTask(task: DailyTask): DailyTask {
  return task.status === 'done' && task.setLogs.length === 0 ? reopenTask(task, []) : task;
}

/** Returns true if the sets of `task` repeat its target and so hold nothing that the user typed. */
export function hasOnlyTargetSets({target, setLogs}: DailyTask): boolean {
  return setLogs.every(
    ({kind, ...amount}) =>
      kind === 'working' && isSameTarget({...amount, sets: setLogs.length}, target),
  );
}

type ActualFields = Pick<
  DailyTask,
  'actualSets' | 'actualReps' | 'actualSeconds' | 'actualWeightKg'
>;

/** Returns the count, the total reps and seconds, and the heaviest weight of the counted sets. */
export function summarizeSetLogs(setLogs: readonly SetLog[]): ActualFields {
  const countedSets = getCountedSets(setLogs);
  let reps = 0;
  let seconds = 0;
  let weightKg = 0;
  for (const set of countedSets) {
    reps += set.reps ?? 0;
    seconds += set.seconds ?? 0;
    weightKg = Math.max(weightKg, set.weightKg ?? 0);
  }
  return {
    actualSets: countedSets.length || undefined,
    actualReps: reps || undefined,
    actualSeconds: seconds || undefined,
    actualWeightKg: weightKg || undefined,
  };
}

function getExerciseFields(
  exercise: Exercise,
): Pick<DailyTask, 'exerciseId' | 'exerciseName' | 'target' | 'isTargetEdited' | 'progressionKey'> {
  const prescription = getDefaultPrescription(exercise);
  return {
    exerciseId: exercise.id,
    exerciseName: exercise.name,
    target: prescription.target,
    isTargetEdited: false,
    progressionKey: getProgressionKey(prescription),
  };
}
