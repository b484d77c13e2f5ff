import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderSignedInApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';

const EXERCISE_QUERY = '"collectionId":"exercises"';

function getStoredText(device: TestDevice) {
  return [...device.storage.entries.values()].join('');
}

test('stores the exercises and free plans after sign-in, for a restart offline', async () => {
  const app = await renderSignedInApp();
  await waitFor(() => {
    expect(getStoredText(app.device)).toContain('Romanian deadlift');
    expect(getStoredText(app.device)).toContain('["catalog","programPlans","first_5k"]');
  });

  await app.setOnline(false);
  await app.restart();
  await app.waitForTabs();
  await app.navigate('ExerciseGuide', {exerciseId: 'push_up'});

  expect(await screen.findByText('How to do it')).toBeOnTheScreen();
});

test('offers to try again after the download fails', async () => {
  const device = new TestDevice();
  const removeHandler = device.interceptRequests(({body}) =>
    body.includes(EXERCISE_QUERY)
      ? Promise.reject(new TypeError('Network request failed'))
      : undefined,
  );
  const app = await renderSignedInApp({}, device);
  await app.navigate('ExerciseGuide', {exerciseId: 'push_up'});
  const retryButton = await screen.findByRole('button', {name: 'Try again'});

  removeHandler();
  fireEvent.press(retryButton);

  expect(await screen.findByText('How to do it')).toBeOnTheScreen();
});
