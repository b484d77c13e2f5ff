import {createPreviewReminders} from '../../dev/standIns/previewReminders';

/** The preview's in-memory reminders, with the calls recorded. */
export function createFakeReminders() {
  const reminders = createPreviewReminders();
  return {
    ...reminders,
    requestPermission: jest.fn(reminders.requestPermission),
    openSettings: jest.fn(async () => {}),
    canScheduleExact: jest.fn(reminders.canScheduleExact),
    openExactAlarmSettings: jest.fn(reminders.openExactAlarmSettings),
    schedule: jest.fn(reminders.schedule),
    cancel: jest.fn(reminders.cancel),
  };
}

export type FakeReminders = ReturnType<typeof createFakeReminders>;
