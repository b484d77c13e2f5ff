import {exercises} from '../../content/exercises';
import {addDays, getWeekday, listDates} from '../../src/domain/dates';
import {createDerivedId} from '../../src/domain/ids';
import {getNextTarget, type CompletedTask} from '../../src/domain/progression';
import {createScheduledTask} from '../../src/domain/scheduledTasks';
import {createRandomFractions} from '../../src/domain/seededRandom';
import {finishTask, replaceSetLogs, skipTask} from '../../src/domain/taskUpdates';
import type {UserBadge} from '../../src/models/badge';
import {MAX_EFFORT, type DailyTask} from '../../src/models/dailyTask';
import {createExerciseMap} from '../../src/models/exercise';
import type {Goal} from '../../src/models/goal';
import type {Amount, SetLog, Target} from '../../src/models/target';
import type {Workout, WorkoutTask} from '../../src/models/workout';
import {SAMPLE_WORKOUTS, type SampleWorkout} from './sampleWorkouts';

const SKIPPED_WORKOUT_RATE = 0.07;
const RANDOM_SEED = 1;
const TASK_DURATION_MS = 8 * 60_000;
const SYNC_FIELDS = {updatedAt: 1, deleted: false};

export interface SampleHistoryOptions {
  uid: string;
  today: string;
  /** 52 weeks give about 940 tasks. */
  weekCount: number;
}

export interface SampleHistory {
  goals: Goal[];
  workouts: Workout[];
  workoutTasks: WorkoutTask[];
  /** In date order, up to yesterday. */
  dailyTasks: DailyTask[];
  userBadges: UserBadge[];
}

interface WorkoutSimulation {
  uid: string;
  /** One a week. */
  dates: string[];
  skippedDates: string[];
  getRandomFraction(): number;
}

function getLoad({weightKg, reps, seconds, distanceMeters}: Amount): number {
  return weightKg ?? reps ?? seconds ?? distanceMeters ?? 0;
}

/** Rates `target` against a capacity that grows quickly at first and then levels off. */
function simulateEffort(
  target: Target,
  workoutTask: WorkoutTask,
  weekIndex: number,
  randomFraction: number,
): number {
  const dailyVariation = 0.96 + 0.08 * randomFraction;
  const capacity = getLoad(workoutTask) * (1.1 + 0.25 * Math.log1p(weekIndex / 12));
  const intensity = getLoad(target) / (capacity * dailyVariation);
  return 2 + [0.9, 0.97, 1.06].filter(threshold => intensity > threshold).length;
}

function simulateSets({sets, ...amount}: Target, effort: number): SetLog[] {
  return Array.from({length: sets}, (_, index): SetLog => {
    const isFailedSet = effort === MAX_EFFORT && index === sets - 1;
    return isFailedSet && amount.reps
      ? {...amount, reps: amount.reps - 1, kind: 'working'}
      : {...amount, kind: 'working'};
  });
}

/** Returns one task a week, each at the target that the progression rules give. */
function simulateTasks(
  workout: Workout,
  workoutTask: WorkoutTask,
  {uid, dates, skippedDates, getRandomFraction}: WorkoutSimulation,
): DailyTask[] {
  const exerciseMap = createExerciseMap(exercises);
  const completedTasks: CompletedTask[] = [];

  return dates.map((date, weekIndex) => {
    const plannedTask = createScheduledTask(workout, workoutTask, {
      uid,
      date,
      exercises: exerciseMap,
    });
    const {target} = getNextTarget({
      prescribedTarget: plannedTask.target,
      completedTasks,
      unitSystem: 'metric',
    });
    const task = {...plannedTask, ...SYNC_FIELDS, target};
    if (skippedDates.includes(date)) {
      return skipTask(task);
    }
    const effort = simulateEffort(target, workoutTask, weekIndex, getRandomFraction());
    const setLogs = simulateSets(target, effort);
    completedTasks.push({target, setLogs, effort});
    const startedAt = new Date(`${date}T18:00:00`).getTime() + task.position * TASK_DURATION_MS;
    const loggedTask = replaceSetLogs({...task, effort}, setLogs, startedAt);
    return finishTask(loggedTask, startedAt + TASK_DURATION_MS);
  });
}

function simulateWorkout(
  {name, daysBeforeToday, tasks}: SampleWorkout,
  {uid, today, weekCount}: SampleHistoryOptions,
  getRandomFraction: () => number,
): {workout: Workout; workoutTasks: WorkoutTask[]; dailyTasks: DailyTask[]} {
  const startDate = addDays(today, -7 * weekCount);
  const firstDate = addDays(startDate, (7 - daysBeforeToday) % 7);
  const dates = listDates(firstDate, addDays(today, -1), 7);
  const workout: Workout = {
    ...SYNC_FIELDS,
    id: createDerivedId(name),
    name,
    source: 'custom',
    schedule: {weekdays: [getWeekday(firstDate)], dates: [], startDate},
  };
  const workoutTasks = tasks.map((template, position) => ({
    ...SYNC_FIELDS,
    ...template,
    id: createDerivedId(name, position),
    workoutId: workout.id,
    position,
    autoAdjust: true,
    prescribedDate: startDate,
  }));
  // The last week is always complete, so that there is a current streak.
  const skippedDates = dates.slice(0, -1).filter(() => getRandomFraction() < SKIPPED_WORKOUT_RATE);
  const dailyTasks = workoutTasks.flatMap(task =>
    simulateTasks(workout, task, {uid, dates, skippedDates, getRandomFraction}),
  );
  return {workout, workoutTasks, dailyTasks};
}

function getEarnedBadges(dailyTasks: DailyTask[]): UserBadge[] {
  const completionTimes = dailyTasks.flatMap(task => task.completedAt ?? []);
  const requiredCounts = [
    ['first_task', 1],
    ['tasks_100', 100],
  ] as const;
  return requiredCounts.flatMap(([id, taskCount]) => {
    const earnedAt = completionTimes[taskCount - 1];
    return earnedAt === undefined ? [] : {...SYNC_FIELDS, id, earnedAt};
  });
}

/**
 * Returns a weekly schedule and its simulated past. The same options give the same records. "Push
 * day" is due today, and the current streak is three days.
 */
export function createSampleHistory(options: SampleHistoryOptions): SampleHistory {
  const getRandomFraction = createRandomFractions(RANDOM_SEED);
  const simulations = SAMPLE_WORKOUTS.map(workout =>
    simulateWorkout(workout, options, getRandomFraction),
  );
  const dailyTasks = simulations
    .flatMap(simulation => simulation.dailyTasks)
    .sort((first, second) => first.date.localeCompare(second.date));
  const startDate = addDays(options.today, -7 * options.weekCount);
  return {
    goals: [
      {...SYNC_FIELDS, id: createDerivedId('goal'), type: 'strength', startDate, active: true},
    ],
    workouts: simulations.map(simulation => simulation.workout),
    workoutTasks: simulations.flatMap(simulation => simulation.workoutTasks),
    dailyTasks,
    userBadges: getEarnedBadges(dailyTasks),
  };
}
