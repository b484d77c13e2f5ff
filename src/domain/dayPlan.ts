import type {DailyTask} from '../models/dailyTask';
import type {Exercise, ExerciseMap} from '../models/exercise';
import type {WorkoutTask} from '../models/workout';
import type {HistorySummary} from './historySummary';
import {
  getDefaultPrescription,
  getProgressionKey,
  getWorkoutTaskPrescription,
  type Prescription,
} from './prescription';
import {getBlockStartIndex, getWeekNumber, type ProgramContext} from './programSessions';
import {isSameTarget} from './progression';
import {resolveTarget, type TargetChange} from './resolveTarget';
import {getScheduledWorkouts} from './schedule';
import {deriveTasks} from './scheduledTasks';
import {replaceExercise} from './substitutes';
import {getStoredTasks, summarizeThrough} from './taskQueries';
import {isTargetOpen} from './taskUpdates';
import type {TrainingData} from './trainingData';

/** The id of the group of manually added tasks. */
const SINGLE_TASKS_GROUP_ID = 'single';

export interface PlanContext extends ProgramContext {
  exercises: ExerciseMap;
}

export interface PlanEntry {
  /** The stored or derived task, with its current target. */
  task: DailyTask;
  /** Undefined if the exercise has been removed. */
  exercise: Exercise | undefined;
  /** Null for a manually added task, and once its workout task has been deleted. */
  workoutTaskId: string | null;
  targetChange?: TargetChange;
  restSeconds?: number;
  supersetId?: string;
}

export interface TaskGroup {
  id: string;
  /** Absent for the manually added tasks. */
  name?: string;
  program?: {title: string; weekNumber: number};
  entries: PlanEntry[];
}

export interface DayPlan {
  date: string;
  groups: TaskGroup[];
}

export function createPlanContext(
  data: TrainingData,
  exercises: ExerciseMap,
  today: string,
): PlanContext {
  return {data, exercises, today, summary: summarizeThrough(data, today)};
}

/** Returns the stored and the scheduled tasks of `date`, by workout. Its week must be loaded. */
export function getDayPlan(date: string, context: PlanContext): DayPlan {
  const {data, today} = context;
  const summary = date >= today ? context.summary : summarizeThrough(data, date);
  const groups = new Map<string, TaskGroup>();
  for (const task of getDayTasks(date, context).sort(comparePlanOrder)) {
    const id = getGroupId(task);
    const group = groups.get(id) ?? {
      id,
      name: task.workoutName,
      program: getProgram(task, context),
      entries: [],
    };
    group.entries.push(createEntry(task, summary, context));
    groups.set(id, group);
  }
  return {date, groups: [...groups.values()]};
}

/** Returns the stored and the scheduled tasks of `date`, without adjusting their targets. */
export function getDayTasks(date: string, context: PlanContext): DailyTask[] {
  const storedTasks = getStoredTasks(context.data, date).filter(task => isListed(task, context));
  const derivedTasks = getScheduledWorkouts(date, context).flatMap(scheduled =>
    deriveTasks(scheduled, date, context),
  );
  return [...storedTasks, ...derivedTasks];
}

/**
 * Returns false for a tombstone, and for a current or future task that was never started and whose
 * workout task or program has ended. It is hidden and not deleted, since another device may log it.
 */
export function isListed(task: DailyTask, {data, today}: PlanContext): boolean {
  const isUnstarted = task.status === 'planned' && task.startedAt === undefined;
  if (task.deleted || !isUnstarted || task.date < today || !task.workoutTaskId) {
    return !task.deleted;
  }
  const state = data.enrollments.find(({id}) => id === task.enrollmentId)?.state;
  return (
    state !== 'paused' &&
    state !== 'abandoned' &&
    data.workoutTasks.some(({id}) => id === task.workoutTaskId)
  );
}

export function getGroupId({workoutId, workoutName}: DailyTask): string {
  // An imported task has a workout name but no workout.
  return workoutId ?? (workoutName ? `name:${workoutName}` : SINGLE_TASKS_GROUP_ID);
}

export function getPlanEntries(plan: Pick<DayPlan, 'groups'>): PlanEntry[] {
  return plan.groups.flatMap(group => group.entries);
}

/** Orders workouts by name, before the manually added tasks, and their tasks by position. */
function comparePlanOrder(first: DailyTask, second: DailyTask): number {
  return (
    Number(!first.workoutName) - Number(!second.workoutName) ||
    compareText(first.workoutName ?? '', second.workoutName ?? '') ||
    first.position - second.position ||
    compareText(first.id, second.id)
  );
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function getProgram(
  {enrollmentId, sessionIndex = 0}: DailyTask,
  {data}: PlanContext,
): TaskGroup['program'] {
  const enrollment = data.enrollments.find(({id}) => id === enrollmentId);
  return (
    enrollment && {title: enrollment.title, weekNumber: getWeekNumber(enrollment, sessionIndex)}
  );
}

function createEntry(task: DailyTask, summary: HistorySummary, context: PlanContext): PlanEntry {
  const {data, exercises} = context;
  const workoutTask = data.workoutTasks.find(({id}) => id === task.workoutTaskId);
  const exercise = exercises.get(task.exerciseId);
  const entry: PlanEntry = {
    task,
    exercise,
    workoutTaskId: workoutTask?.id ?? null,
    restSeconds: workoutTask?.restSeconds,
    supersetId: workoutTask?.supersetId,
  };
  const prescription =
    isAdjustable(task, workoutTask, data) && findPrescription(task, workoutTask, context);
  if (!prescription) {
    return entry;
  }
  const {target, change} = resolveTarget(prescription, {
    summary,
    exercise,
    unitSystem: data.profile?.unit ?? 'metric',
  });
  if (isTargetOpen(task)) {
    return {
      ...entry,
      task: {...task, target, progressionKey: getProgressionKey(prescription)},
      targetChange: change,
    };
  }
  return isSameTarget(target, task.target) ? {...entry, targetChange: change} : entry;
}

/** Returns false if the stored target of `task` is the only source of its numbers. */
function isAdjustable(
  task: DailyTask,
  workoutTask: WorkoutTask | undefined,
  {recentStartDate}: TrainingData,
): boolean {
  const isImported = task.progressionKey === undefined;
  const wasStartedBeforeWorkoutEdit =
    task.startedAt !== undefined && task.date < (workoutTask?.prescribedDate ?? '');
  // The summary cannot be rewound to a date before `recentStartDate`.
  const isRecent = task.date >= recentStartDate;
  return (
    task.status === 'planned' &&
    !task.isTargetEdited &&
    isRecent &&
    !isImported &&
    !wasStartedBeforeWorkoutEdit
  );
}

/** Returns undefined if the workout task or the exercise of `task` no longer exists. */
export function findPrescription(
  task: DailyTask,
  workoutTask: WorkoutTask | undefined,
  {data, exercises}: PlanContext,
): Prescription | undefined {
  if (task.workoutTaskId && !workoutTask) {
    return undefined;
  }
  if (workoutTask?.exerciseId === task.exerciseId) {
    const enrollment = data.enrollments.find(({id}) => id === task.enrollmentId);
    const blockStartIndex = enrollment && getBlockStartIndex(enrollment, workoutTask.workoutId);
    return {...getWorkoutTaskPrescription(workoutTask), blockStartIndex};
  }
  const exercise = exercises.get(task.exerciseId);
  if (!exercise) {
    return undefined;
  }
  // A task that was swapped for one day keeps the workout's sets and reps where they apply.
  return workoutTask
    ? getWorkoutTaskPrescription(replaceExercise(workoutTask, exercise))
    : getDefaultPrescription(exercise);
}
