import {
  listUserKeys,
  pressButton,
  readServerTasks,
  submitAccountDeletion,
  typeText,
  waitForWelcome,
} from '../support/accountActions';
import {renderAppAs, renderSignedInApp} from '../support/renderApp';

test('after the account is deleted, sign-in fails and the data is gone from both devices', async () => {
  const secondApp = await renderSignedInApp({historyWeekCount: 1});
  // Events reach only the instance that was mounted last.
  const app = await renderAppAs(secondApp.account);
  expect(listUserKeys(app)).not.toEqual([]);

  await submitAccountDeletion(app);
  await pressButton(app, 'I already have an account');
  await typeText(app, 'Email', app.account.email);
  await typeText(app, 'Password', app.account.password);
  await pressButton(app, 'Sign in');

  expect(await app.screen.findByText(/email and password don't match/)).toBeOnTheScreen();
  expect(listUserKeys(app)).toEqual([]);

  await secondApp.setOnline(true);
  await waitForWelcome(secondApp);

  expect(listUserKeys(secondApp)).toEqual([]);
  expect(await readServerTasks(app.account.uid)).toEqual([]);
});
