import {z} from 'zod/v3';
import {BADGE_CODES} from './badge';
import {dateSchema, idSchema} from './common';
import {UNIT_SYSTEMS} from './profile';

export const SOURCE_APPS = ['strong', 'hevy', 'fitnotes', 'tickset'] as const;
export type SourceApp = (typeof SOURCE_APPS)[number];

/** What this device keeps about an import, in order to finish or undo it. It does not sync. */
export const importLogEntrySchema = z.object({
  /** The `importId` of the records. */
  id: idSchema,
  /** Stored before the first write, so that any value but `done` marks an interruption. */
  status: z.enum(['importing', 'done', 'undoing']),
  date: dateSchema,
  sourceApp: z.enum(SOURCE_APPS),
  fileName: z.string(),
  fileSizeBytes: z.number(),
  workoutCount: z.number(),
  setCount: z.number(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  corrections: z.record(idSchema.nullable()),
  earlierBadgeCodes: z.array(z.enum(BADGE_CODES)),
});
export type ImportLogEntry = z.infer<typeof importLogEntrySchema>;
