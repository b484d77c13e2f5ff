import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {CallableRequest} from 'firebase-functions/v2/https';
import {z} from 'zod/v3';
import {createAccount, type Account} from '../../dev/seed/accounts';
import {markAccountDeleted} from '../../functions/src/account/accountData';
import {createDeleteAccount} from '../../functions/src/account/deleteAccount';
import {createCallable} from '../../functions/src/callable/createCallable';
import {callFunction} from '../../src/api/callFunction';
import type {FirebaseClients} from '../../src/lib/services';
import {connectClients} from '../support/emulatorUser';

const app = initializeApp({projectId: process.env.GCLOUD_PROJECT}, 'deleteAccount');
const firestore = getFirestore(app);
const auth = getAuth(app);

let account: Account;

function listDocumentPaths(uid: string) {
  const userPaths = ['dailyTasks', 'chatMessages', 'programs', 'usage'].map(
    name => `users/${uid}/${name}/row`,
  );
  return [`users/${uid}`, ...userPaths, `entitlements/${uid}`, `purchases/${uid}-purchase`];
}

async function createAccountWithData() {
  const newAccount = await createAccount();
  const {uid} = newAccount;
  await Promise.all(listDocumentPaths(uid).map(path => firestore.doc(path).set({uid})));
  return newAccount;
}

async function listExistingPaths(uid: string) {
  const snapshots = await firestore.getAll(
    ...listDocumentPaths(uid).map(path => firestore.doc(path)),
  );
  return snapshots.filter(snapshot => snapshot.exists).map(snapshot => snapshot.ref.path);
}

function callDeleteAccount({functions}: FirebaseClients) {
  return callFunction(functions, 'deleteAccount', null, {
    resultSchema: z.null(),
    timeoutMs: 100_000,
  });
}

/** Returns a request from a user who last entered their password an hour ago. */
function createRequest(data: unknown = null) {
  return {
    data,
    auth: {uid: account.uid, token: {auth_time: Date.now() / 1000 - 3600}},
  } as CallableRequest;
}

beforeEach(async () => {
  account = await createAccountWithData();
});
afterAll(() => deleteApp(app));

describe('deleteAccount', () => {
  test("removes the caller's documents and auth user, and nobody else's", async () => {
    const otherAccount = await createAccountWithData();

    await callDeleteAccount(await connectClients(account));

    expect(await listExistingPaths(account.uid)).toEqual([]);
    await expect(auth.getUser(account.uid)).rejects.toMatchObject({code: 'auth/user-not-found'});
    expect(await listExistingPaths(otherAccount.uid)).toEqual(listDocumentPaths(otherAccount.uid));
  });

  test('can be repeated after it has finished', async () => {
    const clients = await connectClients(account);
    await callDeleteAccount(clients);

    await expect(callDeleteAccount(clients)).resolves.toBeNull();
  });

  test('finishes an interrupted deletion without a recent sign-in', async () => {
    await markAccountDeleted(firestore, account.uid);
    await firestore.doc(`users/${account.uid}`).delete();

    await createDeleteAccount(firestore, auth).run(createRequest());

    expect(await listExistingPaths(account.uid)).toEqual([]);
  });

  test('does not start without a recent sign-in', async () => {
    await expect(createDeleteAccount(firestore, auth).run(createRequest())).rejects.toMatchObject({
      details: {reason: 'recent_sign_in_required'},
    });

    expect(await listExistingPaths(account.uid)).toEqual(listDocumentPaths(account.uid));
  });

  test('refuses a signed-out caller', async () => {
    await expect(callDeleteAccount(await connectClients())).rejects.toMatchObject({
      reason: 'signed_out',
    });
  });
});

describe('createCallable', () => {
  const definition = {firestore, inputSchema: z.object({text: z.string()})};
  const echo = createCallable(definition, async call => call);

  test('passes on the uid and the parsed input', async () => {
    const result = await echo.run(createRequest({text: 'a', pro: true}));

    expect(result).toEqual({uid: account.uid, input: {text: 'a'}});
  });

  test('names the invalid fields', async () => {
    await expect(echo.run(createRequest({text: 1}))).rejects.toMatchObject({
      details: {reason: 'invalid_input', fields: ['text']},
    });
  });

  test('refuses a deleted account', async () => {
    await markAccountDeleted(firestore, account.uid);

    await expect(echo.run(createRequest({text: 'a'}))).rejects.toMatchObject({
      details: {reason: 'account_deleted'},
    });
  });

  test('removes what a call writes while its account is being deleted', async () => {
    const callable = createCallable(definition, async ({uid}) => {
      await markAccountDeleted(firestore, uid);
      await firestore.doc(`users/${uid}/usage/row`).set({});
    });

    await callable.run(createRequest({text: 'a'}));

    expect(await listExistingPaths(account.uid)).toEqual([]);
  });
});
