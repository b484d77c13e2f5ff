import {
  listUserKeys,
  readServerTasks,
  submitAccountDeletion,
  waitForWelcome,
} from '../support/accountActions';
import {pressLastButton, typeText} from '../support/interactions';
import {renderAppAs, renderSignedInApp} from '../support/renderApp';

test('after the account is deleted, sign-in fails and the data is gone from both devices', async () => {
  const secondApp = await renderSignedInApp({historyWeekCount: 1});
  // Events reach only the instance that was mounted last.
  const app = await renderAppAs(secondApp.account);
  expect(listUserKeys(app)).not.toEqual([]);

  await submitAccountDeletion(app);
  await pressLastButton('I already have an account', app.screen);
  await typeText('Email', app.account.email, app.screen);
  await typeText('Password', app.account.password, app.screen);
  await pressLastButton('Sign in', app.screen);

  expect(await app.screen.findByText(/email and password don't match/)).toBeOnTheScreen();
  expect(listUserKeys(app)).toEqual([]);

  await secondApp.setOnline(true);
  await waitForWelcome(secondApp);

  expect(listUserKeys(secondApp)).toEqual([]);
  expect(await readServerTasks(app.account.uid)).toEqual([]);
});
