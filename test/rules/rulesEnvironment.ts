import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import type {CollectionName} from '../../src/models/collections';

export type Caller = 'owner' | 'otherUser' | 'signedOut';

/** Loads firestore.rules into a project of its own, and gives each test a new owner. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const rules = {
    uid: '',
    clients: {} as Record<Caller, Firestore>,
    /** Writes as the server does, without the rules. */
    seedDocument: (path: string, data: DocumentData) =>
      environment.withSecurityRulesDisabled(context =>
        setDoc(doc(context.firestore(), path), data),
      ),
    getRecordPath: (collection: CollectionName, id: string) =>
      collection === 'profiles' ? `users/${rules.uid}` : `users/${rules.uid}/${collection}/${id}`,
    writeRecord: (collection: CollectionName, record: DocumentData, caller: Caller = 'owner') =>
      isAllowed(
        setDoc(doc(rules.clients[caller], rules.getRecordPath(collection, record.id)), {
          syncedAt: serverTimestamp(),
          ...record,
        }),
      ),
  };

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-rules',
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
  });
  beforeEach(() => {
    rules.uid = randomUUID();
    rules.clients = {
      owner: environment.authenticatedContext(rules.uid).firestore(),
      otherUser: environment.authenticatedContext(randomUUID()).firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    } as unknown as Record<Caller, Firestore>;
  });
  afterAll(() => environment.cleanup());
  return rules;
}

/** Returns false if the rules refuse `request`. Any other failure rejects. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as {code?: string}).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}
