import {GoogleAuth} from 'google-auth-library';
import {createAppStoreVerifier, type AppStoreSettings} from './appStoreVerifier';
import {createPlayStoreVerifier} from './playStoreVerifier';
import type {StoreVerifiers} from './storeVerifier';

export interface StoreSettings {
  appStore: AppStoreSettings;
  playPackageName: string;
}

/** Returns a verifier for each store whose settings are all non-empty. */
export function createStoreVerifiers({appStore, playPackageName}: StoreSettings): StoreVerifiers {
  const verifiers: StoreVerifiers = {};
  if (Object.values(appStore).every(Boolean)) {
    verifiers.app_store = createAppStoreVerifier(appStore);
  }
  if (playPackageName) {
    verifiers.play_store = createPlayStoreVerifier({
      packageName: playPackageName,
      getAccessToken: getPlayAccessToken,
    });
  }
  return verifiers;
}

/** Uses the function's own service account, so Play needs no stored key. */
async function getPlayAccessToken(): Promise<string> {
  const auth = new GoogleAuth({scopes: 'https://www.googleapis.com/auth/androidpublisher'});
  const accessToken = await auth.getAccessToken();
  if (!accessToken) {
    throw new Error('Application Default Credentials returned no access token');
  }
  return accessToken;
}
