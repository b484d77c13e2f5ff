import {MAX_EFFORT, type DailyTask} from '../../models/dailyTask';
import type {Target} from '../../models/target';
import type {WorkoutTask} from '../../models/workout';
import {addDays} from '../dates';
import type {PlanContext, PlanEntry} from '../dayPlan';
import {compareByCompletion} from '../historySummary';
import {getProgressionKey, getWorkoutTaskPrescription} from '../prescription';
import {isTargetHit, MAX_EASY_EFFORT, RESET_LOAD_RATIO} from '../progression';
import {resolveTarget} from '../resolveTarget';
import {getBestOneRepMax} from '../sets';
import {findSubstitutes, replaceExercise} from '../substitutes';
import {floorToWeightStep} from '../targetStep';
import {getRecentTasks} from '../taskQueries';

const REPEAT_COUNT = 3;
/** The first session and this many more without a better estimated 1RM make a stall. */
const STALL_SESSION_COUNT = 3;

/** A change to a workout that a pattern in the recent weeks calls for. */
export interface Suggestion {
  /** Stays the same until the task is next logged. */
  id: string;
  kind: 'often_skipped' | 'sustained_max_effort' | 'stalled';
  exerciseName: string;
  /** The workout task as it would be after the change. */
  replacement: WorkoutTask;
  /** The target that the next session would have. */
  target: Target;
}

/** `nextTarget` is the target that the task would have next time without the suggestion. */
export function findSuggestion(
  entry: PlanEntry,
  nextTarget: Target,
  context: PlanContext,
): Suggestion | undefined {
  const workoutTask = context.data.workoutTasks.find(({id}) => id === entry.workoutTaskId);
  if (!workoutTask) {
    return undefined;
  }
  const attempts = getAttempts(workoutTask, context);
  if (attempts.at(-1)?.id !== entry.task.id) {
    return undefined;
  }
  const change =
    findSkipChange(entry, workoutTask, attempts, context) ??
    findLoadChange(entry, {...workoutTask, ...nextTarget}, attempts, context);
  if (!change) {
    return undefined;
  }
  // The numbers may equal the prescribed ones, so only the date excludes the sessions so far.
  const replacement = {...change.replacement, prescribedDate: addDays(entry.task.date, 1)};
  const {target} = resolveTarget(getWorkoutTaskPrescription(replacement), {
    summary: context.summary,
    exercise: context.exercises.get(replacement.exerciseId),
    unitSystem: context.data.profile?.unit ?? 'metric',
  });
  return {
    id: `${change.kind}/${entry.task.id}`,
    kind: change.kind,
    exerciseName: entry.task.exerciseName,
    replacement,
    target,
  };
}

type Change = Pick<Suggestion, 'kind' | 'replacement'>;

/** Returns the recent done and skipped tasks that followed `workoutTask` as it is now. */
function getAttempts(workoutTask: WorkoutTask, {data}: PlanContext): DailyTask[] {
  const progressionKey = getProgressionKey(getWorkoutTaskPrescription(workoutTask));
  return getRecentTasks(data)
    .filter(
      task =>
        !task.deleted &&
        task.status !== 'planned' &&
        task.progressionKey === progressionKey &&
        task.date >= workoutTask.prescribedDate,
    )
    .sort(compareByCompletion);
}

function findSkipChange(
  {exercise}: PlanEntry,
  workoutTask: WorkoutTask,
  attempts: DailyTask[],
  {data, exercises}: PlanContext,
): Change | undefined {
  if (!exercise || !endsWithRepeats(attempts, task => task.status === 'skipped')) {
    return undefined;
  }
  const usedIds = data.workoutTasks
    .filter(({workoutId}) => workoutId === workoutTask.workoutId)
    .map(({exerciseId}) => exerciseId);
  const substitute = findSubstitutes(
    exercise,
    exercises.values(),
    data.profile?.equipment ?? [],
  ).find(({id}) => !usedIds.includes(id));
  return (
    substitute && {kind: 'often_skipped', replacement: replaceExercise(workoutTask, substitute)}
  );
}

function findLoadChange(
  {task, exercise}: PlanEntry,
  nextTask: WorkoutTask,
  attempts: DailyTask[],
  {data}: PlanContext,
): Change | undefined {
  if (task.status !== 'done' || !nextTask.autoAdjust) {
    return undefined;
  }
  const sessions = attempts.filter(({status}) => status === 'done');
  if (nextTask.sets > 1 && endsWithRepeats(sessions, ({effort}) => effort === MAX_EFFORT)) {
    return {kind: 'sustained_max_effort', replacement: {...nextTask, sets: nextTask.sets - 1}};
  }
  const weightKg = floorToWeightStep(
    (nextTask.weightKg ?? 0) * RESET_LOAD_RATIO,
    data.profile?.unit ?? 'metric',
  );
  const canReset = weightKg > 0 && exercise?.needsWeight && !exercise.isAssisted;
  return canReset && isStalled(sessions)
    ? {kind: 'stalled', replacement: {...nextTask, weightKg}}
    : undefined;
}

function endsWithRepeats(tasks: DailyTask[], isMatch: (task: DailyTask) => boolean): boolean {
  return tasks.length >= REPEAT_COUNT && tasks.slice(-REPEAT_COUNT).every(isMatch);
}

/** A lift that stays level while it feels easy or is unrated has not stalled. */
function isStalled(sessions: DailyTask[]): boolean {
  const [first, ...later] = sessions.slice(-STALL_SESSION_COUNT - 1);
  const firstKg = (first && getBestOneRepMax(first.setLogs)) ?? 0;
  return (
    later.length === STALL_SESSION_COUNT &&
    later.every(
      session =>
        (getBestOneRepMax(session.setLogs) ?? 0) <= firstKg &&
        ((session.effort ?? 0) > MAX_EASY_EFFORT || !isTargetHit(session)),
    )
  );
}
