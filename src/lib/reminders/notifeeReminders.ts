import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
  type TriggerNotification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  NotificationKind,
  NotificationPermission,
  PendingOccurrence,
  Reminders,
} from './reminders';

function getPermissionFromSettings(settings: NotificationSettings): NotificationPermission {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

function getKind(notification: Notification | undefined): NotificationKind {
  return notification?.data?.kind === 'restTimer' ? 'restTimer' : 'reminder';
}

function createPendingOccurrence({notification}: TriggerNotification): PendingOccurrence {
  return {
    id: notification.id ?? '',
    kind: getKind(notification),
    timestampMs: Number(notification.data?.timestampMs),
    title: notification.title ?? '',
    body: notification.body ?? '',
  };
}

async function canScheduleExact(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Call it once, at the top level of the entry point: it registers Notifee's background handler. */
export function createNotifeeReminders(): Reminders {
  const pressListeners = new Set<(kind: NotificationKind) => void>();

  // Android reports the tap that brings the app to the foreground as a background event.
  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener(getKind(detail.notification)));
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission: async () => getPermissionFromSettings(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermissionFromSettings(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    canScheduleExact,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async schedule({id, kind, timestampMs, title, body, channelName}) {
      const isRestTimer = kind === 'restTimer';
      // Without the exact-alarm permission, an exact trigger resolves but schedules nothing.
      const isExact = isRestTimer && (await canScheduleExact());
      await notifee.createChannel({
        id: kind,
        name: channelName,
        importance: isRestTimer ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: {kind, timestampMs: String(timestampMs)},
          android: {channelId: kind, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timestampMs,
          alarmManager: {
            type: isExact
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),
    listPending: async () => (await notifee.getTriggerNotifications()).map(createPendingOccurrence),

    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
