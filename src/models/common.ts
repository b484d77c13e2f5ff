import {z} from 'zod/v3';

export const idSchema = z.string().min(1).max(128);
export const MAX_NAME_LENGTH = 120;
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
/** A local calendar date as `YYYY-MM-DD`. */
export const dateSchema = z.string().date();
/** 0 is Sunday. */
export const weekdaySchema = z.number().int().min(0).max(6);
export const epochMsSchema = z.number().int().nonnegative();

/** Fields of every record that syncs. The owner is given by the storage key or document path. */
export const syncedRecordSchema = z.object({
  /** Also the Firestore document id, which cannot be `.`, `..` or `__name__`, or contain `/`. */
  id: idSchema.regex(/^(?!\.\.?$|__.*__$)[^/]+$/),
  updatedAt: epochMsSchema,
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A record as a caller writes it: the store sets `updatedAt`, and `deleted` defaults to false. */
export type RecordInput<T extends SyncedRecord> = Omit<T, 'updatedAt' | 'deleted'> & {
  deleted?: boolean;
};
