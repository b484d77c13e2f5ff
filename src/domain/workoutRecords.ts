import type {RecordChanges} from '../models/collections';
import type {RecordInput} from '../models/common';
import type {ExerciseMap} from '../models/exercise';
import type {Schedule, TaskTemplate, Workout, WorkoutTask} from '../models/workout';
import {addDays} from './dates';
import {createRandomId} from './ids';
import {getProgressionKey, isAutoAdjustedByDefault, pickTarget} from './prescription';
import type {TrainingData} from './trainingData';

export interface DraftTask extends TaskTemplate {
  /** Names the existing workout task that the draft task replaces. */
  id?: string;
  /** Restarts the progression even if the numbers equal the stored prescription. */
  isTargetEdited?: boolean;
}

/** A workout with its ordered tasks, as an editor holds it. */
export interface WorkoutDraft extends Pick<
  Workout,
  'id' | 'name' | 'source' | 'routineId' | 'programId'
> {
  schedule?: Pick<Schedule, 'weekdays' | 'dates'>;
  tasks: DraftTask[];
}

export type WorkoutData = Pick<TrainingData, 'workouts' | 'workoutTasks'>;
export type WorkoutChanges = Required<Pick<RecordChanges, 'workouts' | 'workoutTasks'>>;

export interface WorkoutContext {
  data: WorkoutData;
  exercises: ExerciseMap;
  today: string;
}

/** Returns the tasks of a workout in order. */
export function getWorkoutTasks({workoutTasks}: WorkoutData, workoutId: string): WorkoutTask[] {
  return workoutTasks
    .filter(task => task.workoutId === workoutId)
    .sort((first, second) => first.position - second.position);
}

export function createWorkoutDraft(data: WorkoutData, workout: Workout): WorkoutDraft {
  const {id, name, source, routineId, programId, schedule} = workout;
  return {id, name, source, routineId, programId, schedule, tasks: getWorkoutTasks(data, id)};
}

/**
 * Returns the records that create or replace the workout of `draft`. Its schedule restarts today,
 * so the untouched tasks of earlier days must already be stored.
 */
export function getWorkoutChanges(draft: WorkoutDraft, context: WorkoutContext): WorkoutChanges {
  const {tasks, schedule, ...workout} = draft;
  const existingTasks = getWorkoutTasks(context.data, draft.id);
  const savedTasks = tasks.map((task, position) => {
    const existingTask = existingTasks.find(({id}) => id === task.id);
    return {...getTaskFields(task, existingTask, context), workoutId: draft.id, position};
  });
  const removedTasks = existingTasks.filter(({id}) => !savedTasks.some(task => task.id === id));
  return {
    workouts: [{...workout, schedule: restartSchedule(schedule, context.today)}],
    workoutTasks: [...savedTasks, ...removedTasks.map(task => ({...task, deleted: true}))],
  };
}

/** Returns the tombstones of a workout and its tasks. No daily task changes. */
export function getWorkoutDeletion(data: WorkoutData, workoutId: string): WorkoutChanges {
  return {
    workouts: data.workouts
      .filter(({id}) => id === workoutId)
      .map(workout => ({...workout, deleted: true})),
    workoutTasks: getWorkoutTasks(data, workoutId).map(task => ({...task, deleted: true})),
  };
}

function restartSchedule(schedule: WorkoutDraft['schedule'], today: string): Schedule | undefined {
  const weekdays = schedule?.weekdays ?? [];
  const dates = [...new Set(schedule?.dates)].filter(date => date >= today).sort();
  return weekdays.length + dates.length > 0 ? {weekdays, dates, startDate: today} : undefined;
}

function getTaskFields(
  task: DraftTask,
  existingTask: WorkoutTask | undefined,
  {exercises, today}: WorkoutContext,
): Omit<RecordInput<WorkoutTask>, 'workoutId' | 'position'> {
  const {exerciseId, restSeconds, supersetId, loadFactor} = task;
  return {
    id: existingTask?.id ?? createRandomId(),
    exerciseId,
    ...pickTarget(task),
    restSeconds,
    supersetId,
    loadFactor,
    autoAdjust: task.autoAdjust ?? isAutoAdjustedByDefault(exercises.get(exerciseId)),
    prescribedDate: getPrescribedDate(task, existingTask, today),
  };
}

function getPrescribedDate(
  task: DraftTask,
  existingTask: WorkoutTask | undefined,
  today: string,
): string {
  if (!existingTask || getTemplateKey(existingTask) !== getTemplateKey(task)) {
    return today;
  }
  // The progression key is unchanged, so a session logged earlier today would undo the edit.
  return task.isTargetEdited ? addDays(today, 1) : existingTask.prescribedDate;
}

function getTemplateKey(task: TaskTemplate): string {
  return getProgressionKey({
    exerciseId: task.exerciseId,
    target: task,
    loadFactor: task.loadFactor,
  });
}
