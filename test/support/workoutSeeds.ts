import type {UserSeed} from '../../dev/seed/seedUser';
import {programs, exercises} from '../../content';
import {getEnrollmentChanges} from '../../src/domain/enrollmentRecords';
import {createExerciseMap} from '../../src/models/exercise';
import type {WorkoutTask} from '../../src/models/workout';
import {createTrainingData, createWorkout, createWorkoutTask, TEST_DATE} from './records';

const UPPER_BODY_TASKS: Partial<WorkoutTask>[] = [
  {exerciseId: 'bench_press', reps: 8, weightKg: 50, restSeconds: 120},
  {exerciseId: 'pull_up', reps: 6},
  {exerciseId: 'overhead_press', weightKg: 30, supersetId: 'arms'},
  {exerciseId: 'dumbbell_curl', reps: 12, weightKg: 10, supersetId: 'arms'},
  {exerciseId: 'plank', reps: undefined, seconds: 45},
];

/** A user with the workout "Upper body", whose id is `workout`. */
export function createUpperBodySeed(weekdays: number[] = [], tasks = UPPER_BODY_TASKS): UserSeed {
  const schedule = weekdays.length > 0 ? {weekdays, dates: [], startDate: TEST_DATE} : undefined;
  return {
    records: {
      workouts: [createWorkout({name: 'Upper body', schedule})],
      workoutTasks: tasks.map((task, position) => createWorkoutTask({position, ...task})),
    },
  };
}

/** A user without PRO who enrolled today, and trains on Tuesday, Thursday and Saturday. */
export function createEnrolledSeed(programId: string): UserSeed {
  return {
    records: ({today}) =>
      getEnrollmentChanges(
        programs.find(({id}) => id === programId)!,
        [2, 4, 6],
        {
          data: createTrainingData(),
          exercises: createExerciseMap(exercises),
          today,
        },
      ),
  };
}
