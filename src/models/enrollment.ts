import {z} from 'zod/v3';
import {dateSchema, idSchema, nameSchema, syncedRecordSchema, weekdaySchema} from './common';
import {MAX_PROGRAM_WEEKS} from './program';

const MAX_SESSION_COUNT = MAX_PROGRAM_WEEKS * 7;

export const enrollmentSchema = syncedRecordSchema.extend({
  programId: idSchema,
  title: nameSchema,
  state: z.enum(['active', 'paused', 'completed', 'abandoned']),
  startDate: dateSchema,
  /** The date of the latest resume. No session is derived for an earlier date. */
  resumeDate: dateSchema.optional(),
  trainingDays: z.array(weekdaySchema).min(1).max(7),
  sessionsPerWeek: z.number().int().min(1).max(7),
  /**
   * One per session, in order; see `createSessionWorkoutId`. The weeks of a block repeat the same
   * indexes.
   */
  workoutIndexes: z
    .array(
      z
        .number()
        .int()
        .min(0)
        .max(MAX_SESSION_COUNT - 1),
    )
    .min(1)
    .max(MAX_SESSION_COUNT),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;
