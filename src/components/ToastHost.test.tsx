import {act, screen} from '@testing-library/react-native';
import {renderOfflineApp} from '../../test/support/renderApp';
import {showToast} from '../lib/toast';

async function showSavedToast() {
  await act(async () => showToast({message: 'Saved', action: {label: 'Undo', onPress() {}}}));
}

test('opening a screen hides the toast', async () => {
  const app = await renderOfflineApp();
  await showSavedToast();
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await app.navigate('About');

  expect(screen.queryByText('Saved')).toBeNull();
});

test('going back keeps the toast', async () => {
  const app = await renderOfflineApp();
  await app.navigate('About');
  await showSavedToast();

  await act(async () => app.navigationRef.goBack());

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
