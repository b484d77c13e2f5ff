import {getCopyChanges, getSlotChanges, type SlotDraft} from '../../domain/reminders/slotChanges';
import type {NotificationSlot} from '../../models/notificationSlot';
import {useWriteRecords} from '../store/useWriteRecords';
import {useNotificationPermission} from './useNotificationPermission';

/** Each action resolves to whether its records were stored. */
interface SlotActions {
  saveSlots(draft: SlotDraft, editedSlot?: NotificationSlot): Promise<boolean>;
  deleteSlot(slot: NotificationSlot): Promise<boolean>;
  copyWeekday(sourceWeekday: number, targetWeekdays: readonly number[]): Promise<boolean>;
}

export function useSlotActions(): SlotActions {
  const writeRecords = useWriteRecords();
  const {permission, requestPermission} = useNotificationPermission();
  return {
    async saveSlots(draft, editedSlot) {
      const isSaved = await writeRecords(data => ({
        notificationSlots: getSlotChanges(data, draft, editedSlot),
      }));
      if (isSaved && draft.enabled && permission !== 'granted') {
        await requestPermission();
      }
      return isSaved;
    },
    deleteSlot: slot => writeRecords(() => ({notificationSlots: [{...slot, deleted: true}]})),
    copyWeekday: (sourceWeekday, targetWeekdays) =>
      writeRecords(data => ({
        notificationSlots: getCopyChanges(data, sourceWeekday, targetWeekdays),
      })),
  };
}
