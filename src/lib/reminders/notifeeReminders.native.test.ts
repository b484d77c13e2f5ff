import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import {createNotifeeReminders} from './notifeeReminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const OCCURRENCE = {
  id: 'id',
  kind: 'reminder',
  timestampMs: 4102444800000,
  title: 'Title',
  body: 'Body',
} as const;

function setSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  } as NotificationSettings);
}

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'denied'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reads authorization status %d as %s', async (status, expectedPermission) => {
  setSettings(status);

  expect(await createNotifeeReminders().getPermission()).toBe(expectedPermission);
});

test.each([
  [
    'a reminder as inexact',
    'reminder',
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  ],
  [
    'a rest alert as exact',
    'restTimer',
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  [
    'a rest alert as inexact without the permission',
    'restTimer',
    AndroidNotificationSetting.DISABLED,
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  ],
] as const)('schedules %s', async (_description, kind, alarmSetting, expectedType) => {
  setSettings(AuthorizationStatus.AUTHORIZED, alarmSetting);

  await createNotifeeReminders().schedule({...OCCURRENCE, kind, channelName: 'Channel'});

  expect(mockedNotifee.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: OCCURRENCE.timestampMs,
    alarmManager: {type: expectedType},
  });
});

test('lists a scheduled occurrence with the same values', async () => {
  const reminders = createNotifeeReminders();
  await reminders.schedule({...OCCURRENCE, channelName: 'Channel'});
  const [notification, trigger] = mockedNotifee.createTriggerNotification.mock.lastCall!;
  mockedNotifee.getTriggerNotifications.mockResolvedValue([{notification, trigger}]);

  expect(await reminders.listPending()).toEqual([OCCURRENCE]);
});

test('reports a tap that arrives as a background event', async () => {
  const listener = jest.fn();
  createNotifeeReminders().subscribeToPress(listener);
  const [handleEvent] = mockedNotifee.onBackgroundEvent.mock.lastCall!;

  await handleEvent({type: EventType.PRESS, detail: {notification: {data: {kind: 'reminder'}}}});

  expect(listener).toHaveBeenCalledWith('reminder');
});
