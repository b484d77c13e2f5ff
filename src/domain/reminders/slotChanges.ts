import type {RecordInput} from '../../models/common';
import type {NotificationSlot} from '../../models/notificationSlot';
import {createDerivedId} from '../ids';
import type {TrainingData} from '../trainingData';

type SlotData = Pick<TrainingData, 'uid' | 'notificationSlots'>;
type SlotInput = RecordInput<NotificationSlot>;

/** The id is derived, so that the same time added twice, or on two phones, is one slot. */
function createSlot(uid: string, weekday: number, time: string, enabled: boolean): SlotInput {
  return {id: createDerivedId(uid, 'notificationSlot', weekday, time), weekday, time, enabled};
}

/** Returns `slots`, plus a tombstone for each of `replacedSlots` that is not among them. */
function replaceSlots(replacedSlots: readonly NotificationSlot[], slots: SlotInput[]): SlotInput[] {
  const removedSlots = replacedSlots.filter(({id}) => !slots.some(slot => slot.id === id));
  return [...slots, ...removedSlots.map(slot => ({...slot, deleted: true}))];
}

/** Returns the slots of `weekday`, earliest first. */
export function getWeekdaySlots(
  slots: readonly NotificationSlot[],
  weekday: number,
): NotificationSlot[] {
  return slots
    .filter(slot => slot.weekday === weekday)
    .sort((first, second) => (first.time < second.time ? -1 : 1));
}

export interface SlotDraft {
  time: string;
  weekdays: readonly number[];
  enabled: boolean;
}

/** Returns the records that put the draft on each of its weekdays, replacing `editedSlot`. */
export function getSlotChanges(
  {uid}: SlotData,
  {time, weekdays, enabled}: SlotDraft,
  editedSlot?: NotificationSlot,
): SlotInput[] {
  return replaceSlots(
    editedSlot ? [editedSlot] : [],
    weekdays.map(weekday => createSlot(uid, weekday, time, enabled)),
  );
}

/** Returns the records that give each of `targetWeekdays` exactly the slots of `sourceWeekday`. */
export function getCopyChanges(
  {uid, notificationSlots}: SlotData,
  sourceWeekday: number,
  targetWeekdays: readonly number[],
): SlotInput[] {
  const sourceSlots = getWeekdaySlots(notificationSlots, sourceWeekday);
  return targetWeekdays.flatMap(weekday =>
    replaceSlots(
      getWeekdaySlots(notificationSlots, weekday),
      sourceSlots.map(({time, enabled}) => createSlot(uid, weekday, time, enabled)),
    ),
  );
}
