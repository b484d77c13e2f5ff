import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createFunctions} from '../../functions/src/createFunctions';
import {createFakeStoreVerifier} from './fakeStoreVerifier';

const app = initializeApp();

export const {deleteAccount, verifyPurchase} = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: Date.now,
  storeSecrets: [],
  getStoreVerifiers: () => ({app_store: createFakeStoreVerifier()}),
});
