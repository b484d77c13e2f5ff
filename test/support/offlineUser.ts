import {persistQueryClientSave} from '@tanstack/react-query-persist-client';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {createProEntitlement, type Account} from '../../dev/seed/accounts';
import {listSeedChanges, type UserSeed} from '../../dev/seed/seedUser';
import {createUniqueEmail, TEST_PASSWORD} from '../../dev/testLogins';
import {saveLastUser} from '../../src/db/lastUser';
import {openLocalStore} from '../../src/db/openLocalStore';
import {getUserKey} from '../../src/db/storageKeys';
import {createRandomId} from '../../src/domain/ids';
import {entitlementKeys} from '../../src/hooks/entitlement/entitlementQueries';
import {createPersistOptions} from '../../src/lib/react-query/persistence';
import {createQueryClient, PERSISTED_QUERY_OPTIONS} from '../../src/lib/react-query/queryClient';
import {seedCatalogQueries} from './seedCatalogQueries';
import type {TestDevice} from './TestDevice';

/** Answers the two requests of a sign-in, so that Firebase Auth holds a user with no emulator. */
async function signInWithoutServer(device: TestDevice, {uid, email, password}: Account) {
  const user = {localId: uid, email};
  const signInResponse = {...user, idToken: 'token', refreshToken: 'token', expiresIn: '3600'};
  const removeHandler = device.interceptRequests(async ({url}) =>
    Response.json(url.includes('accounts:lookup') ? {users: [user]} : signInResponse),
  );
  await signInWithEmailAndPassword(device.firebase.auth, email, password);
  removeHandler();
}

async function storeRecords({storage, clock}: TestDevice, uid: string, seed: UserSeed) {
  const store = await openLocalStore({uid, storage, clock});
  for (const changes of listSeedChanges(seed, {uid, today: clock.getToday()})) {
    await store.write(() => changes);
  }
  await store.waitForSummary();
  await store.close();
}

async function storeQueryCache({storage}: TestDevice, uid: string, {isPro}: UserSeed) {
  const queryClient = createQueryClient();
  queryClient.setDefaultOptions({queries: PERSISTED_QUERY_OPTIONS});
  seedCatalogQueries(queryClient);
  queryClient.setQueryData(entitlementKeys.current, isPro ? createProEntitlement() : {pro: false});
  const key = getUserKey(uid, 'queryCache');
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions({storage, key, isWritable: () => true}),
  });
}

/** Leaves `device` offline, as if its user had signed in earlier and downloaded the catalog. */
export async function seedOfflineUser(device: TestDevice, seed: UserSeed): Promise<Account> {
  const account = {uid: createRandomId(), email: createUniqueEmail(), password: TEST_PASSWORD};
  await signInWithoutServer(device, account);
  device.connectivity.setOnline(false);
  await saveLastUser(device.storage, {uid: account.uid, email: account.email});
  await storeRecords(device, account.uid, seed);
  await storeQueryCache(device, account.uid, seed);
  return account;
}
