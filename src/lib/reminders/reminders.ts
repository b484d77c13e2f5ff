export type NotificationPermission = 'granted' | 'denied';

/** `reminder` may arrive late on Android. `restTimer` is exact where `canScheduleExact` is true. */
export type NotificationKind = 'reminder' | 'restTimer';

/** One local notification at one instant. */
export interface ReminderOccurrence {
  id: string;
  kind: NotificationKind;
  /** Epoch milliseconds; must be in the future. */
  timestampMs: number;
  title: string;
  body: string;
  /** The name under which Android's settings list notifications of this kind. */
  channelName: string;
}

export type PendingOccurrence = Omit<ReminderOccurrence, 'channelName'>;

export interface Reminders {
  /** Android cannot distinguish "not asked yet" from a refusal, so both read as `denied`. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** False on Android until the user allows "Alarms & reminders". */
  canScheduleExact(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a pending occurrence with the same id. Rejects if `timestampMs` has passed. */
  schedule(occurrence: ReminderOccurrence): Promise<void>;
  /** Cancels a pending occurrence; does nothing for an unknown id. */
  cancel(id: string): Promise<void>;
  listPending(): Promise<PendingOccurrence[]>;
  /** Calls `listener` when a notification is tapped. Returns the unsubscribe function. */
  subscribeToPress(listener: (kind: NotificationKind) => void): () => void;
}
