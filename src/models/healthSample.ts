import {z} from 'zod/v3';
import {dateSchema, epochMsSchema} from './common';

/** The kinds that the platform's health store is asked for. */
export const STORE_KINDS = ['weight', 'height', 'bmi'] as const;
export type StoreKind = (typeof STORE_KINDS)[number];

export const CHECK_IN_KINDS = ['sleep', 'restingHR', 'hrv'] as const;

export const HEALTH_KINDS = [...STORE_KINDS, ...CHECK_IN_KINDS] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** The kinds that the user can type in. */
export type ManualKind = Exclude<HealthKind, 'bmi'>;

export const HEALTH_SOURCES = ['healthStore', 'manual'] as const;
export type HealthSource = (typeof HEALTH_SOURCES)[number];

/** Device-only. `source`, `kind` and `date` together identify a sample. */
export const healthSampleSchema = z.object({
  source: z.enum(HEALTH_SOURCES),
  kind: z.enum(HEALTH_KINDS),
  date: dateSchema,
  /** Kilograms, metres, kg/m², hours, beats per minute or milliseconds, by `kind`. */
  value: z.number().nonnegative(),
  /** The time of the reading. Absent on manual samples. */
  measuredAt: epochMsSchema.optional(),
});
export type HealthSample = z.infer<typeof healthSampleSchema>;

/** One measurement as the health store returns it: kilograms, metres or kg/m². */
export interface HealthReading {
  value: number;
  measuredAt: number;
}

/** Device-only. It exists from the time that the user connects until they disconnect. */
export const healthConnectionSchema = z.object({
  /** The date of the latest successful read of the whole history. */
  fullReadDate: dateSchema.optional(),
  /** The kinds whose latest read failed. */
  failedKinds: z.array(z.enum(STORE_KINDS)),
  ageYears: z.number().int().nonnegative().optional(),
});
export type HealthConnection = z.infer<typeof healthConnectionSchema>;
