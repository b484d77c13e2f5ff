import {MAX_NAME_LENGTH} from '../../models/common';
import type {Target} from '../../models/target';
import type {PlanContext} from '../dayPlan';
import {createRandomId} from '../ids';
import {getWorkoutTaskPrescription, pickTarget} from '../prescription';
import {resolveTarget} from '../resolveTarget';
import type {DraftTask, WorkoutDraft} from '../workoutRecords';

/** Returns the target that the stored version of `task` has adapted to, or else its own numbers. */
export function getCurrentTarget(task: DraftTask, {data, summary, exercises}: PlanContext): Target {
  const storedTask = data.workoutTasks.find(({id}) => id === task.id);
  if (!storedTask || task.isTargetEdited) {
    return pickTarget(task);
  }
  return resolveTarget(getWorkoutTaskPrescription(storedTask), {
    summary,
    exercise: exercises.get(task.exerciseId),
    unitSystem: data.profile?.unit ?? 'metric',
  }).target;
}

/** Replaces every target field of `task`, including those that `target` leaves out. */
export function replaceTarget<T extends Target>(task: T, target: Target): T {
  const {sets, reps, seconds, distanceMeters, weightKg} = target;
  return {...task, sets, reps, seconds, distanceMeters, weightKg};
}

export function applyCurrentTargets<T extends DraftTask>(
  tasks: readonly T[],
  context: PlanContext,
): T[] {
  return tasks.map(task => replaceTarget(task, getCurrentTarget(task, context)));
}

/** Returns an unscheduled copy of `draft` that starts from its current targets. */
export function createDuplicateDraft(
  draft: WorkoutDraft,
  name: string,
  context: PlanContext,
): WorkoutDraft {
  return {
    id: createRandomId(),
    name: name.length > MAX_NAME_LENGTH ? draft.name : name,
    source: 'custom',
    tasks: applyCurrentTargets(draft.tasks, context),
  };
}
