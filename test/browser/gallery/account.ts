import {seedUser} from '../../../dev/seed/seedUser';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const user = {historyWeekCount: 1};

async function openSyncedAccount(app: PreviewApp) {
  await app.navigate('Account');
  await app.page.getByText('All changes synced').waitFor();
}

async function openAccountWithQueue(app: PreviewApp) {
  const checkbox = app.page.getByRole('checkbox', {checked: false}).first();
  await checkbox.waitFor();
  await app.setOnline(false);
  await checkbox.click();
  await app.navigate('Account');
  await app.page.getByText(/changes? waiting/).waitFor();
}

async function expireSignIn(app: PreviewApp) {
  await app.page.evaluate(() => window.tickset.services.firebase.auth.signOut());
  await app.page.getByText('Your sign-in has expired').waitFor();
}

function createFirstDownloadScene(
  name: string,
  interception: 'holdRequests' | 'failRequests',
  text: string,
): Scene {
  return {
    name,
    user: {profile: null},
    beforeSignIn: app => app[interception](/syncState/),
    prepare: app => app.page.getByText(text).waitFor(),
  };
}

export const scenes: Scene[] = [
  {name: 'synced', user, prepare: openSyncedAccount},
  {name: 'offline', user, prepare: openAccountWithQueue},
  {
    name: 'sign-out-warning',
    user,
    async prepare(app) {
      await openAccountWithQueue(app);
      await app.pressButton('Sign out');
      await app.page.getByText('Sign out anyway').waitFor();
    },
  },
  {
    name: 'change-password',
    user: {},
    async prepare(app) {
      await openSyncedAccount(app);
      await app.pressButton('Change password');
      await app.page.getByLabel('New password', {exact: true}).fill('short');
      await app.pressButton('Save new password');
      await app.page.getByText('Enter your password.').waitFor();
    },
  },
  {
    name: 'delete',
    user: {},
    async prepare(app) {
      await openSyncedAccount(app);
      await app.pressButton('Delete account');
      await app.page.getByText('Delete my account').waitFor();
    },
  },
  {name: 'expired-banner', user, prepare: expireSignIn},
  {
    name: 'sign-in-again',
    user: {},
    async prepare(app) {
      await expireSignIn(app);
      await app.pressButton('Sign in again');
      await app.page.getByText('Forgot your password?').waitFor();
    },
  },
  {
    name: 'history-download',
    async prepare(app) {
      // Only the pages after the first have a `startAt` cursor.
      await app.holdRequests(/dailyTasks.*startAt/);
      await app.signIn(await seedUser({historyWeekCount: 20}, {today: app.today}));
      await app.page.getByText(/^[1-9]\d%$/).waitFor();
    },
  },
  createFirstDownloadScene('first-download', 'holdRequests', 'Getting things ready'),
  createFirstDownloadScene('first-download-failed', 'failRequests', 'Try again.'),
];
