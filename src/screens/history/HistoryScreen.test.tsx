import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/support/interactions';
import {TEST_DATE} from '../../../test/support/records';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {openTask} from '../../../test/support/trainingActions';
import {
  createSquatSeed,
  createWorkoutSeed,
  EASY_SQUATS,
  SQUAT,
} from '../../../test/support/trainingSeeds';

async function renderRoute(seed, name, params) {
  const app = await renderOfflineApp(seed, new TestDevice({today: TEST_DATE}));
  await app.navigate(name, params);
  return app;
}

async function removeOpenTask() {
  await pressButton('More options');
  await pressButton('Remove task');
}

test('shows only the selected day', async () => {
  await renderRoute(createWorkoutSeed([], [{daysAgo: 1}, {...SQUAT, daysAgo: 2}]), 'History');

  fireEvent.press(await screen.findByRole('checkbox', {name: 'Tuesday 5 January, trained'}));

  expect(await screen.findByText('Back squat')).toBeOnTheScreen();
  expect(screen.queryByText('Push-up')).toBeNull();
});

test('groups the digits of a volume', async () => {
  const target = {...SQUAT.target, weightKg: 100};
  await renderRoute(createWorkoutSeed([], [{...SQUAT, target, daysAgo: 1}]), 'History');

  expect(await screen.findByText(/1,500 kg/)).toBeOnTheScreen();
});

test('the streak and the target follow a deleted task', async () => {
  const app = await renderRoute(createSquatSeed(EASY_SQUATS), 'History');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Wednesday 6 January, trained'}));
  await openTask('Back squat');

  await removeOpenTask();
  await screen.findByText('Nothing logged on this day');
  await app.navigate('Tabs');

  expect(await screen.findByLabelText('0-day streak')).toBeOnTheScreen();
  expect(screen.getByText('3 × 5 · 60 kg')).toBeOnTheScreen();
});

test('the records follow an edit to a task of two years ago', async () => {
  await renderRoute(createWorkoutSeed([], [{...SQUAT, daysAgo: 730}]), 'ExerciseHistory', {
    exerciseId: SQUAT.exerciseId,
  });
  await pressButton(/^7 Jan 2025/);

  fireEvent.changeText(await screen.findByLabelText('Set 2 weight'), '70');
  await pressButton('Save');

  expect(await screen.findByText('70 kg')).toBeOnTheScreen();
});
