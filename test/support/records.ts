import {addDays, getWeekStart, listWeekStarts} from '../../src/domain/dates';
import {addTasksToSummary, createEmptySummary} from '../../src/domain/historySummary';
import {createRandomId} from '../../src/domain/ids';
import {getProgressionKey} from '../../src/domain/prescription';
import {completeTaskAsPlanned} from '../../src/domain/taskUpdates';
import type {TrainingData} from '../../src/domain/trainingData';
import type {DailyTask} from '../../src/models/dailyTask';
import type {Exercise} from '../../src/models/exercise';
import type {Profile} from '../../src/models/profile';
import type {Workout, WorkoutTask} from '../../src/models/workout';

/** A Thursday. */
export const TEST_DATE = '2027-01-07';

const syncFields = {updatedAt: 1, deleted: false};

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...syncFields,
    id: 'user',
    displayName: 'Alex',
    birthYear: 1990,
    sex: 'unset',
    experience: 'beginner',
    equipment: [],
    availableDays: [1, 3, 5],
    sessionMinutes: 30,
    unit: 'metric',
    isQuiet: false,
    restSeconds: 90,
    createdAt: 1,
    ...overrides,
  };
}

export function createExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: 'push_up',
    name: 'Push-up',
    category: 'strength',
    equipment: [],
    muscles: ['chest'],
    secondaryMuscles: [],
    movementPattern: 'horizontal_push',
    instructions: '',
    metric: 'reps',
    needsWeight: false,
    defaultSets: 3,
    defaultReps: 10,
    mediaUrl: '',
    aliases: [],
    formCues: [],
    commonMistakes: [],
    difficulty: 'beginner',
    ...overrides,
  };
}

/** Returns a planned Push-up 3 × 10 whose progression key follows its exercise and target. */
export function createTask(overrides: Partial<DailyTask> = {}): DailyTask {
  const {exerciseId = 'push_up', target = {sets: 3, reps: 10}} = overrides;
  return {
    ...syncFields,
    id: createRandomId(),
    date: TEST_DATE,
    exerciseId,
    exerciseName: 'Push-up',
    position: 0,
    target,
    isTargetEdited: false,
    progressionKey: getProgressionKey({exerciseId, target}),
    status: 'planned',
    setLogs: [],
    ...overrides,
  };
}

/** Returns a task done as planned at noon UTC, unless `overrides` gives its sets. */
export function createDoneTask(overrides: Partial<DailyTask> = {}): DailyTask {
  const task = createTask(overrides);
  return {...completeTaskAsPlanned(task, Date.parse(`${task.date}T12:00:00Z`)), ...overrides};
}

export function createWorkout(overrides: Partial<Workout> = {}): Workout {
  return {...syncFields, id: 'workout', name: 'Full body', source: 'custom', ...overrides};
}

export function createWorkoutTask(overrides: Partial<WorkoutTask> = {}): WorkoutTask {
  return {
    ...syncFields,
    id: createRandomId(),
    workoutId: 'workout',
    exerciseId: 'push_up',
    position: 0,
    sets: 3,
    reps: 10,
    autoAdjust: true,
    prescribedDate: '2020-01-01',
    ...overrides,
  };
}

/** Returns the data that a store holding `tasks` has in memory on `today`. */
export function createTrainingData({
  tasks = [],
  today = TEST_DATE,
  ...overrides
}: Partial<TrainingData> & {tasks?: readonly DailyTask[]; today?: string} = {}): TrainingData {
  const recentStartDate = getWeekStart(addDays(today, -28));
  const weekStarts = listWeekStarts(recentStartDate, addDays(today, 7));
  return {
    uid: 'user',
    profile: createProfile(),
    goals: [],
    customExercises: [],
    workouts: [],
    workoutTasks: [],
    enrollments: [],
    userBadges: [],
    notificationSlots: [],
    recentStartDate,
    weeks: Object.fromEntries(
      weekStarts.map(weekStart => [
        weekStart,
        tasks.filter(({date}) => getWeekStart(date) === weekStart),
      ]),
    ),
    summary: addTasksToSummary(
      createEmptySummary(),
      tasks.filter(({date}) => date < recentStartDate),
    ),
    ...overrides,
  };
}
