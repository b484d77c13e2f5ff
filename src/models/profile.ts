import {z} from 'zod/v3';
import {epochMsSchema, syncedRecordSchema, weekdaySchema} from './common';
import {equipmentListSchema, EXPERIENCE_LEVELS} from './exercise';
import {MAX_REST_SECONDS} from './target';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SEXES = ['f', 'm', 'other', 'unset'] as const;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BAR_WEIGHT_KG = 50;
export const MIN_SESSION_MINUTES = 10;
export const MAX_SESSION_MINUTES = 180;
export const DEFAULT_REST_SECONDS = 90;

/** `id` is the Firebase uid. */
export const profileSchema = syncedRecordSchema.extend({
  displayName: z.string().min(1).max(MAX_DISPLAY_NAME_LENGTH).optional(),
  birthYear: z.number().int().min(1900).max(2200),
  sex: z.enum(SEXES),
  experience: z.enum(EXPERIENCE_LEVELS),
  equipment: equipmentListSchema,
  availableDays: z.array(weekdaySchema).max(7),
  sessionMinutes: z.number().int().min(MIN_SESSION_MINUTES).max(MAX_SESSION_MINUTES),
  unit: z.enum(UNIT_SYSTEMS),
  /** Suppresses every reminder while true. */
  isQuiet: z.boolean(),
  /** Rest between sets where the workout task states none; 0 turns the timer off. */
  restSeconds: z.number().int().min(0).max(MAX_REST_SECONDS),
  /** Absent for the standard bar: 20 kg, or 45 lb in imperial. */
  barWeightKg: z.number().min(0).max(MAX_BAR_WEIGHT_KG).optional(),
  createdAt: epochMsSchema,
});
export type Profile = z.infer<typeof profileSchema>;
