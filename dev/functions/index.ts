import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createRuleBasedEngine} from '../../functions/src/coach/rules/ruleBasedEngine';
import {createFunctions} from '../../functions/src/createFunctions';
import {createFakeStoreVerifier} from './fakeStoreVerifier';

const app = initializeApp();

export const {deleteAccount, verifyPurchase, coachStatus, coachReply, generateProgram} =
  createFunctions({
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: Date.now,
    coachSecrets: [],
    getCoachEngine: createRuleBasedEngine,
    storeSecrets: [],
    getStoreVerifiers: () => ({app_store: createFakeStoreVerifier()}),
  });
