import {signOut} from 'firebase/auth';
import {
  collection as getCollection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentReference,
  type DocumentSnapshot,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import {getFirebaseErrorCode} from '../api/auth';
import {withTimeout} from '../api/withTimeout';
import {forEachChunk} from '../db/chunks';
import type {FirebaseClients} from '../lib/services';
import {collectionSchemas, type AnyRecord, type CollectionName} from '../models/collections';
import {RemoteError, type RemoteState, type RemoteStore} from './remoteStore';

const PAGE_SIZE = 200;
const PARSE_CHUNK_SIZE = 50;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];
/** The Auth SDK signs out by itself after some of these, and keeps an invalid token after others. */
const DEAD_TOKEN_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-token-expired',
  'auth/user-disabled',
];

/** Skips the documents that fail their schema. */
async function parseRecords(
  collection: CollectionName,
  snapshots: DocumentSnapshot[],
): Promise<AnyRecord[]> {
  const schema = collectionSchemas[collection];
  const records: AnyRecord[] = [];
  await forEachChunk(snapshots, PARSE_CHUNK_SIZE, chunk => {
    records.push(...chunk.flatMap(snapshot => schema.safeParse(snapshot.data()).data ?? []));
  });
  return records;
}

function getSyncedAtMs(snapshot: DocumentSnapshot): number {
  return Math.floor(snapshot.get('syncedAt')?.toMillis() ?? 0);
}

export function createFirestoreRemote(
  {auth, firestore}: Pick<FirebaseClients, 'auth' | 'firestore'>,
  uid: string,
): RemoteStore {
  const userRef = doc(firestore, 'users', uid);
  const stateRef = doc(userRef, 'syncState', 'latest');

  function getRecordRef(collection: CollectionName, id: string): DocumentReference {
    return collection === 'profiles' ? userRef : doc(userRef, collection, id);
  }

  async function sendRequest<T>(startRequest: () => Promise<T>): Promise<T> {
    try {
      return await withTimeout(startRequest());
    } catch (error) {
      const code = getFirebaseErrorCode(error);
      if (DEAD_TOKEN_CODES.includes(code) && auth.currentUser?.uid === uid) {
        await signOut(auth);
      }
      throw new RemoteError(REFUSAL_CODES.includes(code), error);
    }
  }

  async function readDocuments(
    collection: CollectionName,
    constraints: QueryConstraint[],
  ): Promise<DocumentSnapshot[]> {
    if (collection === 'profiles') {
      const profile = await sendRequest(() => getDoc(userRef));
      return profile.exists() ? [profile] : [];
    }
    const result = await sendRequest(() =>
      getDocs(query(getCollection(userRef, collection), ...constraints)),
    );
    return result.docs;
  }

  async function readState(): Promise<RemoteState | undefined> {
    const snapshot = await sendRequest(() => getDoc(stateRef));
    return snapshot.exists()
      ? {syncedAtMs: getSyncedAtMs(snapshot), versions: snapshot.data()}
      : undefined;
  }

  return {
    readState,
    writeRecords: entries =>
      sendRequest(() => {
        const batch = writeBatch(firestore);
        const syncedAt = serverTimestamp();
        for (const {collection, record} of entries) {
          batch.set(getRecordRef(collection, record.id), {...record, syncedAt});
        }
        const versions = Object.fromEntries(entries.map(entry => [entry.collection, increment(1)]));
        return batch.set(stateRef, {...versions, syncedAt}, {merge: true}).commit();
      }),
    async readRecord(collection, id) {
      const snapshot = await sendRequest(() => getDoc(getRecordRef(collection, id)));
      const [record] = await parseRecords(collection, [snapshot]);
      return record;
    },
    async readChanges(collection, sinceMs, handlePage) {
      // The records of one batch share a `syncedAt`, so the page cursor includes the id.
      const constraints = [
        where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
        orderBy('syncedAt'),
        orderBy(documentId()),
        limit(PAGE_SIZE),
      ];
      let documents = await readDocuments(collection, constraints);
      for (let last = documents.at(-1); last; last = documents.at(-1)) {
        await handlePage({
          records: await parseRecords(collection, documents),
          syncedAtMs: getSyncedAtMs(last),
        });
        documents =
          documents.length < PAGE_SIZE
            ? []
            : await readDocuments(collection, [...constraints, startAfter(last)]);
      }
    },
    async readTasks(startDate, endDate = '9999-12-31') {
      const constraints = [where('date', '>=', startDate), where('date', '<=', endDate)];
      return parseRecords('dailyTasks', await readDocuments('dailyTasks', constraints));
    },
    async countTasks() {
      const result = await sendRequest(() => getCount(getCollection(userRef, 'dailyTasks')));
      return result.data().count;
    },
    async readServerTimeMs() {
      await sendRequest(() => setDoc(stateRef, {syncedAt: serverTimestamp()}, {merge: true}));
      return getSyncedAtMs(await sendRequest(() => getDoc(stateRef)));
    },
    async isAccountDeleted() {
      const marker = await sendRequest(() => getDoc(doc(firestore, 'deletedAccounts', uid)));
      return marker.exists();
    },
  };
}
