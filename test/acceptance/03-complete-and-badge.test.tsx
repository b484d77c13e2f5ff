import {screen, waitFor} from '@testing-library/react-native';
import {readServerTasks} from '../support/accountActions';
import {fireSwipe} from '../support/gestures';
import {renderSignedInApp} from '../support/renderApp';
import {createPushUpSeed} from '../support/trainingSeeds';

test('a swipe to the right completes the task, starts the streak and earns the first badge', async () => {
  const app = await renderSignedInApp(createPushUpSeed());
  await screen.findByRole('checkbox', {name: 'Complete Push-up'});

  await fireSwipe('swipe-push_up', 'right');

  expect(await screen.findByText('New badge: First tick')).toBeOnTheScreen();
  expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerTasks(app.account.uid)).toMatchObject([{status: 'done'}]),
  );
});
