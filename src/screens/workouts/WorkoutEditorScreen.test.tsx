import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressCheckbox, pressTab, typeText} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {tickCheckbox} from '../../../test/support/trainingActions';
import {createSquatSeed, EASY_SQUATS} from '../../../test/support/trainingSeeds';
import {
  addExercise,
  createThursdayDevice,
  saveWorkout,
  submitSheet,
} from '../../../test/support/workoutActions';
import {createUpperBodySeed} from '../../../test/support/workoutSeeds';

async function openEditor(seed?, workoutId = seed && 'workout') {
  const app = await renderOfflineApp(seed, createThursdayDevice());
  await app.navigate('WorkoutEditor', {workoutId});
  return app;
}

describe('bad input', () => {
  test('an empty name gets a message and keeps the tasks', async () => {
    await openEditor(createUpperBodySeed());
    await typeText('Name', '  ');

    await pressButton('Save workout');

    expect(await screen.findByText('Give your workout a name')).toBeOnTheScreen();
    expect(screen.getByText('Bench press')).toBeOnTheScreen();
  });

  test('no tasks gets a message and keeps the name', async () => {
    await openEditor();
    await typeText('Name', 'Legs');

    await pressButton('Save workout');

    expect(await screen.findByText('Add at least one exercise')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Legs');
  });

  test('zero sets gets a message and keeps the other fields', async () => {
    await openEditor(createUpperBodySeed());
    await pressButton(/^Bench press/);
    await typeText('Weight', '55');
    await typeText('Sets', '0');

    await pressButton('Done');

    expect(await screen.findByText('Enter more than 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('55');
  });
});

test('asks before discarding edits', async () => {
  const app = await openEditor();
  await addExercise('Push-up');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('WorkoutEditor');
});

test('saves the order that Move down gives', async () => {
  const app = await openEditor(createUpperBodySeed([4], [{}, {exerciseId: 'pull_up'}]));
  await pressButton('Reorder Push-up');
  await pressButton('Move down');

  await saveWorkout(app);

  const checkboxes = await screen.findAllByRole('checkbox', {name: /^Complete/});
  expect(checkboxes[0]).toHaveAccessibleName('Complete Pull-up');
});

test('saves a superset with the next task', async () => {
  const app = await openEditor(createUpperBodySeed([4], [{}, {exerciseId: 'pull_up'}]));
  await pressButton(/^Push-up/);
  fireEvent.press(await screen.findByRole('switch', {name: 'Superset with next'}));
  await submitSheet('Done');

  await saveWorkout(app);

  expect(await screen.findAllByText('Superset')).toHaveLength(2);
});

test('shows the adapted target of a task, and keeps it on saving', async () => {
  const app = await openEditor(createSquatSeed(EASY_SQUATS));
  await pressButton(/^Back squat/);
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('62.5');
  await submitSheet('Done');

  await saveWorkout(app);

  expect(await screen.findByText('3 × 5 · 62.5 kg')).toBeOnTheScreen();
});

test('changes future tasks and no logged one', async () => {
  const app = await renderOfflineApp(createUpperBodySeed([4, 5], [{}]), createThursdayDevice());
  await tickCheckbox('Complete Push-up');
  await app.navigate('WorkoutEditor', {workoutId: 'workout'});
  await typeText('Name', 'Renamed');
  await pressButton(/^Push-up/);
  await typeText('Sets', '5');
  await submitSheet('Done');

  await saveWorkout(app);

  expect(await screen.findByText('Upper body')).toBeOnTheScreen();
  expect(screen.queryByText(/5 × 10/)).toBeNull();
  await pressTab(/Friday/);
  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  expect(screen.getByText('5 × 10')).toBeOnTheScreen();
});

test('keeps the form when the save fails', async () => {
  const app = await openEditor(createUpperBodySeed());
  await pressCheckbox('Thursday');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  app.device.storage.setWritesFailing(true);

  await pressButton('Save workout');

  expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'Thursday'})).toBeChecked();
});
