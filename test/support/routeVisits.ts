import type {UserSeed} from '../../dev/seed/seedUser';
import {addDays} from '../../src/domain/dates';
import type {RootStackParamList, TabParamList} from '../../src/navigation/types';
import {createDoneTask, createTask, createWorkout, createWorkoutTask, TEST_DATE} from './records';
import {SQUAT} from './trainingSeeds';

const YESTERDAY = addDays(TEST_DATE, -1);

/** The records that the params of `ROUTE_VISITS` refer to. The app's date must be `TEST_DATE`. */
export const ROUTE_VISIT_SEED: UserSeed = {
  records: {
    workouts: [createWorkout({schedule: {weekdays: [], dates: [TEST_DATE], startDate: TEST_DATE}})],
    workoutTasks: [createWorkoutTask()],
    dailyTasks: [
      createTask({...SQUAT, id: 'squat', date: TEST_DATE}),
      createDoneTask({...SQUAT, date: YESTERDAY, workoutId: 'workout', workoutName: 'Full body'}),
    ],
  },
};

const TAB_PARAMS: TabParamList = {
  Today: undefined,
  Workouts: {segment: 'mine'},
  Progress: undefined,
  Coach: undefined,
  Profile: undefined,
};

// A route that is missing here is a type error.
const STACK_PARAMS: Omit<RootStackParamList, 'Tabs'> = {
  TaskDetail: {date: TEST_DATE, taskId: 'squat'},
  GuidedWorkout: {date: TEST_DATE, groupId: 'workout'},
  WorkoutSummary: {date: YESTERDAY, groupId: 'workout'},
  History: undefined,
  ExerciseHistory: {exerciseId: SQUAT.exerciseId},
  ExerciseGuide: {exerciseId: SQUAT.exerciseId},
  CustomExerciseEditor: undefined,
  WorkoutEditor: {workoutId: 'workout'},
  RoutineDetail: {routineId: 'first_steps'},
  ProgramDetail: {programId: 'dumbbell_strength'},
  GenerateProgram: undefined,
  Paywall: undefined,
  Subscription: undefined,
  Learn: undefined,
  Article: {articleId: 'rest_days'},
  HealthConnection: undefined,
  HealthEntries: undefined,
  Account: undefined,
  ImportExport: undefined,
  EditProfile: undefined,
  TrainingSetup: undefined,
  WorkoutSettings: undefined,
  PastGoals: undefined,
  GoalEditor: undefined,
  Reminders: undefined,
  Appearance: undefined,
  About: undefined,
  Licenses: undefined,
  LegalDocument: {document: 'privacy'},
};

export interface RouteVisit {
  /** The route that has the focus after the navigation. */
  routeName: string;
  name: keyof RootStackParamList;
  params: RootStackParamList[keyof RootStackParamList];
}

function createTabVisit([screen, params]: [string, object | undefined]) {
  return {routeName: screen, name: 'Tabs', params: {screen, params}} as RouteVisit;
}

/** A navigation to every tab, Workouts segment and stack route of the signed-in app. */
export const ROUTE_VISITS: RouteVisit[] = [
  ...Object.entries(TAB_PARAMS).map(createTabVisit),
  createTabVisit(['Workouts', {segment: 'library'}]),
  createTabVisit(['Workouts', {segment: 'programs'}]),
  ...Object.entries(STACK_PARAMS).map(
    ([name, params]) => ({routeName: name, name, params}) as RouteVisit,
  ),
];

const PRO_ROUTE_NAMES = [
  'Progress',
  'Coach',
  'GenerateProgram',
  'Subscription',
  'Learn',
  'Article',
];

/** The visits whose screens show more to a PRO user. */
const PRO_ROUTE_VISITS = ROUTE_VISITS.filter(({routeName}) => PRO_ROUTE_NAMES.includes(routeName));

/** Rows for `test.each`: a description of the user, whether they have PRO, and their visits. */
export const ROUTE_WALKS: [string, boolean, RouteVisit[]][] = [
  ['a free user', false, ROUTE_VISITS],
  ['a PRO user', true, PRO_ROUTE_VISITS],
];

/** A walk opens every screen, which is slow on a busy machine or with a cold Jest cache. */
export const WALK_TIMEOUT_MS = 300_000;
