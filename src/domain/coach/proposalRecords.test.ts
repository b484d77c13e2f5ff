import {CATALOG} from '../../../test/support/coachContext';
import {
  createDoneTask,
  createTrainingData,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../../test/support/records';
import {addDays} from '../dates';
import {createPlanContext, getDayPlan, getPlanEntries} from '../dayPlan';
import {completeTaskAsPlanned} from '../taskUpdates';
import {createProposalEdit} from './proposalRecords';

const TOMORROW = addDays(TEST_DATE, 1);
const NEXT_WEEK = addDays(TEST_DATE, 7);
const SQUAT_TARGET = {sets: 3, reps: 5, weightKg: 60};
const SQUAT = {exerciseId: 'back_squat', name: 'Back squat', target: SQUAT_TARGET};
const GOBLET_SQUAT = {
  exerciseId: 'goblet_squat',
  name: 'Goblet squat',
  target: {sets: 3, reps: 10},
};
const WEEKLY_SQUATS = {
  workouts: [createWorkout({schedule: {weekdays: [4], dates: [], startDate: TEST_DATE}})],
  workoutTasks: [createWorkoutTask({exerciseId: 'back_squat', ...SQUAT_TARGET})],
};
const MOVE = {kind: 'move', groupId: 'workout', fromDate: TEST_DATE, toDate: TOMORROW};

function createContext(records = {}, today = TEST_DATE) {
  const {dailyTasks = [], workoutTasks = [], ...others} = records;
  const data = createTrainingData({
    ...WEEKLY_SQUATS,
    ...others,
    ...(workoutTasks.length > 0 && {workoutTasks}),
    tasks: dailyTasks,
  });
  return createPlanContext(data, CATALOG, today);
}

const listTasks = (context, date) =>
  getPlanEntries(getDayPlan(date, context)).map(({task}) => task);

function createProposal(scope, after) {
  const [{id}] = listTasks(createContext(), TEST_DATE);
  return {kind: 'tasks', scope, changes: [{taskId: id, date: TEST_DATE, before: SQUAT, after}]};
}

function applyProposal(proposal) {
  return createContext(createProposalEdit(proposal, createContext()).applied);
}

test('a one-off swap changes only its own date', () => {
  const context = applyProposal(createProposal('once', GOBLET_SQUAT));

  expect(listTasks(context, TEST_DATE)).toMatchObject([{exerciseId: 'goblet_squat'}]);
  expect(listTasks(context, NEXT_WEEK)).toMatchObject([{exerciseId: 'back_squat'}]);
});

test('a permanent swap changes later weeks and drops the old weight', () => {
  const [task] = listTasks(applyProposal(createProposal('always', GOBLET_SQUAT)), NEXT_WEEK);

  expect([task.exerciseId, task.target]).toEqual(['goblet_squat', GOBLET_SQUAT.target]);
});

test('completing a one-off lighter target leaves the next target as it was', () => {
  const proposal = createProposal('once', {...SQUAT, target: {sets: 2, reps: 5, weightKg: 50}});
  const [lighterTask] = listTasks(applyProposal(proposal), TEST_DATE);

  const context = createContext({dailyTasks: [completeTaskAsPlanned(lighterTask, 1)]});

  expect(listTasks(context, NEXT_WEEK)[0].target).toEqual(SQUAT_TARGET);
});

test.each([
  ['a swap', () => createProposal('always', GOBLET_SQUAT)],
  ['a removal', () => createProposal('once', undefined)],
  ['a move', () => MOVE],
])('%s cannot be applied twice', (_, getProposal) => {
  expect(createProposalEdit(getProposal(), applyProposal(getProposal()))).toBeUndefined();
});

test.each([
  ['a swap', () => createProposal('once', GOBLET_SQUAT)],
  ['a move', () => MOVE],
])('the original records of %s restore the plan', (_, getProposal) => {
  const context = createContext(createProposalEdit(getProposal(), createContext()).original);

  expect(listTasks(context, TEST_DATE)).toEqual(listTasks(createContext(), TEST_DATE));
  expect(listTasks(context, TOMORROW)).toEqual([]);
});

test('a proposal is outdated once its task is done', () => {
  const [task] = listTasks(createContext(), TEST_DATE);
  const context = createContext({dailyTasks: [createDoneTask({...task, status: 'done'})]});

  expect(createProposalEdit(createProposal('once', GOBLET_SQUAT), context)).toBeUndefined();
});

test('a proposal is outdated once its date has passed', () => {
  expect(createProposalEdit(MOVE, createContext({}, TOMORROW))).toBeUndefined();
});

test('a move takes one session to the new date', () => {
  const context = applyProposal(MOVE);

  expect([TEST_DATE, TOMORROW, NEXT_WEEK].map(date => listTasks(context, date).length)).toEqual([
    0, 1, 1,
  ]);
});

test("a move of a program's session changes its training day", () => {
  const enrollment = {
    id: 'enrollment',
    state: 'active',
    startDate: TEST_DATE,
    trainingDays: [4],
    sessionsPerWeek: 1,
    workoutIndexes: [0, 0],
  };
  const context = createContext({
    workouts: [createWorkout({id: 'enrollment:0'})],
    workoutTasks: [createWorkoutTask({workoutId: 'enrollment:0'})],
    enrollments: [enrollment],
  });

  expect(
    createProposalEdit({...MOVE, groupId: 'enrollment:0'}, context).applied.enrollments,
  ).toEqual([{...enrollment, trainingDays: [5]}]);
});
