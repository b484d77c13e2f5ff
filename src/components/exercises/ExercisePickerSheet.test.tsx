import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderOfflineApp} from '../../../test/support/renderApp';

async function openPicker(seed = {}) {
  await renderOfflineApp(seed);
  fireEvent.press(await screen.findByRole('button', {name: 'Add Task'}));
  return screen.findByLabelText('Search exercises');
}

test('searches the cached catalog offline', async () => {
  const searchField = await openPicker();

  fireEvent.changeText(searchField, 'rdl');

  expect(await screen.findByText('Romanian deadlift')).toBeOnTheScreen();
  expect(screen.queryByText('Back squat')).toBeNull();
});

test('offers to clear a filter that hides every match', async () => {
  const searchField = await openPicker({profile: {equipment: []}});
  fireEvent.press(screen.getByRole('button', {name: 'My equipment'}));
  fireEvent.changeText(searchField, 'barbell row');

  fireEvent.press(await screen.findByRole('button', {name: 'Clear filters'}));

  expect(await screen.findByText('Barbell row')).toBeOnTheScreen();
});

test('creates and selects an exercise that the catalog lacks', async () => {
  const searchField = await openPicker();
  fireEvent.changeText(searchField, 'Tyre flip');

  fireEvent.press(await screen.findByRole('button', {name: 'Create “Tyre flip”'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Save and use it'}));

  await waitFor(() => expect(screen.queryByLabelText('Search exercises')).toBeNull());
  expect(await screen.findByText('Tyre flip')).toBeOnTheScreen();
});
