import {z} from 'zod/v3';
import {syncedRecordSchema, weekdaySchema} from './common';

export const notificationSlotSchema = syncedRecordSchema.extend({
  weekday: weekdaySchema,
  /** Local wall-clock time as `HH:mm`. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  enabled: z.boolean(),
});
export type NotificationSlot = z.infer<typeof notificationSlotSchema>;
