import type {Firestore} from 'firebase-admin/firestore';
import {createExerciseMap, exerciseSchema, type ExerciseMap} from '../../../src/models/exercise';

const CACHE_DURATION_MS = 10 * 60 * 1000;

/** Returns a reader that caches the exercises per instance, and skips malformed documents. */
export function createCatalogReader(
  firestore: Firestore,
  getNow: () => number,
): () => Promise<ExerciseMap> {
  let cache: {catalog: ExerciseMap; expiresAt: number} | undefined;
  return async () => {
    if (!cache || cache.catalog.size === 0 || cache.expiresAt <= getNow()) {
      const {docs} = await firestore.collection('exercises').get();
      const exercises = docs.flatMap(
        snapshot => exerciseSchema.safeParse({...snapshot.data(), id: snapshot.id}).data ?? [],
      );
      const catalog = createExerciseMap(exercises);
      cache = {catalog, expiresAt: getNow() + CACHE_DURATION_MS};
    }
    return cache.catalog;
  };
}
