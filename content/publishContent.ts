import type {Firestore} from 'firebase-admin/firestore';
import {createContentDocuments} from './publish/contentDocuments';
import {publishDocuments, type PublishReport} from './publish/publishDocuments';

export interface PublishOptions {
  firestore: Firestore;
  /** The address under which `content/audio` is served as `/audio`. */
  mediaBaseUrl: string;
  /** Replaces an editor's changes too. */
  overwrite?: boolean;
}

/** Validates the starter content, then publishes it. Writes nothing if a document is invalid. */
export async function publishContent({
  firestore,
  mediaBaseUrl,
  overwrite = false,
}: PublishOptions): Promise<PublishReport> {
  return publishDocuments(firestore, createContentDocuments(mediaBaseUrl), {overwrite});
}
