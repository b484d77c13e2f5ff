import {screen, waitFor} from '@testing-library/react-native';
import {readServerTasks} from '../support/accountActions';
import {pressButton} from '../support/interactions';
import {renderSignedInApp} from '../support/renderApp';

test('one tap in Add Task puts Push-up on Today with the target 3 × 10', async () => {
  const app = await renderSignedInApp();
  await pressButton('Add Task');

  await pressButton('Push-up');

  expect(await screen.findByRole('checkbox', {name: 'Complete Push-up'})).not.toBeChecked();
  expect(screen.getByText('3 × 10')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerTasks(app.account.uid)).toMatchObject([
      {exerciseId: 'push_up', date: app.device.clock.getToday(), target: {sets: 3, reps: 10}},
    ]),
  );
});
