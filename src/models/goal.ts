import {z} from 'zod/v3';
import {dateSchema, epochMsSchema, idSchema, syncedRecordSchema} from './common';

export const GOAL_TYPES = [
  'strength',
  'endurance',
  'weight_loss',
  'muscle',
  'cardio',
  'mobility',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const goalSchema = syncedRecordSchema.extend({
  type: z.enum(GOAL_TYPES),
  /** Typed by the user, in metric units; never derived from a health sample. */
  targetValue: z.number().positive().max(1_000_000).optional(),
  targetDate: dateSchema.optional(),
  exerciseId: idSchema.optional(),
  startDate: dateSchema,
  /** False once the goal is achieved or archived. */
  active: z.boolean(),
  achievedAt: epochMsSchema.optional(),
});
export type Goal = z.infer<typeof goalSchema>;
