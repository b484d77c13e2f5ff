import {screen} from '@testing-library/react-native';
import {pressCheckbox} from '../../../test/support/interactions';
import {TEST_DATE} from '../../../test/support/records';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {openTask} from '../../../test/support/trainingActions';
import {createSquatSeed, SQUAT} from '../../../test/support/trainingSeeds';
import * as weekTasksModule from '../../db/weekTasks';
import {addDays} from '../../domain/dates';

/** A Thursday, like `TEST_DATE`. */
const OLD_DAYS_AGO = 70;
const OLD_DATE = addDays(TEST_DATE, -OLD_DAYS_AGO);
const OLD_SQUAT = {...SQUAT, id: 'old', workoutId: 'workout', daysAgo: OLD_DAYS_AGO};

function createSquat(daysAgo, weightKg) {
  return {...SQUAT, daysAgo, target: {...SQUAT.target, weightKg}};
}

function renderHistory(otherTasks) {
  const seed = createSquatSeed([OLD_SQUAT, ...otherTasks]);
  return renderOfflineApp(seed, new TestDevice({today: TEST_DATE}));
}

async function openOldTask(otherTasks) {
  const app = await renderHistory(otherTasks);
  await app.navigate('TaskDetail', {date: OLD_DATE, taskId: OLD_SQUAT.id});
}

test.each([
  ['in the same week', OLD_DAYS_AGO + 1],
  ['two years before', OLD_DAYS_AGO + 730],
])('shows last time from a session %s', async (_, daysAgo) => {
  await openOldTask([createSquat(daysAgo, 50), createSquat(OLD_DAYS_AGO - 1, 80)]);

  expect((await screen.findAllByText('50 kg × 5')).length).toBeGreaterThan(0);
});

test('marks a record that a later session has broken', async () => {
  await openOldTask([createSquat(100, 50), createSquat(50, 80)]);

  expect(await screen.findByText('Record')).toBeOnTheScreen();
});

test('marks no record below the best of any earlier session', async () => {
  await openOldTask([createSquat(800, 80), createSquat(100, 50)]);

  await screen.findAllByText('50 kg × 5');

  expect(screen.queryByText('Record')).toBeNull();
});

test('lists the records of an old workout in its summary', async () => {
  const app = await renderHistory([createSquat(100, 50)]);

  await app.navigate('WorkoutSummary', {date: OLD_DATE, groupId: OLD_SQUAT.workoutId});

  expect(await screen.findByText('New records')).toBeOnTheScreen();
});

test('does not read the history again when a set changes', async () => {
  await openOldTask([createSquat(100, 50)]);
  await screen.findByText('Record');
  const readStoredTasks = jest.spyOn(weekTasksModule, 'readStoredTasks');

  await pressCheckbox('Set 3 done');
  await screen.findByRole('checkbox', {name: 'Set 3 done', checked: false});

  expect(readStoredTasks).not.toHaveBeenCalled();
});

test('reads no history for a recent task', async () => {
  await renderHistory([]);
  const readStoredTasks = jest.spyOn(weekTasksModule, 'readStoredTasks');

  await openTask('Back squat');

  expect(readStoredTasks).not.toHaveBeenCalled();
});
