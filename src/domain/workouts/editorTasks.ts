import type {Exercise} from '../../models/exercise';
import type {Target} from '../../models/target';
import type {PlanContext} from '../dayPlan';
import {createRandomId} from '../ids';
import {getDefaultPrescription} from '../prescription';
import {isSameTarget} from '../progression';
import {resolveTarget} from '../resolveTarget';
import type {DraftTask} from '../workoutRecords';
import {replaceTarget} from './currentTargets';
import {applySupersetLinks, getSupersetLinks} from './supersets';

/** A task in the workout editor. A new task has an `id` that is not stored yet. */
export type EditorTask = DraftTask & {id: string};

/** The editable values of one task. `target` is its current, adapted target. */
export interface TaskSettings {
  target: Target;
  restSeconds: number | undefined;
  isSupersetWithNext: boolean;
  autoAdjust: boolean;
}

/** Returns a task that starts from the target that the user has reached with `exercise`. */
export function createEditorTask(exercise: Exercise, {summary, data}: PlanContext): EditorTask {
  const prescription = getDefaultPrescription(exercise);
  const unitSystem = data.profile?.unit ?? 'metric';
  const {target} = resolveTarget(prescription, {summary, exercise, unitSystem});
  return {
    id: createRandomId(),
    exerciseId: exercise.id,
    autoAdjust: prescription.autoAdjust,
    ...target,
  };
}

/**
 * Applies `settings` to the task at `index`. The stored prescription, and so its progression, is
 * replaced only if the target or `autoAdjust` differs from `initialSettings`.
 */
export function applyTaskSettings(
  tasks: readonly EditorTask[],
  index: number,
  {initialSettings, settings}: {initialSettings: TaskSettings; settings: TaskSettings},
): EditorTask[] {
  const {target, restSeconds, autoAdjust, isSupersetWithNext} = settings;
  const isTargetEdited =
    !isSameTarget(target, initialSettings.target) || autoAdjust !== initialSettings.autoAdjust;
  const editedTasks = tasks.map((task, taskIndex) => {
    if (taskIndex !== index) {
      return task;
    }
    const editedTask = isTargetEdited ? {...replaceTarget(task, target), isTargetEdited} : task;
    return {...editedTask, restSeconds, autoAdjust};
  });
  const links = getSupersetLinks(tasks);
  links[index] = isSupersetWithNext;
  return applySupersetLinks(editedTasks, links);
}

/** A task that is no longer adjacent to its superset leaves it. */
export function moveTask(
  tasks: readonly EditorTask[],
  fromIndex: number,
  toIndex: number,
): EditorTask[] {
  const movedTasks = [...tasks];
  movedTasks.splice(toIndex, 0, ...movedTasks.splice(fromIndex, 1));
  return normalizeSupersets(movedTasks);
}

export function removeTask(tasks: readonly EditorTask[], index: number): EditorTask[] {
  return normalizeSupersets(tasks.filter((_, taskIndex) => taskIndex !== index));
}

function normalizeSupersets(tasks: readonly EditorTask[]): EditorTask[] {
  return applySupersetLinks(tasks, getSupersetLinks(tasks));
}
