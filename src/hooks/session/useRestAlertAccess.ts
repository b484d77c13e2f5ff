import {useQuery} from '@tanstack/react-query';
import {z} from 'zod/v3';
import {useServices} from '../../contexts/ServicesContext';
import {useReportedWrite} from '../store/useReportedWrite';
import {useStoredValue, type StoredValueDefinition} from '../useStoredValue';

const IS_DISMISSED: StoredValueDefinition<boolean> = {
  name: 'isRestAlertHintDismissed',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
};

export interface RestAlertAccess {
  /** The permission that a timely background alert lacks, unless the user dismissed the hint. */
  missingPermission: 'notifications' | 'exactAlarm' | null;
  requestPermission(): Promise<void>;
  dismissHint(): void;
}

export function useRestAlertAccess(): RestAlertAccess {
  const {reminders} = useServices();
  const reportWrite = useReportedWrite();
  const {value: isDismissed, isLoaded, setValue} = useStoredValue(IS_DISMISSED);
  const {data: missingPermission = null, refetch} = useQuery({
    queryKey: ['restAlertAccess'],
    networkMode: 'always',
    staleTime: 0,
    async queryFn(): Promise<RestAlertAccess['missingPermission']> {
      if ((await reminders.getPermission()) !== 'granted') {
        return 'notifications';
      }
      return (await reminders.canScheduleExact()) ? null : 'exactAlarm';
    },
  });

  return {
    missingPermission: isLoaded && !isDismissed ? missingPermission : null,
    async requestPermission() {
      if (missingPermission === 'exactAlarm') {
        await reminders.openExactAlarmSettings();
      } else if ((await reminders.requestPermission()) === 'denied') {
        await reminders.openSettings();
      }
      await refetch();
    },
    dismissHint: () => reportWrite(setValue(true)),
  };
}
