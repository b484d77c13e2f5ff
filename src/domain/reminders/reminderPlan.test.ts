import {
  createDoneTask,
  createProfile,
  createTask,
  createTrainingData,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../../test/support/records';
import type {NotificationSlot} from '../../models/notificationSlot';
import {createPlanContext} from '../dayPlan';
import {planReminders} from './reminderPlan';

const THURSDAY_SLOT: NotificationSlot = {
  id: 'slot',
  updatedAt: 1,
  deleted: false,
  weekday: 4,
  time: '18:00',
  enabled: true,
};

function planWith(overrides: Parameters<typeof createTrainingData>[0] = {}) {
  const data = createTrainingData({notificationSlots: [THURSDAY_SLOT], ...overrides});
  return planReminders(createPlanContext(data, new Map(), TEST_DATE));
}

test('plans a weekly slot on four dates', () => {
  expect(planWith().map(({date}) => date)).toEqual([
    '2027-01-07',
    '2027-01-14',
    '2027-01-21',
    '2027-01-28',
  ]);
});

test("orders a day's reminders by time", () => {
  const plan = planWith({
    notificationSlots: [THURSDAY_SLOT, {...THURSDAY_SLOT, id: 'early', time: '07:00'}],
  });

  expect(plan.slice(0, 2).map(({time}) => time)).toEqual(['07:00', '18:00']);
});

test('plans one reminder for two slots with the same time', () => {
  expect(
    planWith({notificationSlots: [THURSDAY_SLOT, {...THURSDAY_SLOT, id: 'duplicate'}]}),
  ).toHaveLength(4);
});

test('plans nothing for a disabled slot', () => {
  expect(planWith({notificationSlots: [{...THURSDAY_SLOT, enabled: false}]})).toEqual([]);
});

test('plans nothing in quiet mode', () => {
  expect(planWith({profile: createProfile({isQuiet: true})})).toEqual([]);
});

test('omits today once each task is done or skipped', () => {
  expect(planWith({tasks: [createDoneTask(), createTask({status: 'skipped'})]})[0]?.date).toBe(
    '2027-01-14',
  );
});

test('names only the tasks that are still to do', () => {
  expect(
    planWith({tasks: [createDoneTask(), createTask({exerciseName: 'Plank'})]})[0]?.plannedNames,
  ).toEqual(['Plank']);
});

test('names the workout that is scheduled on a later date', () => {
  const workout = createWorkout({
    schedule: {weekdays: [], dates: ['2027-01-14'], startDate: TEST_DATE},
  });

  const plan = planWith({workouts: [workout], workoutTasks: [createWorkoutTask()]});

  expect(plan.map(({plannedNames}) => plannedNames)).toEqual([[], ['Full body'], [], []]);
});
