import {idSchema} from '../../models/common';

/** Firestore reserves these forms, and a slash would address another document. */
const RESERVED_ID = /\/|^\.\.?$|^__.*__$/;

/** Returns true if `id`, read from a file, can be stored and synced. */
export function isDocumentId(id: string): boolean {
  return !RESERVED_ID.test(id) && idSchema.safeParse(id).success;
}
