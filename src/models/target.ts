import {z} from 'zod/v3';

export const MAX_WEIGHT_KG = 1000;
export const MAX_REPS = 1000;
export const MAX_SECONDS = 24 * 60 * 60;
export const MAX_DISTANCE_METERS = 1_000_000;
export const MAX_SETS = 50;
export const MAX_REST_SECONDS = 3600;
export const REST_STEP_SECONDS = 15;

export const amountSchema = z.object({
  reps: z.number().int().min(0).max(MAX_REPS).optional(),
  seconds: z.number().min(0).max(MAX_SECONDS).optional(),
  distanceMeters: z.number().min(0).max(MAX_DISTANCE_METERS).optional(),
  /** Unrounded. For an assisted exercise it is the assistance. */
  weightKg: z.number().min(0).max(MAX_WEIGHT_KG).optional(),
});
/** The values of one set. */
export type Amount = z.infer<typeof amountSchema>;

export const targetSchema = amountSchema.extend({sets: z.number().int().min(1).max(MAX_SETS)});
export type Target = z.infer<typeof targetSchema>;

export const SET_KINDS = ['working', 'warmup', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

export const setLogSchema = amountSchema.extend({kind: z.enum(SET_KINDS)});
export type SetLog = z.infer<typeof setLogSchema>;
