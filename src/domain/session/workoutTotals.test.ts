import {createDoneTask, createExercise, createTask} from '../../../test/support/records';
import {MS_PER_HOUR} from '../dates';
import {getCarryOverDeadline} from '../dayStatus';
import {completeTaskAsPlanned} from '../taskUpdates';
import {listLoggedWorkouts} from './loggedWorkouts';
import {getWorkoutTotals} from './workoutTotals';

const BEFORE_MIDNIGHT = new Date(2026, 2, 17, 23, 53).getTime();
const AFTER_MIDNIGHT = new Date(2026, 2, 18, 0, 4).getTime();

function completeAt(time) {
  return completeTaskAsPlanned(createTask({date: '2026-03-17'}), time);
}

function getDeadline(tasks) {
  return getCarryOverDeadline({entries: tasks.map(task => ({task}))});
}

test('keeps a workout that crosses midnight as one workout of 11 minutes on its first date', () => {
  const workouts = listLoggedWorkouts([BEFORE_MIDNIGHT, AFTER_MIDNIGHT].map(completeAt));

  const {period} = getWorkoutTotals(workouts[0].tasks, new Map());

  expect(workouts).toMatchObject([{date: '2026-03-17'}]);
  expect(period.endedAt - period.startedAt).toBe(11 * 60_000);
});

test('carries an unfinished workout over until three hours after its last set', () => {
  expect(getDeadline([completeAt(BEFORE_MIDNIGHT), completeAt(AFTER_MIDNIGHT), createTask()])).toBe(
    AFTER_MIDNIGHT + 3 * MS_PER_HOUR,
  );
});

test('does not carry over a workout that is being logged late', () => {
  expect(getDeadline([completeAt(AFTER_MIDNIGHT), createTask()])).toBe(0);
});

test('leaves warm-up sets and assistance out of the volume', () => {
  const setLogs = ['warmup', 'working'].map(kind => ({kind, reps: 5, weightKg: 60}));
  const tasks = ['squat', 'assisted'].map(exerciseId => createDoneTask({exerciseId, setLogs}));

  expect(
    getWorkoutTotals(tasks, new Map([['assisted', createExercise({isAssisted: true})]])).volumeKg,
  ).toBe(300);
});

test('leaves the time until a task was ticked on the next morning out of the duration', () => {
  const tasks = [BEFORE_MIDNIGHT, AFTER_MIDNIGHT, AFTER_MIDNIGHT + 8 * MS_PER_HOUR].map(completeAt);

  expect(getWorkoutTotals(tasks, new Map()).durationMs).toBe(11 * 60_000);
});
