import {z} from 'zod/v3';
import {dateSchema, epochMsSchema, idSchema, nameSchema, syncedRecordSchema} from './common';
import {MAX_SETS, setLogSchema, targetSchema} from './target';

export const MAX_NOTE_LENGTH = 2000;
export const EFFORT_LEVELS = [1, 2, 3, 4, 5] as const;
export const MAX_EFFORT = 5;

export const dailyTaskSchema = syncedRecordSchema.extend({
  /** Immutable: it selects the storage partition. */
  date: dateSchema,
  exerciseId: idSchema,
  /** A copy, so that history outlives the exercise. */
  exerciseName: nameSchema,
  position: z.number().int().nonnegative(),
  target: targetSchema,
  isTargetEdited: z.boolean(),
  /** Absent on imported tasks. */
  progressionKey: z.string().max(256).optional(),
  status: z.enum(['planned', 'done', 'skipped']),
  /** Only the sets that were performed. */
  setLogs: z.array(setLogSchema).max(MAX_SETS),
  actualSets: z.number().int().nonnegative().optional(),
  actualReps: z.number().int().nonnegative().optional(),
  actualSeconds: z.number().nonnegative().optional(),
  actualWeightKg: z.number().nonnegative().optional(),
  effort: z.number().int().min(1).max(MAX_EFFORT).optional(),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
  /** The time of the first logged set. Undo keeps it, because the merge rule depends on it. */
  startedAt: epochMsSchema.optional(),
  completedAt: epochMsSchema.optional(),
  workoutId: idSchema.optional(),
  workoutTaskId: idSchema.optional(),
  workoutName: nameSchema.optional(),
  enrollmentId: idSchema.optional(),
  sessionIndex: z.number().int().nonnegative().optional(),
  importId: idSchema.optional(),
});
export type DailyTask = z.infer<typeof dailyTaskSchema>;
