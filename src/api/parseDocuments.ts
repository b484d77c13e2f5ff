import type {QueryDocumentSnapshot} from 'firebase/firestore/lite';
import type {z} from 'zod/v3';

/** Returns the documents that match `schema`, with the document id as `id`, and skips the rest. */
export function parseDocuments<T>(
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  snapshots: readonly Pick<QueryDocumentSnapshot, 'id' | 'data'>[],
): T[] {
  return snapshots.flatMap(snapshot => {
    const result = schema.safeParse({...snapshot.data(), id: snapshot.id});
    return result.success ? [result.data] : [];
  });
}
