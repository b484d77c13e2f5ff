import {useMemo} from 'react';
import {z} from 'zod/v3';
import {useServices} from '../../contexts/ServicesContext';
import {getGroupId} from '../../domain/dayPlan';
import type {DailyTask} from '../../models/dailyTask';
import {useReportedWrite} from '../store/useReportedWrite';
import {useStoredValue, type StoredValueDefinition} from '../useStoredValue';

const restPeriodSchema = z.object({
  startedAt: z.number(),
  endsAt: z.number(),
  /** With `groupId`, identifies the workout that the rest belongs to. */
  date: z.string(),
  groupId: z.string(),
});
export type RestPeriod = z.infer<typeof restPeriodSchema>;

const REST_PERIOD: StoredValueDefinition<RestPeriod | null> = {
  name: 'restPeriod',
  scope: 'user',
  schema: restPeriodSchema.nullable(),
  defaultValue: null,
};

export interface RestTimer {
  /** Null when no rest is running. */
  period: RestPeriod | null;
  /** Starts the rest after a set of `task`. `seconds` 0 stops the timer. */
  startRest(seconds: number, task: DailyTask): void;
  extendRest(seconds: number): void;
  stopRest(): void;
}

/** Only the end time is stored, so the timer survives the background and a restart. */
export function useRestTimer(): RestTimer {
  const {clock} = useServices();
  const {value: period, setValue} = useStoredValue(REST_PERIOD);
  const reportWrite = useReportedWrite();

  return useMemo(() => {
    function storePeriod(nextPeriod: RestPeriod | null): void {
      reportWrite(setValue(nextPeriod && nextPeriod.endsAt > clock.getNow() ? nextPeriod : null));
    }
    return {
      period,
      startRest: (seconds, task) =>
        storePeriod({
          startedAt: clock.getNow(),
          endsAt: clock.getNow() + seconds * 1000,
          date: task.date,
          groupId: getGroupId(task),
        }),
      extendRest: seconds =>
        storePeriod(period && {...period, endsAt: period.endsAt + seconds * 1000}),
      stopRest: () => storePeriod(null),
    };
  }, [period, setValue, reportWrite, clock]);
}
