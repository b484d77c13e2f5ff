import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createSledPush} from '../../../test/support/customExercises';
import {createDoneTask} from '../../../test/support/records';
import {renderOfflineApp} from '../../../test/support/renderApp';

const SLED_PUSH_SEED = {records: {customExercises: [createSledPush()]}};

function saveName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
}

test('shows the demonstration, steps, cues, mistakes and muscles of an exercise', async () => {
  const app = await renderOfflineApp();

  await app.navigate('ExerciseGuide', {exerciseId: 'push_up'});

  expect(await screen.findByLabelText('Demonstration of Push-up')).toBeOnTheScreen();
  expect(screen.getByText('Push the floor away until your arms are straight.')).toBeOnTheScreen();
  expect(screen.getByText('Straight line from head to heels')).toBeOnTheScreen();
  expect(screen.getByText('Letting the hips sag')).toBeOnTheScreen();
  expect(screen.getByLabelText('Muscles worked: Chest, Triceps')).toBeOnTheScreen();
});

test('explains that an exercise was removed', async () => {
  const app = await renderOfflineApp();

  await app.navigate('ExerciseGuide', {exerciseId: 'removed'});

  expect(await screen.findByText('This exercise was removed')).toBeOnTheScreen();
});

test('shows the name of a removed exercise on a logged task', async () => {
  await renderOfflineApp({
    records: ({today}) => ({
      dailyTasks: [
        createDoneTask({date: today, exerciseId: 'removed', exerciseName: 'Zercher squat'}),
      ],
    }),
  });

  expect(await screen.findByText('Zercher squat')).toBeOnTheScreen();
});

test.each([
  ['an empty name', '  ', 'Give the exercise a name.'],
  ['the name of another exercise', 'push ups', 'There is already an exercise with this name.'],
  ['a name over the limit', 'a'.repeat(121), 'Keep the name to 120 characters.'],
])('refuses %s and keeps the form', async (_description, name, expectedMessage) => {
  const app = await renderOfflineApp();
  await app.navigate('CustomExerciseEditor');

  saveName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

test('keeps the form open if storage fails', async () => {
  const app = await renderOfflineApp();
  await app.navigate('CustomExerciseEditor');
  app.device.storage.setWritesFailing(true);

  saveName('Tyre flip');

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('CustomExerciseEditor');
});

test('shows the new name of a custom exercise on its page', async () => {
  const app = await renderOfflineApp(SLED_PUSH_SEED);
  await app.navigate('ExerciseGuide', {exerciseId: 'sled_push'});
  fireEvent.press(await screen.findByLabelText('Edit exercise'));

  saveName('Sled drag');

  expect(await screen.findByRole('heading', {name: 'Sled drag'})).toBeOnTheScreen();
});

test('closes the page of a custom exercise after deleting it', async () => {
  const app = await renderOfflineApp(SLED_PUSH_SEED);
  await app.navigate('ExerciseGuide', {exerciseId: 'sled_push'});
  fireEvent.press(await screen.findByLabelText('Edit exercise'));

  fireEvent.press(await screen.findByLabelText('Delete exercise'));
  fireEvent.press(await screen.findByRole('button', {name: 'Delete'}));

  await waitFor(() => expect(app.getRouteName()).toBe('Today'));
});
