import {z} from 'zod/v3';
import {epochMsSchema, nameSchema, syncedRecordSchema} from './common';

export const BADGE_CODES = [
  'first_task',
  'streak_7',
  'streak_30',
  'tasks_100',
  'program_completed',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const badgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  title: nameSchema,
  rule: z.string(),
});
export type Badge = z.infer<typeof badgeSchema>;

/** `id` is the badge code, so that two devices that award a badge write the same record. */
export const userBadgeSchema = syncedRecordSchema.extend({
  id: z.enum(BADGE_CODES),
  earnedAt: epochMsSchema,
});
export type UserBadge = z.infer<typeof userBadgeSchema>;
