import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createFunctions} from './createFunctions';

const app = initializeApp();

export const {deleteAccount} = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
});
