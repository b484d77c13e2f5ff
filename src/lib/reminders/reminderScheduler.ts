import {z} from 'zod/v3';
import {createZonedTimeConverter} from '../../domain/reminders/zonedTime';
import type {Clock} from '../clock';
import {createSerialQueue} from '../serialQueue';
import type {PendingOccurrence, ReminderOccurrence, Reminders} from './reminders';

/** Notifee allows 50 pending triggers on Android (iOS keeps 64), and the rest timer needs one. */
export const MAX_PENDING_REMINDERS = 48;
/** Notifee throws for a timestamp that has passed by the time it validates the trigger. */
const MIN_LEAD_TIME_MS = 5000;

export const reminderIdsSchema = z.array(z.string());

export interface WallClockReminder extends Pick<
  ReminderOccurrence,
  'title' | 'body' | 'channelName'
> {
  date: string;
  time: string;
}

interface SchedulerDependencies {
  reminders: Reminders;
  clock: Pick<Clock, 'getNow' | 'getToday'>;
  /** The ids that have been scheduled and not cancelled, kept across restarts. */
  scheduledIds: {read(): Promise<string[]>; write(ids: string[]): Promise<void>};
}

export interface ReminderScheduler {
  /** Makes the pending reminders equal the first future entries of `plan`, which is in order. */
  reconcile(plan: readonly WallClockReminder[], timeZone: string): Promise<void>;
  /** Cancels every pending notification, the rest timer's included. */
  cancelAll(): Promise<void>;
}

/** Calls run one at a time, so that a slow reconciliation cannot undo a later one. */
export function createReminderScheduler({
  reminders,
  clock,
  scheduledIds,
}: SchedulerDependencies): ReminderScheduler {
  const enqueueJob = createSerialQueue();

  /** A clock or zone change can move a delivered reminder's time back into the future. */
  async function listDeliveredIds(pendingById: Map<string, PendingOccurrence>): Promise<string[]> {
    const todayPrefix = getOccurrenceId(clock.getToday(), '');
    return (await scheduledIds.read()).filter(
      id => id.startsWith(todayPrefix) && (pendingById.get(id)?.timestampMs ?? 0) <= clock.getNow(),
    );
  }

  async function reconcilePlan(
    plan: readonly WallClockReminder[],
    timeZone: string,
  ): Promise<void> {
    const pendingReminders = (await reminders.listPending()).filter(
      ({kind}) => kind === 'reminder',
    );
    const pendingById = new Map(pendingReminders.map(occurrence => [occurrence.id, occurrence]));
    const deliveredIds = await listDeliveredIds(pendingById);
    const expectedOccurrences = selectOccurrences(
      plan,
      timeZone,
      ({id, timestampMs}) =>
        timestampMs > clock.getNow() + MIN_LEAD_TIME_MS && !deliveredIds.includes(id),
    );
    const expectedIds = expectedOccurrences.map(({id}) => id);

    for (const {id} of pendingReminders) {
      if (!expectedIds.includes(id)) {
        await reminders.cancel(id);
      }
    }
    for (const occurrence of expectedOccurrences) {
      if (!isSameOccurrence(occurrence, pendingById.get(occurrence.id))) {
        await reminders.schedule(occurrence);
      }
    }
    await scheduledIds.write([...deliveredIds, ...expectedIds]);
  }

  async function cancelPending(): Promise<void> {
    for (const {id} of await reminders.listPending()) {
      await reminders.cancel(id);
    }
    await scheduledIds.write([]);
  }

  return {
    reconcile: (plan, timeZone) => enqueueJob(() => reconcilePlan(plan, timeZone)),
    cancelAll: () => enqueueJob(cancelPending),
  };
}

function getOccurrenceId(date: string, time: string): string {
  return `reminder:${date}T${time}`;
}

/** Returns the first `MAX_PENDING_REMINDERS` occurrences of `plan` that are schedulable. */
function selectOccurrences(
  plan: readonly WallClockReminder[],
  timeZone: string,
  isSchedulable: (occurrence: ReminderOccurrence) => boolean,
): ReminderOccurrence[] {
  if (plan.length === 0) {
    return [];
  }
  const getTimestampMs = createZonedTimeConverter(timeZone);
  const occurrences: ReminderOccurrence[] = [];
  for (const {date, time, ...text} of plan) {
    const occurrence: ReminderOccurrence = {
      ...text,
      id: getOccurrenceId(date, time),
      kind: 'reminder',
      timestampMs: getTimestampMs(date, time),
    };
    if (isSchedulable(occurrence)) {
      occurrences.push(occurrence);
    }
    if (occurrences.length === MAX_PENDING_REMINDERS) {
      break;
    }
  }
  return occurrences;
}

function isSameOccurrence(
  expected: PendingOccurrence,
  pending: PendingOccurrence | undefined,
): boolean {
  return (
    expected.timestampMs === pending?.timestampMs &&
    expected.title === pending.title &&
    expected.body === pending.body
  );
}
