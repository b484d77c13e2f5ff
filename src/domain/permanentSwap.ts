import type {DailyTask} from '../models/dailyTask';
import type {Exercise} from '../models/exercise';
import {listSessionWorkoutIds} from './sessionWorkoutIds';
import {replaceExercise} from './substitutes';
import type {TrainingData} from './trainingData';
import {
  createWorkoutDraft,
  getWorkoutChanges,
  type WorkoutChanges,
  type WorkoutContext,
} from './workoutRecords';

/**
 * Returns the records that replace the exercise of `task` in its workout, or in every session of
 * its program.
 */
export function getPermanentSwapChanges(
  task: DailyTask,
  exercise: Exercise,
  context: WorkoutContext & {data: TrainingData},
): WorkoutChanges {
  const {data} = context;
  const replacedId = data.workoutTasks.find(({id}) => id === task.workoutTaskId)?.exerciseId;
  const enrollment = data.enrollments.find(({id}) => id === task.enrollmentId);
  const workoutIds = new Set(enrollment ? listSessionWorkoutIds(enrollment) : [task.workoutId]);
  const changes = data.workouts
    .filter(({id}) => workoutIds.has(id))
    .map(workout => createWorkoutDraft(data, workout))
    .filter(draft => draft.tasks.some(({exerciseId}) => exerciseId === replacedId))
    .map(draft => {
      const tasks = draft.tasks.map(other =>
        other.exerciseId === replacedId ? replaceExercise(other, exercise) : other,
      );
      return getWorkoutChanges({...draft, tasks}, context);
    });
  return {
    workouts: changes.flatMap(({workouts}) => workouts),
    workoutTasks: changes.flatMap(({workoutTasks}) => workoutTasks),
  };
}
