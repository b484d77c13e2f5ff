import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import {MS_PER_DAY} from '../../src/domain/dates';
import {COLLECTION_NAMES} from '../../src/models/collections';
import {isAllowed, setUpRules, type Caller} from './rulesEnvironment';

const rules = setUpRules();

const NOBODY: Caller[] = [];
const OWNER: Caller[] = ['owner'];
const SIGNED_IN: Caller[] = ['owner', 'otherUser'];
const ANYONE: Caller[] = ['owner', 'otherUser', 'signedOut'];

const USER_COLLECTIONS = [
  ...COLLECTION_NAMES.filter(name => name !== 'profiles'),
  'syncState',
  'chatMessages',
  'programs',
  'usage',
];

/** The collection's path, who may get a document, and who may list. Each id is the owner's uid. */
const READ_ACCESS: (readonly [string, Caller[], Caller[]])[] = [
  ['users', OWNER, NOBODY],
  ...USER_COLLECTIONS.map(name => [`users/{uid}/${name}`, OWNER, OWNER] as const),
  ['users/{uid}/healthSamples', NOBODY, NOBODY],
  ['entitlements', OWNER, NOBODY],
  ['purchases', NOBODY, NOBODY],
  ['deletedAccounts', ANYONE, NOBODY],
  ...['exercises', 'routines', 'programs', 'badges'].map(
    name => [name, SIGNED_IN, SIGNED_IN] as const,
  ),
  ...['programPlans', 'articles'].map(name => [name, SIGNED_IN, NOBODY] as const),
  ['roles', NOBODY, NOBODY],
];

async function listAllowedCallers(sendRequest: (caller: Caller) => Promise<unknown>) {
  const results = await Promise.all(ANYONE.map(caller => isAllowed(sendRequest(caller))));
  return ANYONE.filter((_, index) => results[index]);
}

describe.each(READ_ACCESS)('%s', (pathPattern, expectedGetters, expectedListers) => {
  const getCollectionRef = (caller: Caller) =>
    collection(rules.clients[caller], pathPattern.replace('{uid}', rules.uid));
  const getDocumentRef = (caller: Caller) => doc(getCollectionRef(caller), rules.uid);
  const seedDocument = () => rules.seedDocument(getDocumentRef('owner').path, {isPro: false});

  test('is read only by the expected callers', async () => {
    await seedDocument();

    expect(await listAllowedCallers(caller => getDoc(getDocumentRef(caller)))).toEqual(
      expectedGetters,
    );
    expect(await listAllowedCallers(caller => getDocs(getCollectionRef(caller)))).toEqual(
      expectedListers,
    );
  });

  test('lets no client create, change or delete an arbitrary document', async () => {
    const data = {pro: true, role: 'coach'};
    expect(await listAllowedCallers(caller => setDoc(getDocumentRef(caller), data))).toEqual([]);

    await seedDocument();

    expect(await listAllowedCallers(caller => updateDoc(getDocumentRef(caller), data))).toEqual([]);
    expect(await listAllowedCallers(caller => deleteDoc(getDocumentRef(caller)))).toEqual([]);
  });
});

describe.each(['programPlans', 'articles'])('PRO documents in %s', name => {
  const seedEntitlement = (pro: boolean, remainingMs: number) =>
    rules.seedDocument(`entitlements/${rules.uid}`, {
      pro,
      expiresAt: Timestamp.fromMillis(Date.now() + remainingMs),
    });
  const listReaders = () =>
    listAllowedCallers(caller => getDoc(doc(rules.clients[caller], name, 'paid')));

  beforeEach(() => rules.seedDocument(`${name}/paid`, {isPro: true}));

  test('are read only with an entitlement', async () => {
    await seedEntitlement(true, MS_PER_DAY);

    expect(await listReaders()).toEqual(OWNER);
    expect(
      await listAllowedCallers(caller => getDocs(collection(rules.clients[caller], name))),
    ).toEqual(OWNER);
  });

  test('are closed after the entitlement expires', async () => {
    await seedEntitlement(true, -MS_PER_DAY);

    expect(await listReaders()).toEqual([]);
  });

  test('are closed after the entitlement is revoked', async () => {
    await seedEntitlement(false, MS_PER_DAY);

    expect(await listReaders()).toEqual([]);
  });

  test('do not prevent a query for the free ones', async () => {
    const readFree = (caller: Caller) =>
      getDocs(query(collection(rules.clients[caller], name), where('isPro', '==', false)));

    expect(await listAllowedCallers(readFree)).toEqual(SIGNED_IN);
  });
});

describe('a chat message', () => {
  const listUpdaters = (change: object) =>
    listAllowedCallers(caller =>
      updateDoc(doc(rules.clients[caller], `users/${rules.uid}/chatMessages/message`), change),
    );

  beforeEach(() =>
    rules.seedDocument(`users/${rules.uid}/chatMessages/message`, {
      role: 'coach',
      text: 'Rest today.',
    }),
  );

  test.each([{proposalStatus: 'applied'}, {proposalStatus: 'dismissed'}, {isReported: true}])(
    'lets only its owner set %j',
    async change => {
      expect(await listUpdaters(change)).toEqual(OWNER);
    },
  );

  test.each([{text: 'Edited'}, {proposalStatus: 'other'}, {isReported: 'yes'}])(
    'lets nobody set %j',
    async change => {
      expect(await listUpdaters(change)).toEqual([]);
    },
  );
});
