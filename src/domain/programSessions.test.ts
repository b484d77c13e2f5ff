import {createExercise, createTrainingData} from '../../test/support/records';
import {createPlanContext, getDayPlan, getDayTasks} from './dayPlan';
import {getEnrollmentChanges} from './enrollmentRecords';
import {getMilestoneChanges} from './milestones';
import {completeTaskAsPlanned, skipTask} from './taskUpdates';

const [MONDAY, THURSDAY, NEXT_MONDAY, NEXT_THURSDAY] = [
  '2027-01-04',
  '2027-01-07',
  '2027-01-11',
  '2027-01-14',
];
const exercises = new Map([['push_up', createExercise()]]);
const template = {exerciseId: 'push_up', sets: 3, reps: 10};
const sessions = ['A', 'B'].map(name => ({name, tasks: [template, template]}));
const program = {
  id: 'program',
  title: 'Base',
  sessionsPerWeek: 2,
  blocks: [{weekCount: 2, sessions}],
};
const records = getEnrollmentChanges(program, [1, 4], {
  data: createTrainingData(),
  exercises,
  today: MONDAY,
});

function createContext(today, tasks, enrollmentOverrides = {}) {
  const enrollments = [{...records.enrollments[0], ...enrollmentOverrides}];
  return createPlanContext(
    createTrainingData({...records, enrollments, tasks, today}),
    exercises,
    today,
  );
}

function getSessionName(date, context) {
  return getDayPlan(date, context).groups[0]?.name;
}

function completeTask(task) {
  return completeTaskAsPlanned(task, 1);
}

/** Applies each day's update to that day's tasks and returns everything stored. */
function logDays(updatesByDate) {
  return Object.entries(updatesByDate).reduce(
    (tasks, [date, update]) => [
      ...tasks,
      ...getDayTasks(date, createContext(date, tasks)).map(update),
    ],
    [],
  );
}

test('previews the sessions in order on the coming training days', () => {
  const context = createContext(MONDAY, []);

  expect(
    [MONDAY, '2027-01-05', THURSDAY, NEXT_MONDAY].map(date => getSessionName(date, context)),
  ).toEqual(['A', undefined, 'B', 'A']);
});

test('moves a missed session to the next training day', () => {
  expect(getSessionName(THURSDAY, createContext(THURSDAY, []))).toBe('A');
});

test('finishes a session whose day has passed with one done task', () => {
  const tasks = logDays({[MONDAY]: completeTask}).slice(0, 1);

  expect(getSessionName(THURSDAY, createContext(THURSDAY, tasks))).toBe('B');
});

test('repeats a session whose day has passed with only one skipped task', () => {
  const tasks = logDays({[MONDAY]: skipTask}).slice(0, 1);

  expect(getSessionName(THURSDAY, createContext(THURSDAY, tasks))).toBe('A');
});

test('shows no session while paused', () => {
  expect(getSessionName(MONDAY, createContext(MONDAY, [], {state: 'paused'}))).toBeUndefined();
});

test('keeps its position when the finished sessions are only in the summary', () => {
  const tasks = logDays({[MONDAY]: completeTask});

  expect(getSessionName('2027-06-07', createContext('2027-06-07', tasks))).toBe('B');
});

test('completes the enrollment and awards the badge when half the sessions have a done task', () => {
  const tasks = logDays({
    [MONDAY]: completeTask,
    [THURSDAY]: skipTask,
    [NEXT_MONDAY]: skipTask,
    [NEXT_THURSDAY]: completeTask,
  });

  expect(getMilestoneChanges(createContext(NEXT_THURSDAY, tasks), 5)).toMatchObject({
    enrollments: [{state: 'completed'}],
    userBadges: [{id: 'first_task'}, {id: 'program_completed'}],
  });
});

test('awards no program badge when most sessions were skipped', () => {
  const tasks = logDays({
    [MONDAY]: completeTask,
    [THURSDAY]: skipTask,
    [NEXT_MONDAY]: skipTask,
    [NEXT_THURSDAY]: skipTask,
  });

  expect(getMilestoneChanges(createContext(NEXT_THURSDAY, tasks), 5).userBadges).toEqual([
    {id: 'first_task', earnedAt: 5},
  ]);
});

test('awards no program badge for an abandoned last session whose workout is not loaded', () => {
  const tasks = logDays({
    [MONDAY]: completeTask,
    [THURSDAY]: completeTask,
    [NEXT_MONDAY]: completeTask,
    [NEXT_THURSDAY]: skipTask,
  }).slice(0, -1);
  const context = createContext('2027-06-07', tasks, {state: 'abandoned'});
  const data = {...context.data, workouts: [], workoutTasks: []};

  expect(getMilestoneChanges({...context, data}, 5).userBadges).toEqual([
    {id: 'first_task', earnedAt: 5},
  ]);
});

test('reopens the enrollment when its last task is undone', () => {
  const tasks = logDays({
    [MONDAY]: skipTask,
    [THURSDAY]: skipTask,
    [NEXT_MONDAY]: skipTask,
    [NEXT_THURSDAY]: skipTask,
  });
  tasks.at(-1).status = 'planned';

  const {enrollments} = getMilestoneChanges(
    createContext(NEXT_THURSDAY, tasks, {state: 'completed'}),
    5,
  );

  expect(enrollments).toMatchObject([{state: 'active'}]);
});
