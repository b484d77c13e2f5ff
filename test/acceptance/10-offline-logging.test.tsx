import {fireEvent, waitFor} from '@testing-library/react-native';
import {readServerTasks} from '../support/accountActions';
import {createTask} from '../support/records';
import {renderAppAs, renderSignedInApp} from '../support/renderApp';

const name = 'Complete Push-up';

test('a task completed offline appears on a second device after going online', async () => {
  const second = await renderSignedInApp({
    records: ({today}) => ({dailyTasks: [createTask({date: today})]}),
  });
  // Events reach only the instance that was mounted last.
  const first = await renderAppAs(second.account);
  await second.screen.findByRole('checkbox', {name, checked: false});
  await first.setOnline(false);

  fireEvent.press(await first.screen.findByRole('checkbox', {name}));
  await first.screen.findByRole('checkbox', {name, checked: true});
  expect(await readServerTasks(first.account.uid)).toMatchObject([{status: 'planned'}]);

  await first.setOnline(true);
  await waitFor(async () =>
    expect(await readServerTasks(first.account.uid)).toMatchObject([{status: 'done'}]),
  );
  // A reconnection runs the same pull as the 30-second poll, without the wait.
  await second.setOnline(true);

  expect(await second.screen.findByRole('checkbox', {name, checked: true})).toBeChecked();
});
