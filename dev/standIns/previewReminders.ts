import type {
  NotificationKind,
  NotificationPermission,
  ReminderOccurrence,
  Reminders,
} from '../../src/lib/reminders/reminders';

export interface PreviewReminders extends Reminders {
  /** Sets the current permission and the answer to later prompts. */
  setPermission(permission: NotificationPermission): void;
  /** Simulates a tap on a notification. */
  pressNotification(kind: NotificationKind): void;
}

/** Keeps occurrences in memory and shows none. Permission is granted when it is first requested. */
export function createPreviewReminders(): PreviewReminders {
  const occurrencesById = new Map<string, ReminderOccurrence>();
  const pressListeners = new Set<(kind: NotificationKind) => void>();
  let decidedPermission: NotificationPermission | undefined;

  return {
    getPermission: async () => decidedPermission ?? 'denied',
    requestPermission: async () => (decidedPermission ??= 'granted'),
    async openSettings() {
      decidedPermission = 'granted';
    },
    canScheduleExact: async () => true,
    openExactAlarmSettings: async () => undefined,
    async schedule(occurrence) {
      occurrencesById.set(occurrence.id, occurrence);
    },
    async cancel(id) {
      occurrencesById.delete(id);
    },
    listPending: async () => [...occurrencesById.values()],
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    setPermission(permission) {
      decidedPermission = permission;
    },
    pressNotification: kind => pressListeners.forEach(listener => listener(kind)),
  };
}
