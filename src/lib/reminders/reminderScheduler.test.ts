import {createFakeReminders} from '../../../test/fakes/fakeReminders';
import {listDates} from '../../domain/dates';
import {createReminderScheduler, MAX_PENDING_REMINDERS} from './reminderScheduler';

const TODAY = '2027-03-13';
const REST_ALERT = {
  id: 'rest',
  kind: 'restTimer',
  timestampMs: 1,
  title: '',
  body: '',
  channelName: '',
} as const;

function createReminder(date: string, time: string, body = 'Planned today: Push-up') {
  return {date, time, body, title: 'Time to train', channelName: 'Reminders'};
}

function createDevice() {
  const reminders = createFakeReminders();
  let nowMs = Date.parse(`${TODAY}T12:00Z`);
  let storedIds: string[] = [];
  const startScheduler = () =>
    createReminderScheduler({
      reminders,
      clock: {getNow: () => nowMs, getToday: () => TODAY},
      scheduledIds: {
        read: async () => storedIds,
        write: async ids => {
          storedIds = ids;
        },
      },
    });
  return {
    reminders,
    startScheduler,
    scheduler: startScheduler(),
    /** Sets the clock, and delivers the notifications that are then due. */
    async setTime(instant: string) {
      nowMs = Date.parse(instant);
      const dueOccurrences = (await reminders.listPending()).filter(
        ({timestampMs}) => timestampMs <= nowMs,
      );
      await Promise.all(dueOccurrences.map(({id}) => reminders.cancel(id)));
    },
    listPendingInstants: async () =>
      (await reminders.listPending()).map(
        ({timestampMs}) => `${new Date(timestampMs).toISOString().slice(0, 16)}Z`,
      ),
  };
}

test('keeps the wall-clock time across a daylight saving change', async () => {
  const device = createDevice();

  await device.scheduler.reconcile(
    [createReminder(TODAY, '18:00'), createReminder('2027-03-14', '18:00')],
    'America/New_York',
  );

  expect(await device.listPendingInstants()).toEqual(['2027-03-13T23:00Z', '2027-03-14T22:00Z']);
});

test('does not repeat a delivered reminder after the clock is set back', async () => {
  const device = createDevice();
  const plan = [createReminder(TODAY, '18:00')];
  await device.scheduler.reconcile(plan, 'UTC');
  await device.setTime('2027-03-13T18:30Z');

  await device.setTime('2027-03-13T17:30Z');
  await device.scheduler.reconcile(plan, 'UTC');

  expect(await device.listPendingInstants()).toEqual([]);
});

test('moves a reminder to its wall-clock time in a new time zone', async () => {
  const device = createDevice();
  const plan = [createReminder(TODAY, '18:00')];
  await device.scheduler.reconcile(plan, 'Europe/Berlin');

  await device.scheduler.reconcile(plan, 'America/New_York');

  expect(await device.listPendingInstants()).toEqual(['2027-03-13T23:00Z']);
});

test('does not repeat a delivered reminder after westward travel and a restart', async () => {
  const device = createDevice();
  const plan = [createReminder(TODAY, '18:00')];
  await device.scheduler.reconcile(plan, 'Europe/Berlin');
  await device.setTime('2027-03-13T20:00Z');

  await device.startScheduler().reconcile(plan, 'America/New_York');

  expect(await device.listPendingInstants()).toEqual([]);
});

test('skips a slot earlier today', async () => {
  const device = createDevice();

  await device.scheduler.reconcile(
    [createReminder(TODAY, '07:00'), createReminder('2027-03-20', '07:00')],
    'UTC',
  );

  expect(await device.listPendingInstants()).toEqual(['2027-03-20T07:00Z']);
});

test('schedules nothing again after a restart', async () => {
  const device = createDevice();
  const plan = [createReminder(TODAY, '18:00')];
  await device.scheduler.reconcile(plan, 'UTC');

  await device.startScheduler().reconcile(plan, 'UTC');

  expect(device.reminders.schedule).toHaveBeenCalledTimes(1);
});

test('restores a reminder that it cancelled', async () => {
  const device = createDevice();
  const plan = [createReminder(TODAY, '18:00')];
  await device.scheduler.reconcile(plan, 'UTC');
  await device.scheduler.reconcile([], 'UTC');

  await device.scheduler.reconcile(plan, 'UTC');

  expect(await device.listPendingInstants()).toEqual(['2027-03-13T18:00Z']);
});

test('replaces a reminder whose text changed', async () => {
  const device = createDevice();
  await device.scheduler.reconcile([createReminder(TODAY, '18:00')], 'UTC');

  await device.scheduler.reconcile([createReminder(TODAY, '18:00', 'Planned today: Plank')], 'UTC');

  expect(await device.reminders.listPending()).toMatchObject([{body: 'Planned today: Plank'}]);
});

test("schedules only the soonest reminders when the plan exceeds the platform's limit", async () => {
  const device = createDevice();
  const times = Array.from({length: 10}, (_, index) => `${13 + index}:00`);
  const plan = listDates(TODAY, '2027-03-19').flatMap(date =>
    times.map(time => createReminder(date, time)),
  );

  await device.scheduler.reconcile(plan, 'UTC');

  expect(await device.listPendingInstants()).toEqual(
    plan.slice(0, MAX_PENDING_REMINDERS).map(({date, time}) => `${date}T${time}Z`),
  );
});

test("leaves the rest timer's notification pending", async () => {
  const device = createDevice();
  await device.reminders.schedule(REST_ALERT);

  await device.scheduler.reconcile([], 'UTC');

  expect(await device.reminders.listPending()).toEqual([REST_ALERT]);
});

test('cancels everything, including what a running reconciliation schedules', async () => {
  const device = createDevice();
  await device.reminders.schedule(REST_ALERT);

  await Promise.all([
    device.scheduler.reconcile([createReminder(TODAY, '18:00')], 'UTC'),
    device.scheduler.cancelAll(),
  ]);

  expect(await device.reminders.listPending()).toEqual([]);
});

test('schedules a reminder at the next reconciliation after a failure', async () => {
  const device = createDevice();
  const plan = [createReminder(TODAY, '18:00')];
  device.reminders.schedule.mockRejectedValueOnce(new Error('Native failure'));
  await expect(device.scheduler.reconcile(plan, 'UTC')).rejects.toThrow('Native failure');

  await device.scheduler.reconcile(plan, 'UTC');

  expect(await device.listPendingInstants()).toEqual(['2027-03-13T18:00Z']);
});
