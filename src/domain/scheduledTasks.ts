import type {DailyTask} from '../models/dailyTask';
import type {ExerciseMap} from '../models/exercise';
import type {Workout, WorkoutTask} from '../models/workout';
import {createDerivedId} from './ids';
import {getProgressionKey, getWorkoutTaskPrescription} from './prescription';
import type {ScheduledWorkout} from './schedule';
import {getStoredTasks} from './taskQueries';
import type {TrainingData} from './trainingData';

/** Returns the tasks of `scheduled` on `date` that have no stored record, at their prescribed targets. */
export function deriveTasks(
  {workout, session}: ScheduledWorkout,
  date: string,
  {data, exercises}: {data: TrainingData; exercises: ExerciseMap},
): DailyTask[] {
  const storedIds = new Set(getStoredTasks(data, date).map(task => task.workoutTaskId));
  return data.workoutTasks
    .filter(({id, workoutId}) => workoutId === workout.id && !storedIds.has(id))
    .map(workoutTask => ({
      ...createScheduledTask(workout, workoutTask, {uid: data.uid, date, exercises}),
      ...(session && {enrollmentId: session.enrollment.id, sessionIndex: session.sessionIndex}),
    }));
}

/** Returns the planned task of `workoutTask` on `date`. Its id is the same on every device. */
export function createScheduledTask(
  workout: Workout,
  workoutTask: WorkoutTask,
  {uid, date, exercises}: {uid: string; date: string; exercises: ExerciseMap},
): DailyTask {
  const {exerciseId, position} = workoutTask;
  const prescription = getWorkoutTaskPrescription(workoutTask);
  return {
    id: createDerivedId(uid, date, workoutTask.id),
    updatedAt: 0,
    deleted: false,
    date,
    exerciseId,
    exerciseName: exercises.get(exerciseId)?.name ?? formatIdAsName(exerciseId),
    position,
    target: prescription.target,
    isTargetEdited: false,
    progressionKey: getProgressionKey(prescription),
    status: 'planned',
    setLogs: [],
    workoutId: workout.id,
    workoutTaskId: workoutTask.id,
    workoutName: workout.name,
  };
}

/** Names an exercise that the editor has removed from the catalog: `push_up` gives "Push up". */
function formatIdAsName(exerciseId: string): string {
  return exerciseId.charAt(0).toUpperCase() + exerciseId.slice(1).replaceAll('_', ' ');
}
