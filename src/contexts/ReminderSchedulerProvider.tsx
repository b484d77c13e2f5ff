import {createContext, useState, type ReactElement, type ReactNode} from 'react';
import {getDeviceKey} from '../db/storageKeys';
import {readStoredValue} from '../db/storedValue';
import {
  createReminderScheduler,
  reminderIdsSchema,
  type ReminderScheduler,
} from '../lib/reminders/reminderScheduler';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';

const ReminderSchedulerContext = createContext<ReminderScheduler | null>(null);
ReminderSchedulerContext.displayName = 'ReminderSchedulerContext';

export function useReminderScheduler(): ReminderScheduler {
  return useRequiredContext(ReminderSchedulerContext);
}

/** It outlives the session, so that the cancellation at sign-out queues behind the user's jobs. */
export function ReminderSchedulerProvider({children}: {children: ReactNode}): ReactElement {
  const {reminders, clock, storage} = useServices();
  const [scheduler] = useState(() => {
    const key = getDeviceKey('scheduledReminderIds');
    return createReminderScheduler({
      reminders,
      clock,
      scheduledIds: {
        read: async () => (await readStoredValue(storage, key, reminderIdsSchema)) ?? [],
        write: ids =>
          ids.length > 0 ? storage.setItem(key, JSON.stringify(ids)) : storage.removeItem(key),
      },
    });
  });
  return <ReminderSchedulerContext value={scheduler}>{children}</ReminderSchedulerContext>;
}
