import type {UserSeed} from '../../dev/seed/seedUser';
import {addDays} from '../../src/domain/dates';
import type {DailyTask} from '../../src/models/dailyTask';
import type {WorkoutTask} from '../../src/models/workout';
import {createDoneTask, createTask, createWorkout, createWorkoutTask} from './records';

export const SQUAT = {
  exerciseId: 'back_squat',
  exerciseName: 'Back squat',
  target: {sets: 3, reps: 5, weightKg: 60},
};

type PastTask = Partial<DailyTask> & {daysAgo: number};

function createPastTasks(pastTasks: PastTask[], today: string) {
  return pastTasks.map(({daysAgo, ...task}) =>
    createDoneTask({...task, date: addDays(today, -daysAgo)}),
  );
}

/** A user with a Push-up added manually for today. */
export function createPushUpSeed(pastTasks: PastTask[] = []): UserSeed {
  return {
    records: ({today}) => ({
      dailyTasks: [...createPastTasks(pastTasks, today), createTask({date: today})],
    }),
  };
}

/** A user whose workout "Full body" is scheduled for today. Its task ids are `task0`, `task1`, and so on. */
export function createWorkoutSeed(
  tasks: Partial<WorkoutTask>[],
  pastTasks: PastTask[] = [],
): UserSeed {
  return {
    records: ({today}) => ({
      workouts: [createWorkout({schedule: {weekdays: [], dates: [today], startDate: today}})],
      workoutTasks: tasks.map((task, position) =>
        createWorkoutTask({id: `task${position}`, position, ...task}),
      ),
      dailyTasks: createPastTasks(pastTasks, today),
      userBadges: pastTasks.length > 0 ? [{id: 'first_task', earnedAt: 1}] : [],
    }),
  };
}

export function createSquatSeed(pastTasks: PastTask[] = [], target = SQUAT.target): UserSeed {
  return createWorkoutSeed([{exerciseId: SQUAT.exerciseId, ...target}], pastTasks);
}

export const EASY_SQUATS = [1, 3].map(daysAgo => ({...SQUAT, daysAgo, effort: 2}));

/** Five tasks of every kind, two of them with a raised target. */
export const FULL_BODY_SEED = createWorkoutSeed(
  [
    {exerciseId: 'warm_up_jog', sets: 1, reps: undefined, seconds: 300, autoAdjust: false},
    {exerciseId: SQUAT.exerciseId, ...SQUAT.target},
    {exerciseId: 'push_up'},
    {exerciseId: 'deadlift', sets: 1, reps: 5},
    {exerciseId: 'plank', reps: undefined, seconds: 45},
  ],
  [...EASY_SQUATS, {daysAgo: 1, effort: 2}, {daysAgo: 2, effort: 2}],
);
