import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineSecret, defineString} from 'firebase-functions/params';
import {createStoreVerifiers} from './billing/createStoreVerifiers';
import {createCoachEngine} from './coach/createCoachEngine';
import {createFunctions} from './createFunctions';

const app = initializeApp();

const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID', {default: ''});
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID', {default: ''});
const appStoreKeyId = defineString('APP_STORE_KEY_ID', {default: ''});
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playPackageName = defineString('PLAY_PACKAGE_NAME', {default: ''});
const coachModelUrl = defineString('COACH_MODEL_URL', {default: ''});
const coachModelName = defineString('COACH_MODEL_NAME', {default: ''});
const coachModelApiKey = defineSecret('COACH_MODEL_API_KEY');

export const {deleteAccount, verifyPurchase, coachStatus, coachReply, generateProgram} =
  createFunctions({
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: Date.now,
    coachSecrets: [coachModelApiKey],
    getCoachEngine: () =>
      createCoachEngine({
        url: coachModelUrl.value(),
        model: coachModelName.value(),
        apiKey: coachModelApiKey.value(),
      }),
    storeSecrets: [appStorePrivateKey],
    getStoreVerifiers: () =>
      createStoreVerifiers({
        appStore: {
          bundleId: appStoreBundleId.value(),
          issuerId: appStoreIssuerId.value(),
          keyId: appStoreKeyId.value(),
          privateKeyPem: appStorePrivateKey.value(),
        },
        playPackageName: playPackageName.value(),
      }),
  });
