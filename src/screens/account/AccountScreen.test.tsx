import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {signInWithEmailAndPassword, signOut} from 'firebase/auth';
import Toast from 'react-native-toast-message';
import {
  listUserKeys,
  readServerTasks,
  submitAccountDeletion,
  waitForWelcome,
} from '../../../test/support/accountActions';
import {pressButton, pressLastButton, typeText} from '../../../test/support/interactions';
import {seedOfflineUser} from '../../../test/support/offlineUser';
import {createTask} from '../../../test/support/records';
import {renderApp, renderOfflineApp, renderSignedInApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {createHealthRepository} from '../../db/health/healthRepository';
import {MS_PER_DAY} from '../../domain/dates';

function createTaskSeed(names: string[]) {
  return {
    records: ({today}: {today: string}) => ({
      dailyTasks: names.map((exerciseName, position) =>
        createTask({date: today, exerciseName, position}),
      ),
    }),
  };
}

async function completeTask(exerciseName: string) {
  const name = `Complete ${exerciseName}`;
  fireEvent.press(await screen.findByRole('checkbox', {name}));
  await screen.findByRole('checkbox', {name, checked: true});
}

afterEach(() => jest.restoreAllMocks());

describe('the sync status', () => {
  test('counts the changes that wait while offline', async () => {
    const app = await renderOfflineApp(createTaskSeed(['A', 'B']));

    await app.navigate('Account');

    expect(await screen.findByText('3 changes waiting')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('names a wrong clock in one toast, however often the push is retried', async () => {
    const app = await renderSignedInApp(createTaskSeed(['A']));
    const showToast = jest.spyOn(Toast, 'show');
    jest.spyOn(app.device.clock, 'getNow').mockReturnValue(Date.now() + 7 * MS_PER_DAY);
    await completeTask('A');
    await screen.findByText("Check your phone's date");
    await app.navigate('Account');

    await pressButton('Sync now');
    await screen.findByRole('button', {name: 'Sync now', busy: false});

    expect(
      showToast.mock.calls.filter(([toast]) => toast.props.message.includes('clock')),
    ).toHaveLength(1);
  });
});

describe('an expired sign-in', () => {
  test('keeps three queued completions and uploads them once', async () => {
    const app = await renderSignedInApp(createTaskSeed(['A', 'B', 'C']));
    await app.setOnline(false);
    for (const name of ['A', 'B', 'C']) {
      await completeTask(name);
    }
    await act(() => signOut(app.device.firebase.auth));
    await app.restart();
    app.device.requests.length = 0;
    await app.setOnline(true);

    await pressButton('Sign in again');
    await typeText('Password', app.account.password);
    await pressLastButton('Sign in');
    await screen.findByText('All changes synced');

    expect((await readServerTasks(app.account.uid)).map(task => task.status)).toEqual([
      'done',
      'done',
      'done',
    ]);
    const uploads = app.device.requests.filter(
      ({url, body}) => url.includes(':commit') && body.includes('/dailyTasks/'),
    );
    expect(uploads).toHaveLength(1);
  });
});

describe('signing out', () => {
  test('pushes the waiting changes, then wipes the device', async () => {
    const app = await renderSignedInApp(createTaskSeed(['A']));
    await completeTask('A');
    await app.navigate('Account');

    await pressLastButton('Sign out');
    await pressLastButton('Sign out');
    await waitForWelcome(app);

    expect(await readServerTasks(app.account.uid)).toMatchObject([{status: 'done'}]);
    expect(listUserKeys(app)).toEqual([]);
  });

  test('warns about changes that cannot be pushed', async () => {
    const app = await renderOfflineApp(createTaskSeed(['A']));
    await app.navigate('Account');

    await pressLastButton('Sign out');

    expect(await screen.findByText(/2 changes haven't been backed up/)).toBeOnTheScreen();
  });

  test('warns about health entries, and then erases them', async () => {
    const device = new TestDevice();
    const account = await seedOfflineUser(device, {});
    await createHealthRepository(account.uid, device.storage).writeManualChanges([
      {kind: 'weight', date: '2027-01-07', value: 80},
    ]);
    const app = Object.assign(renderApp(device), {account});
    await app.waitForTabs();
    await app.navigate('Account');

    await pressLastButton('Sign out');
    await screen.findByText(/exist only on this phone/);
    await pressButton('Sign out anyway');
    await waitForWelcome(app);

    expect(listUserKeys(app)).toEqual([]);
  });
});

describe('changing the password', () => {
  async function submitPasswordChange(currentPassword: string | undefined, newPassword: string) {
    const app = await renderSignedInApp();
    await app.navigate('Account');
    await pressButton('Change password');
    await typeText('Current password', currentPassword ?? app.account.password);
    await typeText('New password', newPassword);
    await pressButton('Save new password');
    return app;
  }

  test('makes the new password sign in', async () => {
    const {account} = await submitPasswordChange(undefined, 'another-password');
    await screen.findByText('Password changed');

    const {user} = await signInWithEmailAndPassword(
      new TestDevice().firebase.auth,
      account.email,
      'another-password',
    );

    expect(user.uid).toBe(account.uid);
  });

  test('shows a wrong current password inline and keeps the text', async () => {
    await submitPasswordChange('wrong-password', 'another-password');

    expect(await screen.findByText(/That password isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('another-password');
  });
});

describe('deleting the account', () => {
  test('deletes nothing after a wrong password', async () => {
    const app = await renderSignedInApp(createTaskSeed(['A']));

    await submitAccountDeletion(app, 'wrong-password');

    expect(await screen.findByText(/That password isn't right/)).toBeOnTheScreen();
    expect(await readServerTasks(app.account.uid)).toHaveLength(1);
  });

  test('says that the device is offline, beside the subscription notice', async () => {
    const app = await renderOfflineApp();

    await submitAccountDeletion(app);

    await waitFor(() =>
      expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen(),
    );
    expect(screen.getByText(/doesn't cancel a PRO subscription/)).toBeOnTheScreen();
  });
});
