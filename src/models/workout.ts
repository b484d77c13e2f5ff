import {z} from 'zod/v3';
import {dateSchema, idSchema, nameSchema, syncedRecordSchema, weekdaySchema} from './common';
import {MAX_REST_SECONDS, targetSchema} from './target';

export const MAX_SCHEDULE_DATES = 366;

export const scheduleSchema = z.object({
  weekdays: z.array(weekdaySchema).max(7),
  dates: z.array(dateSchema).max(MAX_SCHEDULE_DATES),
  /** The first date on which `weekdays` applies. */
  startDate: dateSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const workoutSchema = syncedRecordSchema.extend({
  name: nameSchema,
  source: z.enum(['custom', 'library', 'program', 'ai']),
  routineId: idSchema.optional(),
  programId: idSchema.optional(),
  schedule: scheduleSchema.optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** One exercise of a routine, a program session or a workout. */
export const taskTemplateSchema = targetSchema.extend({
  exerciseId: idSchema,
  restSeconds: z.number().int().min(0).max(MAX_REST_SECONDS).optional(),
  /** Adjacent tasks with the same value alternate their sets. */
  supersetId: idSchema.optional(),
  /** Defaults to false for warm-up and mobility exercises, and to true for the others. */
  autoAdjust: z.boolean().optional(),
  /** Scales the starting weight that is computed from the estimated 1RM. */
  loadFactor: z.number().min(0.1).max(1.5).optional(),
});
export type TaskTemplate = z.infer<typeof taskTemplateSchema>;

export const workoutTaskSchema = taskTemplateSchema.merge(syncedRecordSchema).extend({
  /** Immutable: it selects the storage partition. */
  workoutId: idSchema,
  position: z.number().int().nonnegative(),
  autoAdjust: z.boolean(),
  /** The date on which the numbers were last set. Earlier sessions do not adjust the target. */
  prescribedDate: dateSchema,
});
export type WorkoutTask = z.infer<typeof workoutTaskSchema>;
