import {
  COLLECTION_NAMES,
  collectionSchemas,
  type CollectionEntry,
  type CollectionName,
  type RecordChanges,
} from '../models/collections';
import {forEachChunk} from './chunks';

const VALIDATION_CHUNK_SIZE = 100;

function validateRecord(uid: string, collection: CollectionName, input: object): CollectionEntry {
  // The round trip drops undefined fields, which Firestore refuses, and exposes non-finite numbers.
  const fields = JSON.parse(JSON.stringify(input));
  const result = collectionSchemas[collection].safeParse({deleted: false, ...fields, updatedAt: 0});
  if (!result.success) {
    const issues = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new TypeError(`Invalid ${collection} record ${fields.id}: ${issues.join('; ')}`);
  }
  if (collection === 'profiles' && result.data.id !== uid) {
    throw new TypeError(`The profile id must be the uid ${uid}, received ${result.data.id}`);
  }
  return {collection, record: result.data};
}

/**
 * Returns the records of `changes` with `updatedAt` 0 and without unknown fields, in write order.
 * Rejects if any is invalid.
 */
export async function validateChanges(
  uid: string,
  changes: RecordChanges,
): Promise<CollectionEntry[]> {
  const entries: CollectionEntry[] = [];
  for (const collection of COLLECTION_NAMES) {
    const inputs: readonly object[] | undefined = changes[collection];
    if (inputs) {
      await forEachChunk(inputs, VALIDATION_CHUNK_SIZE, chunk => {
        entries.push(...chunk.map(input => validateRecord(uid, collection, input)));
      });
    }
  }
  return entries;
}
