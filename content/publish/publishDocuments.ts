import type {DocumentData, DocumentReference, Firestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import type {ContentDocument} from './contentDocuments';

/** Holds each document as it was last published. The rules give clients no access to it. */
const BASELINE_ROOT = 'publishedContent/baseline';

/** `kept` marks a document that an editor created, changed or deleted. */
export type PublishOutcome = 'written' | 'unchanged' | 'kept';

/** The document paths by outcome. */
export type PublishReport = Record<PublishOutcome, string[]>;

interface DocumentVersions {
  source: DocumentData;
  live: DocumentData | undefined;
  baseline: DocumentData | undefined;
}

/**
 * Writes, in one transaction, the documents that differ from the live ones. Unless `overwrite` is
 * true, it leaves every live document that differs from the copy that was last published.
 */
export function publishDocuments(
  firestore: Firestore,
  documents: readonly ContentDocument[],
  {overwrite}: {overwrite: boolean},
): Promise<PublishReport> {
  const getBaselineReference = (path: string): DocumentReference =>
    firestore.doc(`${BASELINE_ROOT}/${path}`);

  return firestore.runTransaction(async transaction => {
    const liveSnapshots = await transaction.getAll(
      ...documents.map(({path}) => firestore.doc(path)),
    );
    const baselineSnapshots = await transaction.getAll(
      ...documents.map(({path}) => getBaselineReference(path)),
    );

    const report: PublishReport = {written: [], unchanged: [], kept: []};
    documents.forEach(({path, data: source}, index) => {
      const live = liveSnapshots[index]?.data();
      const baseline = baselineSnapshots[index]?.data();
      const outcome = getOutcome({source, live, baseline}, overwrite);
      report[outcome].push(path);
      if (outcome === 'written') {
        transaction.set(firestore.doc(path), source);
      }
      if (outcome !== 'kept' && !isDeepStrictEqual(baseline, source)) {
        transaction.set(getBaselineReference(path), source);
      }
    });
    return report;
  });
}

function getOutcome(
  {source, live, baseline}: DocumentVersions,
  overwrite: boolean,
): PublishOutcome {
  if (isDeepStrictEqual(live, source)) {
    return 'unchanged';
  }
  return overwrite || isDeepStrictEqual(live, baseline) ? 'written' : 'kept';
}
