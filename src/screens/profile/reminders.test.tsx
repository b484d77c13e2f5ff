import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {writeServerRecords} from '../../../dev/seed/accounts';
import type {UserSeed} from '../../../dev/seed/seedUser';
import {controlAppState} from '../../../test/support/appState';
import {pressButton} from '../../../test/support/interactions';
import {createDoneTask, createTask} from '../../../test/support/records';
import {renderOfflineApp, renderSignedInApp} from '../../../test/support/renderApp';
import type {TestApp} from '../../../test/support/TestApp';
import {TestDevice} from '../../../test/support/TestDevice';

/** A Monday in the future, so that each of its reminders is after the real time. */
const TODAY = '2091-01-01';
const TASK = createTask({date: TODAY});
const SEED: UserSeed = {
  records: {
    dailyTasks: [TASK],
    notificationSlots: [{id: 'slot', weekday: 1, time: '18:00', enabled: true}],
  },
};
const LATER_DATES = ['2091-01-08', '2091-01-15', '2091-01-22'];
const ALL_DATES = [TODAY, ...LATER_DATES];

function createDevice(permission: 'granted' | 'denied' = 'granted') {
  const device = new TestDevice({today: TODAY});
  device.reminders.setPermission(permission);
  return device;
}

function waitForPendingDates({device}: TestApp, expectedDates: string[]) {
  return waitFor(async () => {
    const pendingIds = (await device.reminders.listPending()).map(({id}) => id);
    expect(pendingIds.sort()).toEqual(expectedDates.map(date => expect.stringContaining(date)));
  });
}

test('asks for permission and schedules a new reminder', async () => {
  const app = await renderOfflineApp(
    {profile: {availableDays: [1]}},
    new TestDevice({today: TODAY}),
  );
  await app.navigate('Reminders');

  await pressButton('Add a reminder');
  await pressButton('Save reminder');

  await waitForPendingDates(app, ALL_DATES);
});

test('names what is planned', async () => {
  const app = await renderOfflineApp(SEED, createDevice());

  await waitForPendingDates(app, ALL_DATES);

  expect((await app.device.reminders.listPending())[0]?.body).toBe('Planned today: Push-up');
});

test("cancels today's reminder after the last task, and restores it after Undo", async () => {
  const app = await renderOfflineApp(SEED, createDevice());
  await waitForPendingDates(app, ALL_DATES);

  fireEvent.press(await screen.findByRole('checkbox', {name: /Push-up/}));
  await waitForPendingDates(app, LATER_DATES);

  await pressButton('Undo');
  await waitForPendingDates(app, ALL_DATES);
});

test("cancels today's reminder when another device completes the last task", async () => {
  const app = await renderSignedInApp(SEED, createDevice());
  await waitForPendingDates(app, ALL_DATES);
  await app.setOnline(false);

  await writeServerRecords(app.account.uid, {
    dailyTasks: [createDoneTask({id: TASK.id, date: TODAY})],
  });
  await app.setOnline(true);

  await waitForPendingDates(app, LATER_DATES);
});

test('copies a day to another day', async () => {
  const app = await renderOfflineApp(SEED, createDevice());
  await app.navigate('Reminders');

  await pressButton('Copy Monday to other days');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Friday'}));
  await pressButton('Copy times');

  expect(await screen.findByRole('button', {name: /^Friday at/})).toBeOnTheScreen();
});

test('cancels every reminder in quiet mode', async () => {
  const app = await renderOfflineApp(SEED, createDevice());
  await waitForPendingDates(app, ALL_DATES);
  await app.navigate('Reminders');

  fireEvent.press(await screen.findByRole('switch', {name: 'Quiet'}));

  await waitForPendingDates(app, []);
});

describe('without permission', () => {
  test('keeps the slot inactive, with a link to the settings', async () => {
    const app = await renderOfflineApp(SEED, createDevice('denied'));
    await app.navigate('Reminders');

    await pressButton('Open settings');

    await waitFor(() => expect(app.device.reminders.openSettings).toHaveBeenCalled());
    expect(screen.getByRole('button', {name: /^Monday at .*, inactive$/})).toBeOnTheScreen();
    expect(app.device.reminders.schedule).not.toHaveBeenCalled();
  });

  test('activates the slot when the user returns with permission', async () => {
    const setAppState = controlAppState();
    const app = await renderOfflineApp(SEED, createDevice('denied'));
    await app.navigate('Reminders');
    await screen.findByText('Reminders are inactive');

    app.device.reminders.setPermission('granted');
    await setAppState('active');

    await waitForPendingDates(app, ALL_DATES);
  });
});

test('opens Today when a reminder is tapped', async () => {
  const app = await renderOfflineApp(SEED, createDevice());
  await app.navigate('About');

  await act(async () => app.device.reminders.pressNotification('reminder'));

  expect(app.getRouteName()).toBe('Today');
});

test('cancels every reminder at sign-out', async () => {
  const app = await renderOfflineApp(SEED, createDevice());
  await waitForPendingDates(app, ALL_DATES);
  await app.navigate('Account');

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', {name: /^Sign out/}).at(-1)!);

  await waitForPendingDates(app, []);
});
