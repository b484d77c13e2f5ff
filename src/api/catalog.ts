import {collection, doc, getCount, getDoc, getDocs, type Firestore} from 'firebase/firestore/lite';
import type {z} from 'zod/v3';
import {MS_PER_DAY} from '../domain/dates';
import {badgeSchema, type Badge} from '../models/badge';
import {exerciseSchema, type Exercise} from '../models/exercise';
import {
  programPlanSchema,
  programSchema,
  routineSchema,
  type Program,
  type ProgramPlan,
  type Routine,
} from '../models/program';
import {parseDocuments} from './parseDocuments';
import {withTimeout} from './withTimeout';

/** The longest time for which an edit to an existing document can go unnoticed. */
export const MAX_CATALOG_AGE_MS = 7 * MS_PER_DAY;

export interface CatalogItems {
  exercises: Exercise;
  routines: Routine;
  programs: Program;
  badges: Badge;
}
export type CatalogName = keyof CatalogItems;

const CATALOG_SCHEMAS: {[N in CatalogName]: z.ZodType<CatalogItems[N]>} = {
  exercises: exerciseSchema,
  routines: routineSchema,
  programs: programSchema,
  badges: badgeSchema,
};

export interface CatalogCopy<T> {
  items: readonly T[];
  /** Includes the malformed documents that `items` omits. */
  documentCount: number;
  downloadedAt: number;
}

interface RefreshOptions<N extends CatalogName> {
  name: N;
  cachedCopy: CatalogCopy<CatalogItems[N]> | undefined;
  nowMs: number;
}

/**
 * Returns `cachedCopy` if it is recent and the collection still has as many documents, and a new
 * download otherwise. A count is billed as one read, and a download as one read per document.
 */
export async function refreshCatalog<N extends CatalogName>(
  firestore: Firestore,
  {name, cachedCopy, nowMs}: RefreshOptions<N>,
): Promise<CatalogCopy<CatalogItems[N]>> {
  const reference = collection(firestore, name);
  if (cachedCopy && Math.abs(nowMs - cachedCopy.downloadedAt) < MAX_CATALOG_AGE_MS) {
    const countSnapshot = await withTimeout(getCount(reference));
    if (countSnapshot.data().count === cachedCopy.documentCount) {
      return cachedCopy;
    }
  }
  const {docs} = await withTimeout(getDocs(reference));
  return {
    items: parseDocuments(CATALOG_SCHEMAS[name], docs),
    documentCount: docs.length,
    downloadedAt: nowMs,
  };
}

/** Rejects if the plan is missing, malformed, or requires an entitlement that the user lacks. */
export async function fetchProgramPlan(
  firestore: Firestore,
  programId: string,
): Promise<ProgramPlan> {
  const snapshot = await withTimeout(getDoc(doc(firestore, 'programPlans', programId)));
  return programPlanSchema.parse(snapshot.data());
}
