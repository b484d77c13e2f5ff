import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {NotificationPermission} from '../../lib/reminders/reminders';

interface NotificationPermissionState {
  /** Undefined until it has been read. It is read again whenever the app returns to the front. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, if the platform still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, or opens the system settings if that does not grant permission. */
  enableNotifications(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const {reminders} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await reminders.requestPermission();
    await refetch();
    return result;
  }

  async function enableNotifications(): Promise<void> {
    if ((await requestPermission()) === 'denied') {
      await reminders.openSettings();
      await refetch();
    }
  }

  return {permission, requestPermission, enableNotifications};
}
