import {createUserWithEmailAndPassword, signInWithEmailAndPassword} from 'firebase/auth';
import {doc, getDoc} from 'firebase/firestore/lite';
import {httpsCallable} from 'firebase/functions';
import {seedUser} from '../../dev/seed/seedUser';
import {createUniqueEmail, TEST_PASSWORD} from '../../dev/testLogins';
import {recordRequests} from './network';
import {TestDevice} from './TestDevice';

async function signInDevice({email, password}) {
  const device = new TestDevice();
  await signInWithEmailAndPassword(device.firebase.auth, email, password);
  return device;
}

function readProfile(device, uid) {
  return getDoc(doc(device.firebase.firestore, 'users', uid));
}

test('reads a seeded profile through the security rules', async () => {
  const account = await seedUser({profile: {displayName: 'Sam'}});
  const device = await signInDevice(account);

  const snapshot = await readProfile(device, account.uid);

  expect(snapshot.get('displayName')).toBe('Sam');
});

test('calls a Cloud Function as the signed-in user', async () => {
  const account = await seedUser();
  const device = await signInDevice(account);

  await httpsCallable(device.firebase.functions, 'deleteAccount')({});

  await expect(signInDevice(account)).rejects.toMatchObject({code: 'auth/user-not-found'});
});

test('fails the requests of the offline device only', async () => {
  const account = await seedUser();
  const offlineDevice = await signInDevice(account);
  const onlineDevice = await signInDevice(account);

  offlineDevice.connectivity.setOnline(false);

  await expect(readProfile(offlineDevice, account.uid)).rejects.toThrow('Request failed');
  expect((await readProfile(onlineDevice, account.uid)).exists()).toBe(true);
});

test('keeps the sign-in across a restart', async () => {
  const account = await seedUser();
  const device = await signInDevice(account);

  await device.restartFirebase();
  await device.firebase.auth.authStateReady();

  expect(device.firebase.auth.currentUser?.uid).toBe(account.uid);
});

test('records the body of each request', async () => {
  const {auth} = new TestDevice().firebase;
  const requests = recordRequests();
  const email = createUniqueEmail();

  await createUserWithEmailAndPassword(auth, email, TEST_PASSWORD);

  expect(requests[0].body).toContain(email);
});
